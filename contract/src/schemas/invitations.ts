import * as z from 'zod';
import {limits} from '../limits';
import {readCode, codePattern} from '../rules/codes';
import {idSchema, instantSchema} from './common';
import {eventSummarySchema, listedEventSchema} from './events';
import {seriesScopeSchema} from './hosting';
import {personSchema} from './people';
import {venueSchema} from './venues';

export const invitationStates = ['pending', 'accepted', 'declined'] as const;
export type InvitationState = (typeof invitationStates)[number];

export const invitationSchema = z.object({
  id: idSchema,
  eventId: idSchema,
  fromUserId: idSchema,
  toUserId: idSchema,
  state: z.enum(invitationStates),
});
export type Invitation = z.infer<typeof invitationSchema>;

export const incomingInvitationSchema = invitationSchema.extend({
  batchId: idSchema.describe('Shared by the dates of one series invitation.'),
  from: personSchema,
  event: listedEventSchema,
  waitingPlace: z.int().nullable(),
});
export type IncomingInvitation = z.infer<typeof incomingInvitationSchema>;

export const inviteRequestSchema = z.object({
  userIds: z
    .array(idSchema)
    .min(1, 'invitees_range')
    .max(limits.inviteesAtOnce, 'invitees_range'),
  scope: seriesScopeSchema,
});

const inviteOutcomes = [
  'invited',
  'self',
  'already_registered',
  'already_invited',
  'declined',
  'unavailable',
] as const;
export type InviteOutcome = (typeof inviteOutcomes)[number];

export const inviteResultSchema = z.object({
  userId: idSchema,
  result: z.enum(inviteOutcomes),
});
export type InviteResult = z.infer<typeof inviteResultSchema>;

export const answers = [
  'going',
  'waiting',
  'no_answer',
  'declined',
  'left',
] as const;
export type Answer = (typeof answers)[number];

export const sentInvitationSchema = invitationSchema.extend({
  from: personSchema,
  to: personSchema,
  answer: z.enum(answers),
  nudged: z.boolean(),
});
export type SentInvitation = z.infer<typeof sentInvitationSchema>;

export const pastGameSchema = z.object({
  id: idSchema,
  title: z.string(),
  start: instantSchema,
  timeZone: z.string(),
  players: z.array(personSchema).describe('The others who completed it.'),
});
export type PastGame = z.infer<typeof pastGameSchema>;

export const linkCodeSchema = z
  .string('link_code_invalid')
  .overwrite(readCode)
  .regex(codePattern, 'link_code_invalid');

export const linkSchema = z.object({code: z.string(), url: z.string()});
export type Link = z.infer<typeof linkSchema>;

export const linkStatusSchema = z.object({
  link: linkSchema.nullable(),
  turnedOff: z.boolean().describe('There was a link, and now there is none.'),
});
export type LinkStatus = z.infer<typeof linkStatusSchema>;

/** What anyone who holds a link may know, with no account. */
export const linkPreviewSchema = z.object({
  code: z.string(),
  from: personSchema.pick({displayName: true, avatarId: true}),
  event: eventSummarySchema.omit({id: true, inviteOnly: true}),
  venue: venueSchema.pick({
    name: true,
    type: true,
    addressText: true,
    timeZone: true,
  }),
});
export type LinkPreview = z.infer<typeof linkPreviewSchema>;

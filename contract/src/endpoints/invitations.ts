import * as z from 'zod';
import {listOf, pageQuerySchema} from '../schemas/common';
import {
  incomingInvitationSchema,
  invitationSchema,
  inviteRequestSchema,
  inviteResultSchema,
  linkPreviewSchema,
  linkSchema,
  linkStatusSchema,
  sentInvitationSchema,
} from '../schemas/invitations';
import {byId, type EndpointGroup} from './Endpoint';

// Any text may be tried: a malformed code is as unknown as a wrong one.
const byCode = z.object({code: z.string()});

export const invitationEndpoints = {
  invite: {
    method: 'POST',
    path: '/events/:id/invitations',
    summary: 'Invite people by name, with a result for each',
    params: byId,
    body: inviteRequestSchema,
    response: listOf(inviteResultSchema),
  },
  listAnswers: {
    method: 'GET',
    path: '/events/:id/invitations',
    summary: 'Answers: all for the organizer, their own for other senders',
    params: byId,
    query: pageQuerySchema,
    response: listOf(sentInvitationSchema),
  },
  listMyInvitations: {
    method: 'GET',
    path: '/me/invitations',
    summary: 'Invitations to events still on, soonest first',
    query: pageQuerySchema.extend({
      state: z.enum(['pending', 'declined']).default('pending'),
    }),
    response: listOf(incomingInvitationSchema),
  },
  acceptInvitation: {
    method: 'POST',
    path: '/invitations/:id/accept',
    summary: 'Accept, which registers',
    params: byId,
    response: invitationSchema,
  },
  declineInvitation: {
    method: 'POST',
    path: '/invitations/:id/decline',
    summary: 'Decline',
    params: byId,
    response: invitationSchema,
  },
  nudgeInvitation: {
    method: 'POST',
    path: '/invitations/:id/nudge',
    summary: 'Remind the invitee, once',
    params: byId,
  },
  takeBackInvitation: {
    method: 'DELETE',
    path: '/invitations/:id',
    summary: 'Take back an unanswered invitation',
    params: byId,
  },
  getLink: {
    method: 'GET',
    path: '/events/:id/link',
    summary: 'The sender’s link to an event',
    params: byId,
    response: linkStatusSchema,
  },
  createLink: {
    method: 'POST',
    path: '/events/:id/link',
    summary: 'The sender’s link, made if there is none or `replace` is set',
    params: byId,
    body: z.object({replace: z.boolean().default(false)}),
    response: linkSchema,
  },
  turnOffLink: {
    method: 'DELETE',
    path: '/events/:id/link',
    summary: 'Turn the sender’s link off',
    params: byId,
  },
  previewLink: {
    method: 'GET',
    path: '/links/:code',
    summary: 'What a link invites to',
    public: true,
    params: byCode,
    response: linkPreviewSchema,
  },
  openLink: {
    method: 'POST',
    path: '/links/:code/open',
    summary: 'Turn a link into an invitation',
    params: byCode,
    response: invitationSchema
      .partial()
      .required({eventId: true})
      .describe('Only `eventId` for someone who needs no invitation.'),
  },
} as const satisfies EndpointGroup;

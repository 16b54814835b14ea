import * as z from 'zod';
import {limits} from '../limits';
import {attendeeSchema, earningSchema, registrationSchema} from './attendance';
import {countSchema, idSchema, instantSchema} from './common';
import {eventSummarySchema} from './events';
import {invitationSchema} from './invitations';
import {personSchema} from './people';
import {venueSchema} from './venues';

const announcementSchema = z.object({
  id: idSchema,
  text: z.string(),
  createdAt: instantSchema,
});

const organizerViewSchema = z.object({
  checkedInCount: countSchema.describe('Everyone who has checked in so far.'),
  othersCompleted: countSchema.describe('Counts towards Influence points.'),
});

export const eventDetailSchema = eventSummarySchema.extend({
  description: z.string(),
  venueId: idSchema,
  venue: venueSchema,
  hostUserId: idSchema.nullable(),
  hostClubId: idSchema.nullable(),
  hostUser: personSchema.nullable(),
  hostClubName: z.string().nullable(),
  seriesId: idSchema.nullable(),
  laterDates: countSchema.describe('Scheduled dates of the series after this.'),
  cancelReason: z.string().nullable(),
  attendees: z
    .array(attendeeSchema)
    .describe(`The first ${limits.attendeesInDetail} who hold a seat.`),
  waitingCount: countSchema,
  announcements: z
    .array(announcementSchema)
    .describe('Newest first; for the organizer and the people it concerns.'),
  organizer: organizerViewSchema
    .nullable()
    .describe('Set when the reader is the host or a manager of the host club.'),
  myRegistration: registrationSchema.nullable(),
  myInvitation: invitationSchema
    .pick({id: true, state: true})
    .extend({from: personSchema})
    .nullable(),
  myPoints: z.array(earningSchema),
  myClash: eventSummarySchema
    .pick({id: true, title: true})
    .nullable()
    .describe('Another event of the reader’s at the same time.'),
});
export type EventDetail = z.infer<typeof eventDetailSchema>;

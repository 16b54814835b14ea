import * as z from 'zod';
import {idSchema, instantSchema} from './common';
import {eventSummarySchema} from './events';
import {personSchema} from './people';
import {trophySlotSchema} from './progress';

/** The event as it was when the notice was sent, so the notice outlives it. */
const noticedEventSchema = eventSummarySchema
  .pick({title: true, category: true, start: true, durationMin: true})
  .extend({venueName: z.string(), timeZone: z.string()});
export type NoticedEvent = z.infer<typeof noticedEventSchema>;

const aboutEvent = z.object({event: noticedEventSchema});
const aboutDates = aboutEvent.extend({
  dates: z.int().describe('How many dates of a series the notice covers.'),
});

/** What happened, with all that is needed to say it in any language. */
export const noticeSchema = z.union([
  aboutDates.extend({type: z.literal('invite')}),
  aboutEvent.extend({type: z.literal('invite_nudge')}),
  aboutEvent.extend({type: z.literal('invite_accepted')}),
  aboutDates.extend({type: z.literal('club_event'), clubName: z.string()}),
  aboutDates.extend({
    type: z.literal('event_changed'),
    change: z.literal('time'),
    previous: noticedEventSchema.pick({start: true, durationMin: true}),
  }),
  aboutDates.extend({
    type: z.literal('event_changed'),
    change: z.literal('cancelled'),
    reason: z.string(),
  }),
  aboutEvent.extend({type: z.literal('announcement'), text: z.string()}),
  aboutEvent.extend({type: z.literal('removed')}),
  aboutEvent.extend({type: z.literal('seat_given')}),
  aboutEvent.extend({type: z.literal('reminder')}),
  z.object({type: z.literal('level_up'), level: z.int()}),
  trophySlotSchema.extend({type: z.literal('trophy')}),
]);
export type Notice = z.infer<typeof noticeSchema>;
export type NotificationType = Notice['type'];

export const notificationSchema = z
  .object({
    id: idSchema,
    targetId: z.string().describe('An event id, a level, or `kind:tier`.'),
    read: z.boolean(),
    createdAt: instantSchema,
    actor: personSchema.nullable().describe('Who did it, while they exist.'),
  })
  .and(noticeSchema);
export type Notification = z.infer<typeof notificationSchema>;

/** What the server sends over its socket to a signed-in app. */
export interface SocketEvents {
  notification: (notification: Notification) => void;
}

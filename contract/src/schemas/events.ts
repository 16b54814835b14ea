import * as z from 'zod';
import {countSchema, idSchema, instantSchema} from './common';
import {venueSummarySchema} from './venues';

export const categories = [
  'play',
  'training',
  'home_game',
  'volunteer',
] as const;
export type Category = (typeof categories)[number];
export const categorySchema = z.enum(categories);

const eventStatuses = ['scheduled', 'cancelled', 'finished'] as const;
export type EventStatus = (typeof eventStatuses)[number];

export const eventSummarySchema = z.object({
  id: idSchema,
  title: z.string(),
  category: categorySchema,
  start: instantSchema,
  durationMin: z.int(),
  capacity: z.int().nullable(),
  registeredCount: countSchema.describe('People who hold a seat.'),
  status: z.enum(eventStatuses),
  inviteOnly: z.boolean(),
});
export type EventSummary = z.infer<typeof eventSummarySchema>;

/** An event in a list that spans venues. */
export const listedEventSchema = eventSummarySchema.extend({
  venue: venueSummarySchema,
});
export type ListedEvent = z.infer<typeof listedEventSchema>;

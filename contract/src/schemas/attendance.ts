import * as z from 'zod';
import {
  coordinatesSchema,
  countSchema,
  idSchema,
  instantSchema,
} from './common';
import {listedEventSchema} from './events';
import {personSchema} from './people';
import {pointKinds} from './progress';

export const registrationStates = [
  'registered',
  'checked_in',
  'completed',
  'no_show',
  'withdrawn',
  'waiting',
  'removed',
] as const;
export type RegistrationState = (typeof registrationStates)[number];

export const registrationSchema = z.object({
  state: z.enum(registrationStates),
  checkInAt: instantSchema.nullable(),
  checkOutAt: instantSchema.nullable(),
  minutes: countSchema.nullable(),
  waitingPlace: z.int().nullable().describe('1 is first in line.'),
});
export type Registration = z.infer<typeof registrationSchema>;

export const attendeeSchema = personSchema.extend({
  state: z
    .enum(registrationStates)
    .nullable()
    .describe('Shown to the organizer alone, as it tells who is on site.'),
});
export type Attendee = z.infer<typeof attendeeSchema>;

/** A position as the device reports it. The server never stores one. */
export const fixSchema = coordinatesSchema.extend({
  accuracy: z.number().min(0).describe('Metres.'),
  ageMs: z.number().default(0),
  mocked: z.boolean().default(false),
});
export type Fix = z.infer<typeof fixSchema>;

export const earningSchema = z.object({
  kind: z.enum(pointKinds),
  amount: countSchema,
});
export type Earning = z.infer<typeof earningSchema>;

export const activitySchema = z.object({
  event: listedEventSchema,
  registration: registrationSchema.nullable(),
  hosting: z.boolean(),
  allowsUserEvents: z
    .boolean()
    .describe('Whether its venue is open for hosting.'),
  points: z.array(earningSchema),
});
export type Activity = z.infer<typeof activitySchema>;

export const pointEntrySchema = earningSchema.extend({
  id: idSchema,
  createdAt: instantSchema,
  event: listedEventSchema,
});
export type PointEntry = z.infer<typeof pointEntrySchema>;

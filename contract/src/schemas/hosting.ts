import * as z from 'zod';
import {limits} from '../limits';
import {withoutSeconds} from '../rules/time';
import {idSchema, instantSchema, wholeNumber} from './common';
import {categorySchema} from './events';
import {multiLine, singleLine} from './text';

export const seriesScopeSchema = z
  .enum(['this', 'following'])
  .default('this')
  .describe('`following` is this date and the later ones of its series.');
export type SeriesScope = z.infer<typeof seriesScopeSchema>;

export const eventFieldsSchema = z.object({
  title: singleLine(limits.title, 'title_length'),
  category: categorySchema,
  start: instantSchema
    .overwrite(start => withoutSeconds(start).toISOString())
    .describe('Seconds are dropped.'),
  durationMin: wholeNumber(limits.durationMin, 'duration_range'),
  capacity: wholeNumber(limits.capacity, 'capacity_range').nullable(),
  description: multiLine(limits.description, 'description_length'),
  inviteOnly: z.boolean(),
});
export type EventFields = z.infer<typeof eventFieldsSchema>;

const {capacity, description, inviteOnly} = eventFieldsSchema.shape;

export const eventDraftSchema = eventFieldsSchema.extend({
  venueId: idSchema,
  capacity: capacity.default(null),
  description: description.default(''),
  inviteOnly: inviteOnly.default(false),
  hostClubId: idSchema.nullable().default(null),
  repeatWeeks: wholeNumber(limits.repeatWeeks, 'repeat_range')
    .nullable()
    .default(null)
    .describe('Weekly dates in all. Later dates that are taken are skipped.'),
  hostPlays: z.boolean().default(true).describe('Ignored for a club event.'),
});
export type EventDraft = z.infer<typeof eventDraftSchema>;

export const eventChangesSchema = eventFieldsSchema
  .partial()
  .extend({scope: seriesScopeSchema});

export const cancellationSchema = z.object({
  reason: multiLine(limits.cancelReason, 'cancel_reason_length').default(''),
  scope: seriesScopeSchema,
});

export const announcementDraftSchema = z.object({
  text: multiLine(limits.announcement, 'announcement_length'),
});

import * as z from 'zod';
import {avatarIdSchema} from './accounts';
import {
  coordinatesSchema,
  countSchema,
  fromText,
  instantSchema,
  latitudeSchema,
  longitudeSchema,
} from './common';
import {categorySchema, eventSummarySchema} from './events';
import {venueSummarySchema} from './venues';

export const rangeQuerySchema = z.object({
  from: instantSchema.optional().describe('Default: now.'),
  to: instantSchema.optional().describe('Default: 7 days after `from`.'),
});
export type RangeQuery = z.infer<typeof rangeQuerySchema>;

const boundsSchema = z.object({
  south: fromText(latitudeSchema),
  west: fromText(longitudeSchema),
  north: fromText(latitudeSchema),
  east: fromText(longitudeSchema),
});
/** West lies east of east in a view across the antimeridian. */
export type Bounds = z.infer<typeof boundsSchema>;

const commaSeparated = z
  .string()
  .transform(text => text.split(/[\s,]+/).filter(Boolean));

export const mapQuerySchema = boundsSchema
  .extend({
    ...rangeQuerySchema.shape,
    categories: z
      .union([z.array(z.string()), commaSeparated])
      .pipe(z.array(categorySchema))
      .default([])
      .describe('Comma-separated. None means all.'),
  })
  .refine(({south, north}) => south <= north, {
    path: ['south'],
    error: 'bounds_invalid',
  });

const mapVenueSchema = venueSummarySchema.extend({
  events: z.array(eventSummarySchema).describe('By start; never cancelled.'),
});
export type MapVenue = z.infer<typeof mapVenueSchema>;

const clusterSchema = coordinatesSchema.extend({
  count: countSchema.describe('Venues.'),
});
export type Cluster = z.infer<typeof clusterSchema>;

export const mapContentSchema = z.object({
  venues: z.array(mapVenueSchema),
  clusters: z.array(clusterSchema),
});
export type MapContent = z.infer<typeof mapContentSchema>;

/** The only name that an event has for someone who may not see it. */
export const bookedTitle = 'Booked';

export const calendarEntrySchema = z.discriminatedUnion('booked', [
  eventSummarySchema.extend({
    booked: z.literal(false),
    seriesId: z.string().nullable(),
    hostClubName: z.string().nullable(),
    avatarIds: z.array(avatarIdSchema).describe('Of the first three going.'),
  }),
  eventSummarySchema.pick({start: true, durationMin: true}).extend({
    booked: z.literal(true),
    title: z.literal(bookedTitle),
  }),
]);
export type CalendarEntry = z.infer<typeof calendarEntrySchema>;

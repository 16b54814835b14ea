import * as z from 'zod';
import {coordinatesSchema, idSchema} from './common';

export const venueTypes = [
  'street_pitch',
  'club_ground',
  'park',
  'hall',
] as const;
export type VenueType = (typeof venueTypes)[number];

export const venueSummarySchema = coordinatesSchema.extend({
  id: idSchema,
  name: z.string(),
  type: z.enum(venueTypes),
  timeZone: z.string(),
});
export type VenueSummary = z.infer<typeof venueSummarySchema>;

export const venueSchema = venueSummarySchema.extend({
  addressText: z.string(),
  allowsUserEvents: z.boolean(),
  clubId: idSchema.nullable(),
});
export type Venue = z.infer<typeof venueSchema>;

export const venueDetailSchema = venueSchema.extend({
  clubName: z.string().nullable(),
});
export type VenueDetail = z.infer<typeof venueDetailSchema>;

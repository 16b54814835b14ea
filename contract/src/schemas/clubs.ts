import * as z from 'zod';
import {coordinatesSchema, countSchema, idSchema} from './common';
import {listedEventSchema} from './events';
import {venueSchema} from './venues';

const clubSchema = coordinatesSchema.extend({
  id: idSchema,
  name: z.string(),
  followerCount: countSchema,
  following: z.boolean(),
  managing: z.boolean(),
});

export const nearbyClubSchema = clubSchema.extend({
  nextEvent: listedEventSchema.nullable(),
});
export type NearbyClub = z.infer<typeof nearbyClubSchema>;

export const clubDetailSchema = clubSchema.extend({
  description: z.string(),
  venues: z.array(venueSchema),
  events: z.array(listedEventSchema).describe('The next ones, by start.'),
});
export type ClubDetail = z.infer<typeof clubDetailSchema>;

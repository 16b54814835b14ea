import * as z from 'zod';
import {clubDetailSchema, nearbyClubSchema} from '../schemas/clubs';
import {
  fromText,
  latitudeSchema,
  listOf,
  longitudeSchema,
} from '../schemas/common';
import {byId, type EndpointGroup} from './Endpoint';

export const clubEndpoints = {
  listClubs: {
    method: 'GET',
    path: '/clubs',
    summary: 'The nearest clubs and one’s own, nearest first',
    query: z.object({
      lat: fromText(latitudeSchema),
      lng: fromText(longitudeSchema),
    }),
    response: listOf(nearbyClubSchema),
  },
  getClub: {
    method: 'GET',
    path: '/clubs/:id',
    summary: 'A club with its venues and upcoming events',
    params: byId,
    response: clubDetailSchema,
  },
  followClub: {
    method: 'PUT',
    path: '/clubs/:id/follow',
    summary: 'Hear of the club’s new events',
    params: byId,
  },
  unfollowClub: {
    method: 'DELETE',
    path: '/clubs/:id/follow',
    summary: 'Stop following',
    params: byId,
  },
} as const satisfies EndpointGroup;

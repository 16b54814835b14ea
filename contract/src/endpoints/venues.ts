import {listOf} from '../schemas/common';
import {
  calendarEntrySchema,
  mapContentSchema,
  mapQuerySchema,
  rangeQuerySchema,
} from '../schemas/map';
import {venueDetailSchema} from '../schemas/venues';
import {byId, type EndpointGroup} from './Endpoint';

export const venueEndpoints = {
  getMap: {
    method: 'GET',
    path: '/map',
    summary: 'Venues in view with their events, or clusters of too many',
    query: mapQuerySchema,
    response: mapContentSchema,
  },
  getVenue: {
    method: 'GET',
    path: '/venues/:id',
    summary: 'A venue',
    params: byId,
    response: venueDetailSchema,
  },
  getVenueCalendar: {
    method: 'GET',
    path: '/venues/:id/events',
    summary: 'How a venue is booked, by start',
    params: byId,
    query: rangeQuerySchema,
    response: listOf(calendarEntrySchema),
  },
} as const satisfies EndpointGroup;

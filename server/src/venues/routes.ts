import type {Routes} from '../http/Route';
import {getMap} from './readMap';
import {getVenue, getVenueCalendar} from './readVenue';

export const venueRoutes = {
  getMap,
  getVenue,
  getVenueCalendar,
} satisfies Partial<Routes>;

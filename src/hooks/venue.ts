import {
  addLocalDays,
  latestStart,
  mondayOf,
  startOfLocalDay,
  toLocalDay,
  type LocalDay,
  type VenueSummary,
} from '@turnout/contract';
import {useRead, type Read} from './api/useRead';
import {useNow} from './useNow';

export function useVenue(id: string): Read<'getVenue'> {
  return useRead('getVenue', {params: {id}});
}

function useCalendar(
  {id, timeZone}: VenueSummary,
  from: LocalDay,
  until: LocalDay,
): Read<'getVenueCalendar'> {
  const query = {
    from: startOfLocalDay(from, timeZone).toISOString(),
    to: startOfLocalDay(until, timeZone).toISOString(),
  };
  return useRead('getVenueCalendar', {params: {id}, query});
}

/** The calendar from Monday to Sunday around a day. */
export function useVenueWeek(
  venue: VenueSummary,
  day: LocalDay,
): Read<'getVenueCalendar'> {
  const monday = mondayOf(day);
  return useCalendar(venue, monday, addLocalDays(monday, 7));
}

/** All that a new or moved event could clash with, so a form checks without asking. */
export function useVenueBookings(
  venue: VenueSummary,
): Read<'getVenueCalendar'> {
  const now = useNow();
  const dayOf = (instant: Date): LocalDay =>
    toLocalDay(instant, venue.timeZone);
  return useCalendar(
    venue,
    dayOf(now),
    addLocalDays(dayOf(latestStart(now)), 2),
  );
}

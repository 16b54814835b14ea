import type {LocalDay, Venue} from '@turnout/contract';
import {useMemo} from 'react';
import type {Read} from '../../hooks/api/useRead';
import {useNow} from '../../hooks/useNow';
import {useVenueWeek} from '../../hooks/venue';
import {useIsOffline} from '../../store/connection';
import {weekOf, type CalendarView} from './layout/days';
import {layOutGrid, type Grid} from './layout/grid';

interface GridRead {
  grid: Grid | undefined;
  week: Read<'getVenueCalendar'>;
}

export function useGrid(
  venue: Venue,
  day: LocalDay,
  view: CalendarView,
): GridRead {
  const week = useVenueWeek(venue, day);
  const now = useNow();
  const canHost = !useIsOffline() && venue.allowsUserEvents;
  const entries = week.data?.items;
  const {timeZone} = venue;

  const grid = useMemo(() => {
    const days = view === 'day' ? [day] : weekOf(day);
    return entries && layOutGrid(days, {entries, timeZone, now, canHost});
  }, [day, view, entries, timeZone, now, canHost]);
  return {grid, week};
}

import {
  addLocalDays,
  metresBetween,
  startOf,
  startOfLocalDay,
  toLocalDay,
  type Coordinates,
  type ListedEvent,
  type LocalDay,
  type MapVenue,
  type Range,
  type VenueSummary,
} from '@turnout/contract';
import {max} from 'date-fns/max';
import {agendaOf} from '../agenda';

interface Day {
  day: LocalDay;
  today: LocalDay;
}

export type Heading =
  ({kind: 'ahead' | 'finished'} & Day) | {kind: 'places' | 'morePlaces'};

export type Row = {key: string} & (
  | Heading
  | {kind: 'event'; event: ListedEvent; isNext: boolean}
  | {kind: 'venue'; venue: VenueSummary}
);

/** Finding a local day is slow, so the last one is reused while it fits. */
function createDayFinder(now: Date): (instant: Date, timeZone: string) => Day {
  const lastFound = new Map<string, Day & Range>();

  return (instant, timeZone) => {
    const last = lastFound.get(timeZone);
    if (last && instant >= last.from && instant < last.to) {
      return last;
    }
    const day = toLocalDay(instant, timeZone);
    const found = {
      day,
      today: last?.today ?? toLocalDay(now, timeZone),
      from: startOfLocalDay(day, timeZone),
      to: startOfLocalDay(addLocalDays(day, 1), timeZone),
    };
    lastFound.set(timeZone, found);
    return found;
  };
}

function byDay(
  kind: 'ahead' | 'finished',
  events: ListedEvent[],
  now: Date,
): Row[] {
  const findDay = createDayFinder(now);
  const days: Record<LocalDay, Row[]> = {};

  events.forEach((event, index) => {
    const isAhead = kind === 'ahead';
    // An event that is still running belongs to today, whenever it began.
    const instant = isAhead ? max([event.start, now]) : startOf(event);
    const {day, today} = findDay(instant, event.venue.timeZone);
    const rows = (days[day] ??= [{key: `${kind} ${day}`, kind, day, today}]);
    const isNext = isAhead && index === 0;
    rows.push({key: event.id, kind: 'event', event, isNext});
  });
  return Object.values(days).flat();
}

/** Events by day, then the venues that have none. Ties go to the nearest. */
export function toRows(
  venues: MapVenue[],
  origin: Coordinates,
  now: Date,
): Row[] {
  const nearestFirst = [...venues].sort(
    (a, b) => metresBetween(origin, a) - metresBetween(origin, b),
  );
  const {ahead, finished} = agendaOf(nearestFirst, now);
  const rows = [
    ...byDay('ahead', ahead, now),
    ...byDay('finished', finished, now),
  ];

  const quiet = nearestFirst.filter(venue => venue.events.length === 0);
  if (quiet.length === 0) {
    return rows;
  }
  return [
    ...rows,
    {key: 'places', kind: rows.length > 0 ? 'morePlaces' : 'places'},
    ...quiet.map((venue): Row => ({key: venue.id, kind: 'venue', venue})),
  ];
}

import {
  addLocalDays,
  fromLocalTime,
  localDaysBetween,
  toLocalDay,
  toLocalTime,
  type LocalTime,
} from './localTime';
import {findClash, type Booking} from './schedule';
import {startOf, type Instant, type Slot} from './time';

export interface SeriesDate {
  localTime: LocalTime;
  /** Null where the clocks skip this time. */
  start: Date | null;
  takenBy: Booking | null;
}

/** Weekly dates at the first one's local time, across clock changes too. */
export function seriesDates(
  first: Slot,
  weeks: number,
  bookings: Booking[],
  timeZone: string,
): SeriesDate[] {
  const firstTime = toLocalTime(first.start, timeZone);
  return Array.from({length: weeks}, (_, week) => {
    const localTime = addLocalDays(firstTime, 7 * week);
    const start =
      week === 0 ? startOf(first) : fromLocalTime(localTime, timeZone);
    const takenBy = start && findClash({...first, start}, bookings);
    return {localTime, start, takenBy: takenBy ?? null};
  });
}

export function freeStarts(dates: SeriesDate[]): Date[] {
  return dates.flatMap(({start, takenBy}) => (start && !takenBy ? start : []));
}

/**
 * Where a later date goes when an earlier one moves: as many days on, at the
 * same new local time. Null where the clocks skip that time.
 */
export function followMove(
  start: Instant,
  move: {from: Instant; to: Instant},
  timeZone: string,
): Date | null {
  const daysLater = localDaysBetween(
    toLocalDay(move.from, timeZone),
    toLocalDay(start, timeZone),
  );
  const time = addLocalDays(toLocalTime(move.to, timeZone), daysLater);
  return fromLocalTime(time, timeZone);
}

/** The dates of each series together, and every other event alone. */
export function groupBySeries<
  Event extends {id: string; seriesId: string | null},
>(events: Event[]): Event[][] {
  const keyOf = (event: Event): string => event.seriesId ?? event.id;
  return [...new Set(events.map(keyOf))].map(key =>
    events.filter(event => keyOf(event) === key),
  );
}

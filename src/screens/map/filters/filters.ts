import {
  addLocalDays,
  endOf,
  mondayOf,
  phaseOf,
  startOf,
  startOfLocalDay,
  toLocalDay,
  type Category,
  type LocalDay,
  type MapVenue,
  type Range,
} from '@turnout/contract';
import {max} from 'date-fns/max';
import {min} from 'date-fns/min';
import {startOfHour} from 'date-fns/startOfHour';

/** Both days are included. */
export interface DaySpan {
  first: LocalDay;
  last: LocalDay;
}

export const presets = [
  'today',
  'tomorrow',
  'weekend',
  'week',
  'month',
] as const;
export type Dates = (typeof presets)[number] | DaySpan;

export interface Filters {
  dates: Dates;
  /** None means all. */
  categories: Category[];
  hidePast: boolean;
}

const DAYS_BACK = 7;
const ZONE_FURTHEST_AHEAD = 'Pacific/Kiritimati';
const ZONE_FURTHEST_BEHIND = 'Pacific/Pago_Pago';

export function daysOf(
  {dates, hidePast}: Omit<Filters, 'categories'>,
  today: LocalDay,
): DaySpan {
  const span = (from: LocalDay, first: number, last: number): DaySpan => ({
    first: addLocalDays(from, first),
    last: addLocalDays(from, last),
  });
  const back = hidePast ? 0 : -DAYS_BACK;

  switch (dates) {
    case 'today':
      return span(today, 0, 0);
    case 'tomorrow':
      return span(today, 1, 1);
    case 'weekend':
      return span(mondayOf(today), 5, 6);
    case 'week':
      return span(today, back, 7);
    case 'month':
      return span(today, back, 30);
    default:
      return dates;
  }
}

/** A first tap picks a day, and a second one, on a later day, makes a range. */
export function pickDay(dates: Dates, day: LocalDay): DaySpan {
  const isRangeOpen =
    typeof dates !== 'string' &&
    dates.first === dates.last &&
    dates.first < day;
  return {first: isRangeOpen ? dates.first : day, last: day};
}

function rangeIn(timeZone: string, filters: Filters, now: Date): Range {
  const {first, last} = daysOf(filters, toLocalDay(now, timeZone));
  return {
    from: startOfLocalDay(first, timeZone),
    to: startOfLocalDay(addLocalDays(last, 1), timeZone),
  };
}

/**
 * What to ask the server for. Days are each venue's own, so it covers them in
 * every time zone. It changes by the hour, so that answers can be reused.
 */
export function rangeToLoad(filters: Filters, now: Date): Range {
  const {first} = daysOf(filters, toLocalDay(now, ZONE_FURTHEST_BEHIND));
  const {last} = daysOf(filters, toLocalDay(now, ZONE_FURTHEST_AHEAD));
  const from = startOfLocalDay(first, ZONE_FURTHEST_AHEAD);
  const to = startOfLocalDay(addLocalDays(last, 1), ZONE_FURTHEST_BEHIND);
  return {
    from: filters.hidePast ? min([max([from, startOfHour(now)]), to]) : from,
    to,
  };
}

/** Keeps every venue, with only the events that pass. */
export function applyFilters(
  venues: MapVenue[],
  filters: Filters,
  now: Date,
): MapVenue[] {
  const {categories, hidePast} = filters;
  const ranges: Record<string, Range> = {};

  return venues.map(venue => {
    const {timeZone} = venue;
    const {from, to} = (ranges[timeZone] ??= rangeIn(timeZone, filters, now));
    const events = venue.events.filter(
      event =>
        (categories.length === 0 || categories.includes(event.category)) &&
        !(hidePast && phaseOf(event, now) === 'ended') &&
        startOf(event) < to &&
        endOf(event) > from,
    );
    return {...venue, events};
  });
}

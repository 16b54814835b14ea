import {
  localDaysBetween,
  metresBetween,
  toLocalDay,
  type Coordinates,
  type ListedEvent,
  type NearbyClub,
} from '@turnout/contract';
import {daysInWeek} from 'date-fns/constants';
import type {Whereabouts} from '../../../hooks/position';
import {formatDistance} from '../../../utils/format';
import {formatDay, formatDayNear, formatTime} from '../../../utils/formatTime';
import {fuzzySearch} from '../../../utils/fuzzySearch';

/** Nearest first or, once something is typed, best match first. */
export function clubsToList(
  clubs: NearbyClub[],
  here: Coordinates,
  typed: string,
): NearbyClub[] {
  const byDistance = [...clubs].sort(
    (a, b) => metresBetween(here, a) - metresBetween(here, b),
  );
  return typed.trim() ? fuzzySearch(byDistance, 'name', typed) : byDistance;
}

/** Null from the middle of the country, where nobody said that they are. */
export function distanceText(
  here: Whereabouts | null,
  place: Coordinates,
): string | null {
  return here && here.source !== 'country'
    ? formatDistance(metresBetween(here, place))
    : null;
}

/** Today 15:00, Sun 15:00, or Sun 14 Mar from a week ahead. */
export function briefStart(
  {start, venue: {timeZone}}: ListedEvent,
  now: Date,
): string {
  const day = toLocalDay(start, timeZone);
  const today = toLocalDay(now, timeZone);
  const daysAhead = localDaysBetween(today, day);
  if (daysAhead >= daysInWeek) {
    return formatDay(day);
  }
  const name =
    daysAhead > 0
      ? formatDay(day, {weekday: 'short'})
      : formatDayNear(day, today);
  return `${name} ${formatTime(start, timeZone)}`;
}

import type {LocalDay, LocalTime} from '@turnout/contract';
import {toUtcDate} from '../../wallClock';

type Options = Intl.DateTimeFormatOptions;

/** In the browser's language. */
export function formatWallClock(time: LocalTime, options: Options): string {
  return toUtcDate(time).toLocaleString(undefined, {
    ...options,
    timeZone: 'UTC',
  });
}

export function formatDay(day: LocalDay, options: Options): string {
  return formatWallClock(`${day}T00:00`, options);
}

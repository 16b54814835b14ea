import {dayOf, daysFrom, mondayOf, type LocalDay} from '@turnout/contract';

const WEEKS_SHOWN = 6;

export function monthOf(day: LocalDay): string {
  return day.slice(0, 'yyyy-MM'.length);
}

/** Keeps the day of the month, or takes the last where the month is shorter. */
export function addMonths(day: LocalDay, months: number): LocalDay {
  const date = new Date(day);
  const year = date.getUTCFullYear();
  const month = date.getUTCMonth() + months;
  const sameDay = Date.UTC(year, month, date.getUTCDate());
  const lastDay = Date.UTC(year, month + 1, 0);
  return dayOf(new Date(Math.min(sameDay, lastDay)).toISOString());
}

/** Always six weeks, so that the picker keeps its height from month to month. */
export function daysAround(day: LocalDay): LocalDay[] {
  return daysFrom(mondayOf(`${monthOf(day)}-01`), WEEKS_SHOWN * 7);
}

import {addLocalDays, dayOf, daysFrom, type LocalDay} from '@turnout/contract';

const WEEKS_SHOWN = 6;
const MONDAY = 1;

interface LocaleWithWeeks extends Intl.Locale {
  /** Firefox lacks it. */
  getWeekInfo?(): {firstDay: number};
}

/** From 1 for Monday to 7 for Sunday. */
export function firstWeekdayOf(language: string): number {
  const locale: LocaleWithWeeks = new Intl.Locale(language);
  return locale.getWeekInfo?.().firstDay ?? MONDAY;
}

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
export function daysAround(day: LocalDay, firstWeekday: number): LocalDay[] {
  const first = `${monthOf(day)}-01`;
  const lead = (new Date(first).getUTCDay() - firstWeekday + 7) % 7;
  return daysFrom(addLocalDays(first, -lead), WEEKS_SHOWN * 7);
}

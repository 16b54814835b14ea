import {
  addLocalDays,
  daysFrom,
  localDaysBetween,
  mondayOf,
  startOfLocalDay,
  type LocalDay,
} from '@turnout/contract';
import {addMinutes} from 'date-fns/addMinutes';
import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import * as z from 'zod';

export type CalendarView = 'day' | 'week';

export const daysPerPage: Record<CalendarView, number> = {day: 1, week: 7};

const FARTHEST_DAYS = 3650;

/** A day at the venue as a stretch of real time: 23 or 25 hours when the clocks change. */
export interface DaySpan {
  day: LocalDay;
  start: Date;
  durationMin: number;
}

export function spanOf(day: LocalDay, timeZone: string): DaySpan {
  const start = startOfLocalDay(day, timeZone);
  const end = startOfLocalDay(addLocalDays(day, 1), timeZone);
  return {day, start, durationMin: differenceInMinutes(end, start)};
}

export function hoursOf({start, durationMin}: DaySpan): Date[] {
  return Array.from({length: Math.ceil(durationMin / 60)}, (_, hour) =>
    addMinutes(start, hour * 60),
  );
}

export function weekOf(day: LocalDay): LocalDay[] {
  return daysFrom(mondayOf(day), 7);
}

/** The day that an address asks for, if it is a real and likely one. */
export function dayFromHint(
  hint: string | undefined,
  today: LocalDay,
): LocalDay {
  const day = z.iso.date().catch(today).parse(hint);
  return Math.abs(localDaysBetween(today, day)) > FARTHEST_DAYS ? today : day;
}

/** Numbers the days, or the weeks, in order. */
export function pageNumber(day: LocalDay, view: CalendarView): number {
  const sinceAMonday = localDaysBetween('2024-01-01', day);
  return Math.floor(sinceAMonday / daysPerPage[view]);
}

import type {ActiveWeek} from '../schemas/progress';
import {addLocalDays, mondayOf, toLocalDay, type LocalDay} from './localTime';
import type {Instant} from './time';

export const chartedWeeks = 8;

/** Sums minutes by the week in which each event started, up to this week. */
export function activeWeeks(
  sessions: {start: Instant; minutes: number | null}[],
  timeZone: string,
  now: Date,
): ActiveWeek[] {
  const weekOf = (instant: Instant): LocalDay =>
    mondayOf(toLocalDay(instant, timeZone));
  const sums = new Map<LocalDay, number>();
  for (const {start, minutes} of sessions) {
    const monday = weekOf(start);
    sums.set(monday, (sums.get(monday) ?? 0) + (minutes ?? 0));
  }
  return Array.from({length: chartedWeeks}, (_, i) => {
    const monday = addLocalDays(weekOf(now), 7 * (i + 1 - chartedWeeks));
    return {monday, minutes: sums.get(monday) ?? 0};
  });
}

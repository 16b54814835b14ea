import {
  endOf,
  limits,
  overlaps,
  toLocalTime,
  type CalendarEntry,
  type Instant,
  type LocalDay,
  type Slot,
} from '@turnout/contract';
import {addHours} from 'date-fns/addHours';
import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import {hoursOf, spanOf, type DaySpan} from './days';
import {freeSlotsOf, type FreeSlot} from './freeSlots';

/**
 * An event across midnight runs this far over the day's edge. That shows it
 * going on, and leaves no piece too small to read.
 */
export const OVERHANG_MIN = limits.durationMin.min;

/** A place on the grid, in minutes from its first line. */
export interface Extent {
  top: number;
  length: number;
}

export interface Column {
  day: LocalDay;
  blocks: (Extent & {entry: CalendarEntry})[];
  slots: (Extent & FreeSlot)[];
  /** Where the present moment lies, if on this day. */
  nowAt: number | null;
}

export interface Grid {
  /** An instant for each hour's line. A week has the lines of its longest day. */
  hours: Date[];
  length: number;
  columns: Column[];
}

interface GridFacts {
  entries: CalendarEntry[];
  timeZone: string;
  now: Date;
  canHost: boolean;
}

/** The minute at which a day skips the hour that the longest day has over it. */
function skipMinute(span: DaySpan, longest: DaySpan, timeZone: string): number {
  if (span.durationMin === longest.durationMin) {
    return Infinity;
  }
  const clock = (instant: Date): string =>
    toLocalTime(instant, timeZone).slice(-5);
  const hour = hoursOf(span).findIndex(
    (instant, hours) =>
      clock(instant) !== clock(addHours(longest.start, hours)),
  );
  return hour === -1 ? Infinity : hour * 60;
}

function layOutColumn(
  span: DaySpan,
  longest: DaySpan,
  {entries, timeZone, now, canHost}: GridFacts,
): Column {
  const skipAt = skipMinute(span, longest, timeZone);
  const skipped = longest.durationMin - span.durationMin;
  const minuteOf = (instant: Instant): number =>
    differenceInMinutes(instant, span.start);

  const extentOf = (slot: Slot): Extent => {
    const from = Math.max(minuteOf(slot.start), -OVERHANG_MIN);
    const to = Math.min(minuteOf(endOf(slot)), span.durationMin + OVERHANG_MIN);
    const top = from >= skipAt ? from + skipped : from;
    return {top, length: (to > skipAt ? to + skipped : to) - top};
  };
  const present = {start: now, durationMin: 1};
  const freeSlots = canHost ? freeSlotsOf(span, entries, now) : [];

  return {
    day: span.day,
    blocks: entries
      .filter(entry => overlaps(entry, span))
      .map(entry => ({entry, ...extentOf(entry)})),
    slots: freeSlots.map(slot => ({...slot, ...extentOf(slot)})),
    nowAt: overlaps(present, span) ? extentOf(present).top : null,
  };
}

export function layOutGrid(days: LocalDay[], facts: GridFacts): Grid {
  const spans = days.map(day => spanOf(day, facts.timeZone));
  const longest = spans.reduce((a, b) =>
    b.durationMin > a.durationMin ? b : a,
  );
  return {
    hours: hoursOf(longest),
    length: longest.durationMin,
    columns: spans.map(span => layOutColumn(span, longest, facts)),
  };
}

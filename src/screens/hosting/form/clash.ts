import {
  bookedTitle,
  overlaps,
  toLocalDay,
  type Problem,
  type Slot,
} from '@turnout/contract';
import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import * as z from 'zod';
import {i18n} from '../../../../translations';
import {
  formatHours,
  formatSlot,
  formatStart,
  formatTime,
} from '../../../utils/formatTime';

const detailsSchema = z.object({
  title: z.string(),
  clashStart: z.string(),
  clashEnd: z.string(),
  nextFreeStart: z.string(),
});

interface Clash {
  message: string;
  /** Absent when it is a later date of the series that clashes. */
  wayOut?: {label: string; start: string};
}

/** An overlap in the reader's way of writing times; null for any other problem. */
export function describeClash(
  problem: Problem | null,
  wanted: Slot,
  timeZone: string,
  now: Date,
): Clash | null {
  const details = detailsSchema.safeParse(problem?.details).data;
  if (!details) {
    return null;
  }
  const {clashStart, clashEnd, nextFreeStart: start} = details;
  const title =
    details.title === bookedTitle ? i18n.t('venue.booked') : details.title;
  const taken = {
    start: clashStart,
    durationMin: differenceInMinutes(clashEnd, clashStart),
  };
  if (!overlaps(wanted, taken)) {
    const when = formatSlot(taken, timeZone, now);
    return {message: i18n.t('hosting.start.laterClash', {title, when})};
  }

  const when = formatHours(taken, timeZone);
  const time =
    toLocalDay(start, timeZone) === toLocalDay(wanted.start, timeZone)
      ? formatTime(start, timeZone)
      : formatStart(start, timeZone, now);
  return {
    message: i18n.t('hosting.start.clash', {title, when}),
    wayOut: {label: i18n.t('hosting.start.use', {time}), start},
  };
}

import {
  endOf,
  latestStart,
  limits,
  nextFreeStart,
  startOf,
  type Slot,
} from '@turnout/contract';
import {millisecondsInMinute} from 'date-fns/constants';
import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import {max} from 'date-fns/max';
import {min} from 'date-fns/min';
import {hoursOf, type DaySpan} from './days';

export const USUAL_DURATION_MIN = 60;
/** A shorter rest of an hour is hard to tap, so it joins its neighbour. */
const SHORTEST_PIECE_MIN = 30;
const QUARTER_HOUR_MS = 15 * millisecondsInMinute;

export interface FreeSlot extends Slot {
  start: Date;
  /** The duration to propose: the usual one, if it fits before the next booking. */
  offerMin: number;
}

export function nextQuarterHour(now: Date): Date {
  return new Date(Math.ceil(now.getTime() / QUARTER_HOUR_MS) * QUARTER_HOUR_MS);
}

/** The rest of a day in which an event could start, cut at the hours. */
export function freeSlotsOf(
  span: DaySpan,
  bookings: Slot[],
  now: Date,
): FreeSlot[] {
  const hours = hoursOf(span);
  const closing = min([endOf(span), latestStart(now)]);
  const firstFreeFrom = (start: Date): Date =>
    nextFreeStart({start, durationMin: limits.durationMin.min}, bookings);

  const slotsFrom = (start: Date): FreeSlot[] => {
    if (start >= closing) {
      return [];
    }
    const laterStarts = bookings.map(startOf).filter(taken => taken > start);
    const gapEnd = min([...laterStarts, endOf(span)]);
    const leavesRoom = (cut: Date): boolean =>
      differenceInMinutes(cut, start) >= SHORTEST_PIECE_MIN &&
      differenceInMinutes(gapEnd, cut) >= SHORTEST_PIECE_MIN;
    const end = hours.find(leavesRoom) ?? gapEnd;
    const offerMin = Math.min(
      USUAL_DURATION_MIN,
      ...laterStarts.map(taken => differenceInMinutes(taken, start)),
    );
    return [
      {start, durationMin: differenceInMinutes(end, start), offerMin},
      ...slotsFrom(firstFreeFrom(end)),
    ];
  };
  return slotsFrom(firstFreeFrom(max([span.start, nextQuarterHour(now)])));
}

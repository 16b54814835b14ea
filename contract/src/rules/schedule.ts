import type {Problem} from '../errors/problems';
import {toLocalTime} from './localTime';
import {endOf, startOf, type Instant, type Slot} from './time';

/** A stretch of a venue's calendar that is taken. Cancelled events take none. */
export interface Booking extends Slot {
  title: string;
}

/** The end is excluded, so back-to-back slots do not overlap. */
export function overlaps(a: Slot, b: Slot): boolean {
  return startOf(a) < endOf(b) && startOf(b) < endOf(a);
}

export function findClash<Taken extends Slot>(
  slot: Slot,
  bookings: Taken[],
): Taken | undefined {
  return bookings.find(booking => overlaps(slot, booking));
}

/** The earliest start, from the slot's own on, at which all of it fits. */
export function nextFreeStart(slot: Slot, bookings: Slot[]): Date {
  let free = slot;
  let clash = findClash(free, bookings);
  while (clash) {
    free = {start: endOf(clash), durationMin: slot.durationMin};
    clash = findClash(free, bookings);
  }
  return startOf(free);
}

export function overlapProblem(
  slot: Slot,
  bookings: Booking[],
  timeZone: string,
): Problem | null {
  const clash = findClash(slot, bookings);
  if (!clash) {
    return null;
  }
  const nextFree = nextFreeStart(slot, bookings);
  const local = (instant: Instant): string[] =>
    toLocalTime(instant, timeZone).split('T');
  return {
    code: 'overlap',
    details: {
      title: clash.title,
      hours: `${local(clash.start)[1]}–${local(endOf(clash))[1]}`,
      nextFree: local(nextFree).join(' '),
      clashStart: startOf(clash).toISOString(),
      clashEnd: endOf(clash).toISOString(),
      nextFreeStart: nextFree.toISOString(),
    },
  };
}

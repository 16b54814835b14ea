import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import {max} from 'date-fns/max';
import {min} from 'date-fns/min';
import {subMinutes} from 'date-fns/subMinutes';
import type {Problem} from '../errors/problems';
import {limits} from '../limits';
import type {Fix, RegistrationState} from '../schemas/attendance';
import type {Coordinates} from '../schemas/common';
import {metresBetween} from './distance';
import {findClash, type Booking} from './schedule';
import {
  endOf,
  overProblem,
  startOf,
  type Instant,
  type Slot,
  type TimedEvent,
} from './time';

export function checkInOpensAt(slot: Slot): Date {
  return subMinutes(slot.start, limits.checkInLeadMin);
}

function windowProblem(event: TimedEvent, now: Date): Problem | null {
  return (
    overProblem(event, now) ??
    (now < checkInOpensAt(event) ? {code: 'check_in_not_open'} : null)
  );
}

export function isCheckInOpen(event: TimedEvent, now: Date): boolean {
  return windowProblem(event, now) === null;
}

export function fixProblem(fix: Fix, venue: Coordinates): Problem | null {
  if (fix.mocked) {
    return {code: 'position_mocked'};
  }
  if (fix.ageMs > limits.fixAgeMs) {
    return {code: 'position_stale'};
  }
  if (fix.accuracy > limits.fixAccuracyM) {
    return {code: 'position_vague'};
  }
  return metresBetween(fix, venue) > limits.checkInRadiusM
    ? {code: 'not_at_venue'}
    : null;
}

interface CheckInAttempt {
  event: TimedEvent;
  venue: Coordinates;
  state: RegistrationState | null;
  fix: Fix;
  /** The other events where this person is checked in. */
  otherCheckIns: Booking[];
}

/** Checking in again is allowed and keeps the first time. */
export function checkInProblem(
  {event, venue, state, fix, otherCheckIns}: CheckInAttempt,
  now: Date,
): Problem | null {
  const closed = windowProblem(event, now);
  if (closed) {
    return closed;
  }
  if (state === 'completed') {
    return {code: 'already_checked_out'};
  }
  if (state !== 'registered' && state !== 'checked_in') {
    return {code: 'not_registered'};
  }
  const running = otherCheckIns.filter(other => now < endOf(other));
  const clash = findClash(event, running);
  return clash
    ? {code: 'checked_in_elsewhere', details: {title: clash.title}}
    : fixProblem(fix, venue);
}

/** Whole minutes on site while the event ran. */
export function activeMinutes(
  slot: Slot,
  checkInAt: Instant,
  until: Instant,
): number {
  const from = max([checkInAt, slot.start]);
  return Math.max(0, differenceInMinutes(min([until, endOf(slot)]), from));
}

interface Attendance {
  state: RegistrationState;
  checkInAt: Date | null;
  checkOutAt: Date | null;
  minutes: number | null;
}

/** What leaving at `now` makes of a check-in: before the start, it is undone. */
export function afterCheckOut(
  slot: Slot,
  checkInAt: Date,
  now: Date,
): Attendance {
  if (now < startOf(slot)) {
    return {
      state: 'registered',
      checkInAt: null,
      checkOutAt: null,
      minutes: null,
    };
  }
  return {
    state: 'completed',
    checkInAt,
    checkOutAt: min([now, endOf(slot)]),
    minutes: activeMinutes(slot, checkInAt, now),
  };
}

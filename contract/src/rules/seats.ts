import type {Problem} from '../errors/problems';
import type {RegistrationState} from '../schemas/attendance';
import type {InvitationState} from '../schemas/invitations';
import {overProblem, phaseOf, startedProblem, type TimedEvent} from './time';

export interface Seating {
  capacity: number | null;
  registeredCount: number;
}

export type SeatedEvent = TimedEvent & Seating;

/** Where one person stands with one event. */
export interface Standing {
  registration: RegistrationState | null;
  invitation: InvitationState | null;
}

export const seatStates: readonly RegistrationState[] = [
  'registered',
  'checked_in',
  'completed',
];

export function holdsSeat(state: RegistrationState | null): boolean {
  return state !== null && seatStates.includes(state);
}

/** Null when there is no limit. */
export function spotsLeft({capacity, registeredCount}: Seating): number | null {
  return capacity === null ? null : capacity - registeredCount;
}

export function isFull(event: Seating): boolean {
  return spotsLeft(event) === 0;
}

/** Removal deletes the invitation, so one that exists is the host's pardon. */
export function isBarred({registration, invitation}: Standing): boolean {
  return registration === 'removed' && invitation === null;
}

/** Registering again while holding a seat is allowed and changes nothing. */
export function registerProblem(
  event: SeatedEvent,
  standing: Standing,
  now: Date,
): Problem | null {
  if (isBarred(standing)) {
    return {code: 'removed_from_event'};
  }
  const lacksSeat = isFull(event) && !holdsSeat(standing.registration);
  return overProblem(event, now) ?? (lacksSeat ? {code: 'event_full'} : null);
}

export function waitProblem(
  event: SeatedEvent,
  standing: Standing,
  now: Date,
): Problem | null {
  if (isBarred(standing)) {
    return {code: 'removed_from_event'};
  }
  if (holdsSeat(standing.registration)) {
    return {code: 'already_registered'};
  }
  return (
    startedProblem(event, now) ??
    (isFull(event) ? null : {code: 'event_not_full'})
  );
}

/** Those at the front of the queue who get a seat now. */
export function nextInLine<Waiter>(
  event: SeatedEvent,
  queue: Waiter[],
  now: Date,
): Waiter[] {
  return phaseOf(event, now) === 'upcoming'
    ? queue.slice(0, spotsLeft(event) ?? queue.length)
    : [];
}

export function removeProblem(
  event: TimedEvent,
  state: RegistrationState | null,
  now: Date,
): Problem | null {
  if (state === 'registered' || state === 'waiting') {
    return overProblem(event, now);
  }
  return {code: holdsSeat(state) ? 'attendee_checked_in' : 'not_found'};
}

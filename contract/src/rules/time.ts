import {addHours} from 'date-fns/addHours';
import {addMinutes} from 'date-fns/addMinutes';
import {millisecondsInMinute} from 'date-fns/constants';
import {refuse} from '../errors/ApiError';
import type {Problem} from '../errors/problems';
import {limits} from '../limits';
import type {EventStatus} from '../schemas/events';
import type {RangeQuery} from '../schemas/map';

/** Rules take a database row's Date and an API answer's ISO text alike. */
export type Instant = Date | string;

export interface Slot {
  start: Instant;
  durationMin: number;
}

export interface TimedEvent extends Slot {
  status: EventStatus;
}

export type Phase = 'upcoming' | 'live' | 'ended' | 'cancelled';

/** date-fns's `startOfMinute` slips an hour while the device's clocks go back. */
export function withoutSeconds(instant: Instant): Date {
  const minutes = new Date(instant).getTime() / millisecondsInMinute;
  return new Date(Math.floor(minutes) * millisecondsInMinute);
}

export function startOf(slot: Slot): Date {
  return new Date(slot.start);
}

export function endOf(slot: Slot): Date {
  return addMinutes(slot.start, slot.durationMin);
}

/** Reads the clock, since the stored status lags until the sweep has run. */
export function phaseOf(event: TimedEvent, now: Date): Phase {
  if (event.status === 'cancelled') {
    return 'cancelled';
  }
  if (event.status === 'finished' || now >= endOf(event)) {
    return 'ended';
  }
  return now >= startOf(event) ? 'live' : 'upcoming';
}

/** For what may be done until an event ends. */
export function overProblem(event: TimedEvent, now: Date): Problem | null {
  const phase = phaseOf(event, now);
  if (phase === 'cancelled') {
    return {code: 'event_cancelled'};
  }
  return phase === 'ended' ? {code: 'event_ended'} : null;
}

/** For what may be done until an event starts. */
export function startedProblem(event: TimedEvent, now: Date): Problem | null {
  return phaseOf(event, now) === 'live'
    ? {code: 'event_started'}
    : overProblem(event, now);
}

export interface Range {
  from: Date;
  to: Date;
}

/** Fills in a query's range, and refuses one that is backwards or too long. */
export function resolveRange(query: RangeQuery, now: Date): Range {
  const from = new Date(query.from ?? now);
  const to = query.to ? new Date(query.to) : addHours(from, 7 * 24);
  if (to < from || to > addHours(from, limits.rangeDays * 24)) {
    refuse('range_invalid');
  }
  return {from, to};
}

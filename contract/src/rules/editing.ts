import {isEqual} from 'date-fns/isEqual';
import {refuse, refuseIf} from '../errors/ApiError';
import type {Problem} from '../errors/problems';
import type {EventFields} from '../schemas/hosting';
import {kindProblem, startProblem, type EventKind} from './hosting';
import {overlapProblem, type Booking} from './schedule';
import type {SeatedEvent} from './seats';
import {followMove} from './series';
import {overProblem, phaseOf, type Slot, type TimedEvent} from './time';

type StoredFields = Omit<EventFields, 'start'> & {start: Date};

export type EditableEvent = SeatedEvent &
  StoredFields &
  EventKind & {anyoneCheckedIn: boolean};

/** Whether time, duration and category can no longer change. */
export function isScheduleFrozen(
  event: TimedEvent,
  anyoneCheckedIn: boolean,
  now: Date,
): boolean {
  return anyoneCheckedIn || phaseOf(event, now) !== 'upcoming';
}

export function timeChanged(before: Slot, after: Slot): boolean {
  return (
    !isEqual(before.start, after.start) ||
    before.durationMin !== after.durationMin
  );
}

function capacityProblem(
  capacity: number | null,
  registered: number,
): Problem | null {
  return capacity !== null && capacity < registered
    ? {code: 'capacity_below_head_count', details: {registered}}
    : null;
}

export interface Edit<Event> {
  before: Event;
  after: Event;
}

function editProblem(
  {before, after}: Edit<EditableEvent>,
  now: Date,
): Problem | null {
  const rescheduled =
    timeChanged(before, after) || before.category !== after.category;
  if (rescheduled && isScheduleFrozen(before, before.anyoneCheckedIn, now)) {
    return {code: 'schedule_frozen'};
  }
  const moved = !isEqual(before.start, after.start);
  return (
    kindProblem(after) ??
    (moved ? startProblem(after.start, now) : null) ??
    capacityProblem(after.capacity, after.registeredCount)
  );
}

export interface EditFacts<Event> {
  event: Event;
  /** The later dates of its series that change with it. */
  following: Event[];
  /** The venue's bookings, less the dates being edited. */
  bookings: Booking[];
  timeZone: string;
}

/** Each date before and after the changes. Throws if any date is refused. */
export function planEdits<Event extends EditableEvent>(
  {start, ...changes}: Partial<EventFields>,
  {event, following, bookings, timeZone}: EditFacts<Event>,
  now: Date,
): Edit<Event>[] {
  const move = {from: event.start, to: new Date(start ?? event.start)};
  const startFor = (date: Event): Date | null => {
    if (isEqual(move.from, move.to)) {
      return date.start;
    }
    return date === event ? move.to : followMove(date.start, move, timeZone);
  };

  const taken = [...bookings];
  return [event, ...following].map(before => {
    const after = {
      ...before,
      ...changes,
      start: startFor(before) ?? refuse('start_skipped_by_clocks'),
    };
    refuseIf(
      overProblem(before, now) ??
        editProblem({before, after}, now) ??
        overlapProblem(after, taken, timeZone),
    );
    taken.push(after);
    return {before, after};
  });
}

import fc from 'fast-check';
import {at} from '../../support/chicago';

export const minute = 60_000;

/** The clock at a Chicago time. */
export const clockAt = (time, day?) => new Date(at(time, day));

export const plusMs = (instant, ms) =>
  new Date(new Date(instant).getTime() + ms);

/** An hour of play at 18:00 with one of four seats taken, unless told otherwise. */
export function anEvent(fields = {}) {
  return {
    title: 'Pickup floorball',
    category: 'play',
    start: clockAt('18:00'),
    durationMin: 60,
    capacity: 4,
    registeredCount: 1,
    description: '',
    inviteOnly: false,
    status: 'scheduled',
    hostUserId: 'host',
    hostClubId: null,
    anyoneCheckedIn: false,
    ...fields,
  };
}

export const standing = (registration = null, invitation = null) => ({
  registration,
  invitation,
});

/** The code of a rule's refusal, or `ok`. */
export const verdict = problem => problem?.code ?? 'ok';

/** The same for a rule that throws its refusal. */
export function verdictOf(plan) {
  try {
    plan();
    return 'ok';
  } catch (error) {
    return error.code ?? error;
  }
}

/** Slots crowded into one day, half of them on the quarter hour so that they touch. */
export const slots = fc
  .tuple(fc.nat(900), fc.integer({min: 15, max: 240}), fc.constantFrom(1, 15))
  .map(([offset, length, step]) => ({
    title: `At ${offset}`,
    start: plusMs(at('13:00'), (offset - (offset % step)) * minute),
    durationMin: length - (length % step),
  }));

const minutesOf = ({start, durationMin}) =>
  Array.from({length: durationMin}, (_, i) => +plusMs(start, i * minute));

/** Whether a slot shares a minute with any other, found by listing them all. */
export function sharesMinute(slot, others) {
  const taken = new Set(others.flatMap(minutesOf));
  return minutesOf(slot).some(one => taken.has(one));
}

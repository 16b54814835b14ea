import {
  holdsSeat,
  nextInLine,
  registerProblem,
  registrationStates,
  removeProblem,
  spotsLeft,
  waitProblem,
} from '@turnout/contract';
import fc from 'fast-check';
import {anEvent, clockAt, standing, verdict} from './support/scenes';

const events = {
  open: anEvent(),
  full: anEvent({registeredCount: 4}),
  unlimited: anEvent({capacity: null, registeredCount: 5000}),
  cancelled: anEvent({status: 'cancelled', registeredCount: 4}),
};

test('registered, checked-in and completed people hold seats', () => {
  expect([null, ...registrationStates].filter(holdsSeat)).toEqual([
    'registered',
    'checked_in',
    'completed',
  ]);
  expect(Object.values(events).map(spotsLeft)).toEqual([3, 0, null, 0]);
});

test.each([
  ['open', '12:00', [], 'ok', 'event_not_full'],
  ['unlimited', '12:00', [], 'ok', 'event_not_full'],
  ['full', '12:00', [], 'event_full', 'ok'],
  ['full', '12:00', [null, 'pending'], 'event_full', 'ok'],
  ['full', '12:00', ['waiting'], 'event_full', 'ok'],
  ['full', '12:00', ['registered'], 'ok', 'already_registered'],
  ['open', '12:00', ['withdrawn'], 'ok', 'event_not_full'],
  ['open', '12:00', [null, 'declined'], 'ok', 'event_not_full'],
  ['full', '12:00', ['removed'], 'removed_from_event', 'removed_from_event'],
  ['open', '12:00', ['removed', 'pending'], 'ok', 'event_not_full'],
  ['full', '18:00', [], 'event_full', 'event_started'],
  ['open', '18:59:59', [], 'ok', 'event_started'],
  ['open', '19:00', [], 'event_ended', 'event_ended'],
  ['cancelled', '12:00', [], 'event_cancelled', 'event_cancelled'],
])(
  '%s event at %s, standing %j: register → %s, wait → %s',
  (kind, time, states, ...expected) => {
    const verdicts = [registerProblem, waitProblem].map(rule =>
      verdict(rule(events[kind], standing(...states), clockAt(time))),
    );
    expect(verdicts).toEqual(expected);
  },
);

test.each([
  ['registered', '18:30', 'ok'],
  ['waiting', '12:00', 'ok'],
  ['registered', '19:00', 'event_ended'],
  ['checked_in', '17:50', 'attendee_checked_in'],
  ['completed', '18:30', 'attendee_checked_in'],
  ['withdrawn', '12:00', 'not_found'],
  [null, '12:00', 'not_found'],
])('removing someone %s at %s → %s', (state, time, expected) => {
  const problem = removeProblem(events.open, state, clockAt(time));
  expect(verdict(problem)).toBe(expected);
});

describe('the waiting list', () => {
  test('seats people from the front, one by one, while there is room', () => {
    const capacities = fc.option(fc.integer({min: 4, max: 12}));
    fc.assert(
      fc.property(capacities, fc.uniqueArray(fc.nat()), (capacity, queue) => {
        const seated = [];
        for (const person of queue) {
          if (capacity === null || 4 + seated.length < capacity) {
            seated.push(person);
          }
        }
        const event = {...events.full, capacity};
        expect(nextInLine(event, queue, clockAt('17:59:59'))).toEqual(seated);
      }),
    );
  });

  test('seats nobody from the start on, or at a cancelled event', () => {
    const cancelled = anEvent({status: 'cancelled'});
    expect(nextInLine(events.open, ['Ana'], clockAt('18:00'))).toEqual([]);
    expect(nextInLine(cancelled, ['Ana'], clockAt('12:00'))).toEqual([]);
  });
});

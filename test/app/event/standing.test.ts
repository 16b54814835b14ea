import {
  checkInProblem,
  registerProblem,
  registrationStates,
  startedProblem,
} from '@turnout/contract';
import {addMinutes} from 'date-fns/addMinutes';
import fc from 'fast-check';
import {markOf} from '../../../src/screens/event/marks';
import {pointsOnOffer} from '../../../src/screens/event/points';
import {nextStep} from '../../../src/screens/event/standing';
import {at, fixNear, wickerPark} from '../../support/chicago';

const event = {
  start: at('18:00'),
  durationMin: 60,
  status: 'scheduled',
  capacity: null,
};

test.each([
  [null, null, '18:59', 'register'],
  [null, null, '19:00', null],
  [null, 'pending', '12:00', 'answer'],
  [null, 'declined', '12:00', 'register'],
  ['withdrawn', 'accepted', '12:00', 'register'],
  ['removed', null, '12:00', null],
  ['removed', 'pending', '12:00', 'answer'],
  ['waiting', 'pending', '17:59', 'wait'],
  ['waiting', null, '18:00', 'register'],
  ['registered', null, '17:44:59', 'attend'],
  ['registered', null, '17:45', 'checkIn'],
  ['checked_in', null, '17:50', 'checkOut'],
  ['completed', null, '18:30', null],
])(
  '%s, with invitation %s, at %s: %s',
  (registration, invitation, time, step) => {
    expect(
      nextStep(event, {registration, invitation}, new Date(at(time))),
    ).toBe(step);
  },
);

test('the step on offer is one that the rules allow', () => {
  const anyStanding = fc.record({
    registration: fc.constantFrom(null, ...registrationStates),
    invitation: fc.constantFrom(null, 'pending', 'accepted', 'declined'),
  });
  fc.assert(
    fc.property(
      anyStanding,
      fc.integer({min: -40, max: 70}),
      (standing, minutes) => {
        const now = addMinutes(event.start, minutes);
        const attempt = {
          event,
          venue: wickerPark,
          state: standing.registration,
          fix: fixNear(wickerPark),
          otherCheckIns: [],
        };
        const problems = {
          answer: registerProblem(event, standing, now),
          register: registerProblem(event, standing, now),
          attend: startedProblem(event, now),
          checkIn: checkInProblem(attempt, now),
        };
        return !problems[nextStep(event, standing, now)];
      },
    ),
    {numRuns: 500},
  );
});

test.each([
  ['registered', false, '12:00', 'going'],
  ['registered', true, '12:00', 'hosting'],
  ['withdrawn', false, '12:00', null],
  ['registered', false, '19:00', 'missed'],
  ['checked_in', false, '19:00', 'completed'],
  ['waiting', false, '19:00', 'ended'],
])('%s, hosting %s, at %s is marked %s', (state, hosting, time, mark) => {
  expect(
    markOf({event, registration: {state}, hosting}, new Date(at(time))),
  ).toBe(mark);
});

test('the points on offer shrink once the event has started', () => {
  expect(
    ['12:00', '18:10', '19:30'].map(time => pointsOnOffer(event, at(time))),
  ).toEqual([60, 50, 0]);
});

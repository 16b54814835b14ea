import {
  overProblem,
  phaseOf,
  resolveRange,
  startedProblem,
} from '@turnout/contract';
import {at} from '../support/chicago';
import {anEvent, clockAt, verdict, verdictOf} from './support/scenes';

test.each([
  ['scheduled', '17:59:59', 'upcoming', 'ok', 'ok'],
  ['scheduled', '18:00', 'live', 'event_started', 'ok'],
  ['scheduled', '18:59:59', 'live', 'event_started', 'ok'],
  ['scheduled', '19:00', 'ended', 'event_ended', 'event_ended'],
  ['finished', '18:59:59', 'ended', 'event_ended', 'event_ended'],
  ['cancelled', '12:00', 'cancelled', 'event_cancelled', 'event_cancelled'],
  ['cancelled', '20:00', 'cancelled', 'event_cancelled', 'event_cancelled'],
])('18:00–19:00, stored as %s, at %s is %s', (status, time, ...expected) => {
  const [event, now] = [anEvent({status}), clockAt(time)];
  expect([
    phaseOf(event, now),
    verdict(startedProblem(event, now)),
    verdict(overProblem(event, now)),
  ]).toEqual(expected);
});

describe('a date range', () => {
  const now = clockAt('12:00');

  test('defaults to the next 7 days', () => {
    expect(resolveRange({}, now)).toEqual({
      from: now,
      to: clockAt('12:00', '2027-03-08'),
    });
    expect(resolveRange({from: at('09:00', '2027-02-01')}, now).to).toEqual(
      clockAt('09:00', '2027-02-08'),
    );
  });

  test.each([
    ['2026-12-31T23:59:59Z', 'range_invalid'],
    ['2027-01-01T00:00:00Z', 'ok'],
    ['2027-07-20T00:00:00Z', 'ok'],
    ['2027-07-20T00:00:01Z', 'range_invalid'],
  ])('from New Year to %s → %s', (to, expected) => {
    const query = {from: '2027-01-01T00:00:00Z', to};
    expect(verdictOf(() => resolveRange(query, now))).toBe(expected);
  });
});

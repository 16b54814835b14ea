import {
  activeMinutes,
  afterCheckOut,
  checkInProblem,
  isCheckInOpen,
} from '@turnout/contract';
import fc from 'fast-check';
import {fixNear} from '../support/chicago';
import {anEvent, clockAt, plusMs, slots, verdict} from './support/scenes';

const event = anEvent();
const venue = {lat: 41.9076, lng: -87.6766};

function attempt({time = '17:55', metres = 0, fix = {}, ...rest}) {
  return checkInProblem(
    {
      event,
      venue,
      state: 'registered',
      otherCheckIns: [],
      fix: {...fixNear(venue, metres), ageMs: 0, mocked: false, ...fix},
      ...rest,
    },
    clockAt(time),
  );
}

test.each([
  [{time: '17:44:59'}, 'check_in_not_open'],
  [{time: '17:45'}, 'ok'],
  [{time: '18:59:59'}, 'ok'],
  [{time: '19:00'}, 'event_ended'],
])('the window for 18:00–19:00: %j → %s', (facts, expected) => {
  expect(verdict(attempt(facts))).toBe(expected);
  expect(isCheckInOpen(event, clockAt(facts.time))).toBe(expected === 'ok');
});

test.each([
  [{metres: 189}, 'ok'],
  [{metres: 211}, 'not_at_venue'],
  [{metres: 500}, 'not_at_venue'],
  [{fix: {accuracy: 200}}, 'ok'],
  [{fix: {accuracy: 201}}, 'position_vague'],
  [{fix: {accuracy: 200}, metres: 211}, 'not_at_venue'],
  [{fix: {ageMs: 120_000}}, 'ok'],
  [{fix: {ageMs: 120_001}}, 'position_stale'],
  [{fix: {mocked: true}}, 'position_mocked'],
  [{state: 'checked_in'}, 'ok'],
  [{state: 'completed'}, 'already_checked_out'],
  [{state: null}, 'not_registered'],
  [{state: 'waiting'}, 'not_registered'],
  [{state: 'withdrawn'}, 'not_registered'],
  [{state: 'removed'}, 'not_registered'],
])('checking in with %j → %s', (facts, expected) => {
  expect(verdict(attempt(facts))).toBe(expected);
});

test.each([
  ['17:30', '17:55', 'checked_in_elsewhere'],
  ['17:00', '17:55', 'ok'],
  ['17:30', '18:30', 'ok'],
  ['19:00', '18:50', 'ok'],
  ['18:59', '18:50', 'checked_in_elsewhere'],
])(
  'checked in for an hour from %s, then here at %s → %s',
  (otherStart, time, expected) => {
    const otherCheckIns = [anEvent({start: clockAt(otherStart)})];
    expect(verdict(attempt({time, otherCheckIns}))).toBe(expected);
  },
);

test('in at 17:46 and out at 17:50 for an 18:00 start → registered, no points', () => {
  expect(afterCheckOut(event, clockAt('17:46'), clockAt('17:50'))).toEqual({
    state: 'registered',
    checkInAt: null,
    checkOutAt: null,
    minutes: null,
  });
});

test.each([
  ['18:10:20', '19:00', 49, '19:00'],
  ['18:10', '23:00', 50, '19:00'],
  ['17:45', '19:05', 60, '19:00'],
  ['17:45', '18:00', 0, '18:00'],
  ['18:10', '18:10:59', 0, '18:10:59'],
])('in at %s and out at %s → %i minutes', (from, until, minutes, out) => {
  expect(afterCheckOut(event, clockAt(from), clockAt(until))).toEqual({
    state: 'completed',
    checkInAt: clockAt(from),
    checkOutAt: clockAt(out),
    minutes,
  });
});

test('minutes are the seconds on site while the event ran, counted one by one', () => {
  const arrivals = fc.integer({min: -900, max: 15_000});
  fc.assert(
    fc.property(slots, arrivals, fc.nat(16_000), (slot, arrival, stay) => {
      let seconds = 0;
      for (let second = arrival; second < arrival + stay; second += 1) {
        seconds += Number(second >= 0 && second < slot.durationMin * 60);
      }

      const checkInAt = plusMs(slot.start, arrival * 1000);
      expect(
        activeMinutes(slot, checkInAt, plusMs(checkInAt, stay * 1000)),
      ).toBe(Math.floor(seconds / 60));
    }),
  );
});

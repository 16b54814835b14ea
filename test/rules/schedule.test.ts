import {
  describeProblem,
  findClash,
  nextFreeStart,
  overlapProblem,
  overlaps,
} from '@turnout/contract';
import fc from 'fast-check';
import {at, timeZone} from '../support/chicago';
import {minute, sharesMinute, slots} from './support/scenes';

const slot = (time, durationMin, day?) => ({start: at(time, day), durationMin});
const sunday = '2027-02-28';

test.each([
  ['19–20 after 18–19', slot('19:00', 60), slot('18:00', 60), false],
  ['one inside another', slot('18:15', 15), slot('18:00', 60), true],
  [
    'Sunday 23:00 for 120 and Monday 00:30',
    slot('23:00', 120, sunday),
    slot('00:30', 30),
    true,
  ],
  [
    'Sunday 23:00 for 60 and all of Monday',
    slot('23:00', 60, sunday),
    slot('00:00', 1440),
    false,
  ],
])('overlap of %s', (_name, a, b, expected) => {
  expect([overlaps(a, b), overlaps(b, a)]).toEqual([expected, expected]);
});

test('the clash is the first booking that shares a minute', () => {
  fc.assert(
    fc.property(slots, fc.array(slots), (wanted, bookings) => {
      expect(findClash(wanted, bookings)).toBe(
        bookings.find(booking => sharesMinute(wanted, [booking])),
      );
    }),
  );
});

test('the next free start opens the first long enough run of free minutes', () => {
  fc.assert(
    fc.property(slots, fc.array(slots), (wanted, bookings) => {
      const isTaken = time =>
        bookings.some(
          ({start, durationMin}) =>
            time >= +start && time < +start + durationMin * minute,
        );
      let time = +wanted.start;
      for (let run = 0; run < wanted.durationMin; time += minute) {
        run = isTaken(time) ? 0 : run + 1;
      }

      expect(nextFreeStart(wanted, bookings)).toEqual(
        new Date(time - wanted.durationMin * minute),
      );
    }),
  );
});

test('a refusal names the clash and the next free time, by the venue’s clock', () => {
  const bookings = [
    {...slot('18:00', 60), title: 'Futsal $& {{hours}}'},
    {...slot('19:30', 60), title: 'Booked'},
  ];

  const problem = overlapProblem(slot('18:30', 45), bookings, timeZone);

  expect(describeProblem(problem)).toBe(
    'Overlaps Futsal $& {{hours}}, 18:00–19:00. The next free time is 2027-03-01 20:30.',
  );
  expect(problem.details.nextFreeStart).toBe(at('20:30'));
  expect(overlapProblem(slot('19:00', 30), bookings, timeZone)).toBeNull();
});

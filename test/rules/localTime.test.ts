/** @jest-environment ./test/rules/support/deviceZoneEnvironment.js */
import {
  activeWeeks,
  addLocalDays,
  eventFieldsSchema,
  fromLocalTime,
  localDaysBetween,
  mondayOf,
  seriesDates,
  startOfLocalDay,
  startProblem,
  toLocalDay,
  toLocalTime,
} from '@turnout/contract';
import fc from 'fast-check';
import {at, timeZone} from '../support/chicago';
import {clockAt, minute, plusMs, verdict} from './support/scenes';
import {awkwardMoments, firstQuarterNear, wallClock} from './support/zones';

function atAwkwardMoments(check) {
  fc.assert(
    fc.property(awkwardMoments, ({deviceZone, ...moment}) => {
      setDeviceZone(deviceZone);
      check(moment);
    }),
  );
}

describe('whatever zone the device is in', () => {
  test('the wall clock reads as Intl reads it', () => {
    atAwkwardMoments(({instant, zone}) => {
      const reading = wallClock(instant, zone);
      expect(toLocalTime(instant, zone)).toBe(reading);
      expect(toLocalDay(instant, zone)).toBe(reading.slice(0, 10));
    });
  });

  test('a local time is the first instant that shows it, or none', () => {
    atAwkwardMoments(({instant, zone}) => {
      // An hour on by the wall clock may be a time that the clocks skip.
      const time = plusMs(`${wallClock(instant, zone)}Z`, 60 * minute)
        .toISOString()
        .slice(0, 16);
      expect(fromLocalTime(time, zone)).toEqual(
        firstQuarterNear(time, zone, reading => reading === time),
      );
    });
  });

  test('a day starts at the first instant that shows its date', () => {
    atAwkwardMoments(({instant, zone}) => {
      const day = wallClock(instant, zone).slice(0, 10);
      expect(startOfLocalDay(day, zone)).toEqual(
        firstQuarterNear(`${day}T00:00`, zone, time => time.startsWith(day)),
      );
    });
  });

  test('a weekly series keeps its local time and weekday', () => {
    atAwkwardMoments(({instant, zone}) => {
      const week = 7 * 24 * 60 * minute;
      const start = plusMs(instant, -week);
      const dates = seriesDates({start, durationMin: 60}, 3, [], zone);

      dates.forEach((date, index) => {
        const time = plusMs(`${wallClock(start, zone)}Z`, index * week);
        expect(date.localTime).toBe(time.toISOString().slice(0, 16));
        expect(date.start).toEqual(
          firstQuarterNear(date.localTime, zone, one => one === date.localTime),
        );
      });
    });
  });

  test('a start loses its seconds and nothing more', () => {
    atAwkwardMoments(({instant}) => {
      const sent = plusMs(instant, 59_999).toISOString();
      expect(eventFieldsSchema.shape.start.parse(sent)).toBe(
        instant.toISOString(),
      );
    });
  });

  test('the grace for a start is five minutes', () => {
    atAwkwardMoments(({instant}) => {
      const now = plusMs(instant, 30_000);
      const verdicts = [5, 6].map(ago =>
        verdict(startProblem(plusMs(instant, -ago * minute), now)),
      );
      expect(verdicts).toEqual(['ok', 'start_in_past']);
    });
  });
});

test.each([
  ['2027-03-14T01:59', '2027-03-14T07:59:00.000Z'],
  ['2027-03-14T02:30', undefined],
  ['2027-03-14T03:00', '2027-03-14T08:00:00.000Z'],
  ['2027-11-07T01:30', '2027-11-07T06:30:00.000Z'],
])('%s in Chicago is %s', (time, instant) => {
  expect(fromLocalTime(time, timeZone)?.toISOString()).toBe(instant);
});

test('days add up, and a week starts on its Monday', () => {
  fc.assert(
    fc.property(fc.integer({min: -500, max: 500}), fc.nat(6), (weeks, days) => {
      const monday = addLocalDays('2027-03-01', 7 * weeks);
      const day = addLocalDays(monday, days);
      expect(new Date(monday).getUTCDay()).toBe(1);
      expect(localDaysBetween('2027-03-01', day)).toBe(7 * weeks + days);
      expect(mondayOf(day)).toBe(monday);
    }),
  );
  expect(addLocalDays('2028-02-28T18:00', 2)).toBe('2028-03-01T18:00');
});

test('active minutes count in the local week in which they started', () => {
  const sessions = [
    {start: at('23:30', '2027-03-14'), minutes: 60},
    {start: at('00:00', '2027-03-15'), minutes: 20},
    {start: at('18:00', '2027-03-16'), minutes: 25},
    {start: at('19:00', '2027-03-16'), minutes: null},
    {start: at('18:00', '2027-01-24'), minutes: 99},
  ];

  const weeks = activeWeeks(sessions, timeZone, clockAt('23:59', '2027-03-21'));

  expect(weeks.map(week => week.minutes)).toEqual([0, 0, 0, 0, 0, 0, 60, 45]);
  expect([weeks[0].monday, weeks[7].monday]).toEqual([
    '2027-01-25',
    '2027-03-15',
  ]);
});

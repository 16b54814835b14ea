import {
  endOf,
  findClash,
  overlaps,
  startProblem,
  toLocalTime,
} from '@turnout/contract';
import {addMinutes} from 'date-fns/addMinutes';
import fc from 'fast-check';
import {
  dayFromHint,
  pageNumber,
  spanOf,
  weekOf,
} from '../../../src/screens/venue/layout/days';
import {
  scaleOf,
  suggestedSlot,
  usefulMinute,
} from '../../../src/screens/venue/layout/focus';
import {layOutGrid} from '../../../src/screens/venue/layout/grid';
import {at, timeZone} from '../../support/chicago';

const noon = new Date(at('12:00'));
const booking = (start, durationMin = 60) => ({start, durationMin});
const clock = (instant, zone = timeZone) =>
  toLocalTime(instant, zone).slice(-5);

function gridOf(days, entries = [], facts = {}) {
  return layOutGrid(days, {
    entries,
    timeZone,
    now: noon,
    canHost: true,
    ...facts,
  });
}

/** Clocks change on all but the first two: at 02:00, or at midnight in Santiago. */
const places = fc.constantFrom(
  [timeZone, '2027-03-03'],
  ['Asia/Kathmandu', '2027-03-03'],
  [timeZone, '2027-03-14'],
  [timeZone, '2027-11-07'],
  ['America/Santiago', '2027-04-03'],
  ['America/Santiago', '2027-09-05'],
);
const gapsAndLengths = fc.array(
  fc.tuple(fc.integer({min: 0, max: 300}), fc.integer({min: 15, max: 240})),
  {minLength: 4, maxLength: 14},
);

/** A busy day or week, with bookings from the day before on. */
const scenes = fc
  .tuple(
    places,
    gapsAndLengths,
    fc.integer({min: -2000, max: 1400}),
    fc.boolean(),
  )
  .map(([[zone, day], pattern, nowMin, isWeek]) => {
    const span = spanOf(day, zone);
    let free = addMinutes(span.start, -600);
    const entries = pattern.map(([gap, durationMin]) => {
      const entry = booking(addMinutes(free, gap).toISOString(), durationMin);
      free = endOf(entry);
      return entry;
    });
    const now = addMinutes(span.start, nowMin);
    const grid = gridOf(isWeek ? weekOf(day) : [day], entries, {
      timeZone: zone,
      now,
    });
    return {zone, span, entries, now, grid, isWeek};
  });

const always = check => fc.assert(fc.property(scenes, check), {numRuns: 60});

describe('any day or week', () => {
  test('draws each booking on the days it touches, never under 15 minutes', () =>
    always(({grid, entries, zone}) => {
      for (const {day, blocks} of grid.columns) {
        const span = spanOf(day, zone);
        expect(blocks.map(block => block.entry)).toEqual(
          entries.filter(entry => overlaps(entry, span)),
        );
        expect(blocks.filter(block => block.length < 15)).toEqual([]);
      }
    }));

  test('draws nothing on top of anything else', () =>
    always(({grid}) => {
      for (const {blocks, slots} of grid.columns) {
        const pieces = [...blocks, ...slots].sort((a, b) => a.top - b.top);
        const overlapping = pieces
          .slice(1)
          .filter(
            (piece, above) =>
              piece.top < pieces[above].top + pieces[above].length,
          );
        expect(overlapping).toEqual([]);
      }
    }));

  test('puts each free slot where the axis reads its time', () =>
    always(({grid, zone}) => {
      const slots = grid.columns.flatMap(column => column.slots);
      const onAxis = ({top}) => addMinutes(grid.hours[0], top);
      expect(slots.map(slot => clock(onAxis(slot), zone))).toEqual(
        slots.map(slot => clock(slot.start, zone)),
      );
    }));

  test('offers only slots that the rules accept', () =>
    always(({grid, entries, now}) => {
      for (const {start, offerMin} of grid.columns.flatMap(day => day.slots)) {
        expect(offerMin).toBeGreaterThanOrEqual(15);
        expect(startProblem(start, now)).toBeNull();
        expect(findClash(booking(start, offerMin), entries)).toBeUndefined();
      }
    }));

  test('leaves no free quarter of an hour to come without a slot', () =>
    always(({grid, entries, now, span}) => {
      const slots = grid.columns.flatMap(column => column.slots);
      const quarters = Array.from({length: span.durationMin / 15}, (_, index) =>
        booking(addMinutes(span.start, index * 15), 15),
      );
      expect(
        quarters.filter(
          each => each.start >= now && !findClash(each, [...entries, ...slots]),
        ),
      ).toEqual([]);
    }));
});

test('a day has 23 or 25 lines when the clocks change', () => {
  const lines = day => gridOf([day]).hours.map(hour => clock(hour));
  expect(lines('2027-03-14')).toHaveLength(23);
  expect(lines('2027-03-14').slice(1, 3)).toEqual(['01:00', '03:00']);
  expect(lines('2027-11-07')).toHaveLength(25);
  expect(lines('2027-11-07').slice(1, 3)).toEqual(['01:00', '01:00']);
});

test('an hour across the spring change is an hour tall on its day, and ends at 03:30 in its week', () => {
  const entries = [booking(at('01:30', '2027-03-14'))];
  const sundayIn = days => gridOf(days, entries).columns.at(-1).blocks;
  expect(sundayIn(['2027-03-14'])).toMatchObject([{top: 90, length: 60}]);
  expect(sundayIn(weekOf('2027-03-14'))).toMatchObject([
    {top: 90, length: 120},
  ]);
});

test('there is no free slot at a restricted venue, in the past or beyond 26 weeks', () => {
  const slotsOn = (day, facts?) => gridOf([day], [], facts).columns[0].slots;
  expect(slotsOn('2027-03-02')).toHaveLength(24);
  expect(slotsOn('2027-03-02', {canHost: false})).toEqual([]);
  expect(slotsOn('2027-02-28')).toEqual([]);
  expect(slotsOn('2027-08-31')).toEqual([]);
});

test('a grid opens at the present, at its busiest hours, or after work', () => {
  const tomorrow = ['07:00', '18:00', '20:00'].map(time =>
    booking(at(time, '2027-03-02')),
  );
  expect(usefulMinute(gridOf(['2027-03-01'], tomorrow))).toBe(12 * 60);
  expect(usefulMinute(gridOf(['2027-03-02'], tomorrow))).toBe(18 * 60);
  expect(usefulMinute(gridOf(['2027-03-03'], tomorrow))).toBe(17 * 60);
  expect(clock(suggestedSlot(gridOf(['2027-03-02'], tomorrow)).start)).toBe(
    '19:00',
  );
});

test.each([
  [15, 30],
  [30, 44],
  [60, 60],
  [240, 240],
])(
  'a day’s shortest event of %i minutes is %i points tall',
  (minutes, points) => {
    const grid = gridOf(['2027-03-01'], [booking(at('18:00'), minutes)]);
    expect(scaleOf(grid, 'day') * minutes).toBeCloseTo(points);
  },
);

test('weeks turn between Sunday and Monday', () => {
  const [monday, sunday, next] = ['01', '07', '08'].map(day =>
    pageNumber(`2027-03-${day}`, 'week'),
  );
  expect([sunday, next]).toEqual([monday, monday + 1]);
});

test.each([undefined, '', 'soon', '2027-02-30', '0001-01-01', '9999-12-31'])(
  'the day %p in an address falls back to today',
  hint => expect(dayFromHint(hint, '2027-03-01')).toBe('2027-03-01'),
);

import {
  endOf,
  metresBetween,
  resolveRange,
  startOf,
  toLocalDay,
} from '@turnout/contract';
import {addMinutes} from 'date-fns/addMinutes';
import fc from 'fast-check';
import {
  applyFilters,
  daysOf,
  pickDay,
  presets,
  rangeToLoad,
} from '../../../src/screens/map/filters/filters';
import {
  boundsAround,
  isWithin,
  metresPerPoint,
} from '../../../src/screens/map/geometry';
import {toRows} from '../../../src/screens/map/list/rows';
import {
  cameraInto,
  isCluster,
  PIN_SPACING,
  toSpots,
} from '../../../src/screens/map/pins/spots';
import {at, fixNear, timeZone, wickerPark} from '../../support/chicago';

const noon = new Date(at('12:00'));
const week = {dates: 'week', categories: [], hidePast: true};

const event = (id, start, more = {}) => ({
  id,
  start,
  durationMin: 60,
  category: 'play',
  status: 'scheduled',
  ...more,
});
const venue = (id, events = [], more = {}) => ({
  id,
  events,
  timeZone,
  ...wickerPark,
  ...more,
});
const between = (min, max) => fc.double({min, max, noNaN: true});

const anyZone = fc.constantFrom(
  timeZone,
  'Europe/Helsinki',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
);
const withinDays = days =>
  fc
    .integer({min: -days * 1440, max: days * 1440})
    .map(minutes => addMinutes(noon, minutes));
const anyVenues = fc
  .array(
    fc.record({
      lat: between(41.9, 41.92),
      lng: between(-87.68, -87.66),
      timeZone: anyZone,
      starts: fc.array(withinDays(12), {maxLength: 6}),
    }),
    {maxLength: 10},
  )
  .map(places =>
    places.map(({starts, ...place}, v) =>
      venue(
        `v${v}`,
        starts.map((start, e) => event(`v${v}e${e}`, start.toISOString())),
        place,
      ),
    ),
  );

describe('filters', () => {
  const shown = (events, filters) =>
    applyFilters(
      [venue('v', events)],
      {...week, ...filters},
      noon,
    )[0].events.map(({id}) => id);

  test('turning "Hide past" off adds the last 7 days to the next 7', () => {
    const events = [
      event('8 days ago', at('18:00', '2027-02-21')),
      event('7 days ago', at('18:00', '2027-02-22')),
      event('just ended', at('11:00')),
      event('running', at('11:01')),
      event('in 7 days', at('11:00', '2027-03-08')),
      event('in 8 days', at('00:00', '2027-03-09')),
    ];

    expect(shown(events, {})).toEqual(['running', 'in 7 days']);
    expect(shown(events, {hidePast: false})).toEqual([
      '7 days ago',
      'just ended',
      'running',
      'in 7 days',
    ]);
  });

  test('a day is the venue’s own, and holds what runs into it', () => {
    const events = [
      event('until midnight', at('23:00')),
      event('past midnight', at('23:00'), {durationMin: 61}),
      event('after midnight', at('00:00', '2027-03-02')),
    ];

    expect(shown(events, {dates: 'today'})).toEqual([
      'until midnight',
      'past midnight',
    ]);
    expect(shown(events, {dates: 'tomorrow'})).toEqual([
      'past midnight',
      'after midnight',
    ]);
  });

  test.each(['2027-03-01', '2027-03-06', '2027-03-07'])(
    'on %s the weekend is 6 and 7 March',
    today => {
      expect(daysOf({...week, dates: 'weekend'}, today)).toEqual({
        first: '2027-03-06',
        last: '2027-03-07',
      });
    },
  );

  test('taps pick a day, stretch it to a range, then start again', () => {
    const day = pickDay('week', '2027-03-10');
    const range = pickDay(day, '2027-03-12');

    expect(day).toEqual({first: '2027-03-10', last: '2027-03-10'});
    expect(range).toEqual({first: '2027-03-10', last: '2027-03-12'});
    expect(pickDay(range, '2027-03-20').first).toBe('2027-03-20');
    expect(pickDay(day, '2027-03-05').first).toBe('2027-03-05');
  });

  test('the server accepts the range loaded, which holds all that is shown in any zone', () => {
    const anyFilters = fc.record({
      dates: fc.constantFrom(...presets, {
        first: '2027-02-27',
        last: '2027-02-28',
      }),
      hidePast: fc.boolean(),
      categories: fc.constant([]),
    });
    fc.assert(
      fc.property(
        anyVenues,
        anyFilters,
        withinDays(4),
        (venues, filters, now) => {
          const {from, to} = resolveRange(rangeToLoad(filters, now), now);
          return applyFilters(venues, filters, now)
            .flatMap(({events}) => events)
            .every(each => startOf(each) < to && endOf(each) > from);
        },
      ),
    );
  });
});

describe('the list', () => {
  test('runs from what is on now to what is finished, then the quiet venues by distance', () => {
    const venues = [
      venue('far', [], fixNear(wickerPark, 900)),
      venue('near', [], fixNear(wickerPark, 100)),
      venue('busy', [
        event('older', at('18:00', '2027-02-27')),
        event('old', at('18:00', '2027-02-28')),
        event('overnight', at('23:30', '2027-02-28')),
        event('tonight', at('18:00')),
        event('tomorrow', at('09:00', '2027-03-02')),
      ]),
    ];

    const rows = toRows(venues, wickerPark, new Date(at('00:10')));

    expect(rows.map(({key}) => key)).toEqual([
      'ahead 2027-03-01',
      'overnight',
      'tonight',
      'ahead 2027-03-02',
      'tomorrow',
      'finished 2027-02-28',
      'old',
      'finished 2027-02-27',
      'older',
      'places',
      'near',
      'far',
    ]);
  });

  test('has each event once, under its venue’s day, and one rich card at most', () => {
    fc.assert(
      fc.property(anyVenues, venues => {
        const rows = toRows(venues, wickerPark, noon);
        const events = rows.filter(row => row.event);

        expect(new Set(rows.map(({key}) => key)).size).toBe(rows.length);
        expect(events).toHaveLength(venues.flatMap(each => each.events).length);
        expect(rows.filter(row => row.isNext).length).toBeLessThanOrEqual(1);
        for (const row of events.filter(each => startOf(each.event) > noon)) {
          const {day} = rows
            .slice(0, rows.indexOf(row))
            .findLast(each => each.day);
          expect(day).toBe(
            toLocalDay(row.event.start, row.event.venue.timeZone),
          );
        }
      }),
      {numRuns: 30},
    );
  });
});

describe('pins', () => {
  test('every venue is behind one pin, and no pin covers another', () => {
    fc.assert(
      fc.property(anyVenues, between(9, 18), (venues, zoom) => {
        const spots = toSpots(venues, zoom, noon);
        const gaps = spots.flatMap(([a], index) =>
          spots.slice(0, index).map(([b]) => metresBetween(a, b)),
        );

        expect(new Set(spots.flat())).toEqual(new Set(venues));
        expect(spots.flat()).toHaveLength(venues.length);
        expect(
          Math.min(...gaps) / metresPerPoint(41.92, zoom),
        ).toBeGreaterThanOrEqual(PIN_SPACING);
      }),
    );
  });

  test('a shared pin stands at the venue with something on', () => {
    const busy = venue(
      'b',
      [event('game', at('18:00'))],
      fixNear(wickerPark, 50),
    );

    expect(toSpots([venue('a'), busy], 13, noon)).toEqual([[busy, venue('a')]]);
  });

  test('venues on the very same spot stop being a cluster after one tap', () => {
    const spot = ['a', 'b', 'c', 'd'].map(id => venue(id));

    expect(isCluster(spot, 5)).toBe(true);
    expect(isCluster(spot, cameraInto(spot, 5).zoom)).toBe(false);
  });
});

test('the box around a circle holds all of it, near the poles and the date line too', () => {
  const anywhere = fc.record({lat: between(-89, 89), lng: between(-180, 180)});
  fc.assert(
    fc.property(anywhere, anywhere, (centre, place) =>
      isWithin(
        boundsAround(centre, metresBetween(centre, place) * 1.001 + 1),
        place,
      ),
    ),
    {numRuns: 500},
  );
});

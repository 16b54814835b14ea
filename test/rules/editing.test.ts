import {planEdits} from '@turnout/contract';
import fc from 'fast-check';
import {at, timeZone} from '../support/chicago';
import {
  anEvent,
  clockAt,
  sharesMinute,
  slots,
  verdictOf,
} from './support/scenes';

function edit(
  changes,
  {time = '12:00', following = [], bookings = [], ...own},
) {
  const facts = {event: anEvent(own), following, bookings, timeZone};
  return planEdits(changes, facts, clockAt(time)).map(({after}) => after);
}

const checkedIn = {time: '17:50', anyoneCheckedIn: true};

test.each([
  [{start: at('19:00')}, {time: '17:59:59'}, 'ok'],
  [{start: at('19:00')}, {time: '18:00'}, 'schedule_frozen'],
  [{start: at('19:00')}, checkedIn, 'schedule_frozen'],
  [{durationMin: 240}, checkedIn, 'schedule_frozen'],
  [{category: 'training'}, checkedIn, 'schedule_frozen'],
  [{start: at('18:00'), durationMin: 60, category: 'play'}, checkedIn, 'ok'],
  [{title: 'Renamed', capacity: 8}, {time: '18:30'}, 'ok'],
  [{title: 'Renamed'}, {time: '19:00'}, 'event_ended'],
  [{title: 'Renamed'}, {status: 'cancelled'}, 'event_cancelled'],
  [{start: at('11:00')}, {}, 'start_in_past'],
  [{start: at('18:00', '2027-12-01')}, {}, 'start_too_far'],
  [{capacity: 3}, {registeredCount: 3}, 'ok'],
  [{capacity: null}, {registeredCount: 4}, 'ok'],
  [{category: 'home_game'}, {}, 'category_for_clubs'],
  [{category: 'home_game'}, {hostClubId: 'club'}, 'ok'],
  [{inviteOnly: true}, {}, 'ok'],
  [{inviteOnly: true}, {hostClubId: 'club'}, 'club_event_private'],
])('changing %j with %j → %s', (changes, scene, expected) => {
  expect(verdictOf(() => edit(changes, scene))).toBe(expected);
});

test('six registered, capacity set to 4 → refused, naming six', () => {
  expect(() => edit({capacity: 4}, {capacity: 8, registeredCount: 6})).toThrow(
    '6 people are already registered.',
  );
});

test('only the fields sent change', () => {
  expect(edit({capacity: null}, {})).toEqual([anEvent({capacity: null})]);
});

test('a move is refused exactly when it shares a minute with a booking', () => {
  fc.assert(
    fc.property(slots, fc.array(slots, {maxLength: 4}), (slot, bookings) => {
      expect(verdictOf(() => edit(slot, {bookings}))).toBe(
        sharesMinute(slot, bookings) ? 'overlap' : 'ok',
      );
    }),
  );
});

describe('this and following', () => {
  const following = ['2027-03-08', '2027-03-15'].map(day =>
    anEvent({start: clockAt('18:00', day)}),
  );
  const startsAfter = (changes, scene = {}) =>
    edit(changes, {following, ...scene}).map(({start}) => start);

  test('moves every date to the new weekday and local time, across a clock change', () => {
    expect(startsAfter({start: at('19:30', '2027-03-02')})).toEqual([
      new Date('2027-03-02T19:30:00-06:00'),
      new Date('2027-03-09T19:30:00-06:00'),
      new Date('2027-03-16T19:30:00-05:00'),
    ]);
  });

  test('may move onto its own later dates', () => {
    expect(startsAfter({start: at('18:00', '2027-03-08')})).toEqual(
      ['08', '15', '22'].map(day => clockAt('18:00', `2027-03-${day}`)),
    );
  });

  test('leaves a date that was moved alone where it is, if the time is not changed', () => {
    const moved = anEvent({start: clockAt('20:00', '2027-03-09')});
    expect(startsAfter({title: 'Renamed'}, {following: [moved]})).toEqual([
      clockAt('18:00'),
      moved.start,
    ]);
  });

  test.each([
    [
      'overlap',
      {durationMin: 90},
      {bookings: [anEvent({start: at('19:00', '2027-03-15')})]},
    ],
    [
      'overlap',
      {durationMin: 90},
      {following: [anEvent({start: clockAt('19:00')})]},
    ],
    [
      'capacity_below_head_count',
      {capacity: 2},
      {following: [{...following[0], registeredCount: 3}]},
    ],
    ['start_skipped_by_clocks', {start: at('02:30', '2027-03-07')}, {}],
  ])('is refused whole when a later date gives %s', (code, changes, scene) => {
    expect(verdictOf(() => startsAfter(changes, scene))).toBe(code);
  });
});

import {
  announceProblem,
  groupBySeries,
  newEventFrom,
  planStarts,
  seriesDates,
} from '@turnout/contract';
import {at, timeZone} from '../support/chicago';
import {anEvent, clockAt, verdict, verdictOf} from './support/scenes';

function plan({venue = {}, facts = {}, ...draft}) {
  return planStarts(
    anEvent({repeatWeeks: null, ...draft}),
    {
      venue: {allowsUserEvents: true, clubId: 'club', timeZone, ...venue},
      managesClub: true,
      upcomingCount: 0,
      bookings: [],
      ...facts,
    },
    clockAt('12:00:40'),
  );
}

const restricted = {allowsUserEvents: false};

test.each([
  [{category: 'training'}, 'ok'],
  [{category: 'home_game'}, 'category_for_clubs'],
  [{category: 'volunteer'}, 'category_for_clubs'],
  [{venue: restricted}, 'venue_restricted'],
  [{hostClubId: 'club', category: 'home_game', venue: restricted}, 'ok'],
  [{hostClubId: 'club', facts: {managesClub: false}}, 'not_club_manager'],
  [{hostClubId: 'club', venue: {clubId: null}}, 'not_club_venue'],
  [{hostClubId: 'club', inviteOnly: true}, 'club_event_private'],
  [{start: at('11:55')}, 'ok'],
  [{start: at('11:54')}, 'start_in_past'],
  [{start: at('13:00', '2027-08-30')}, 'ok'],
  [{start: at('13:01', '2027-08-30')}, 'start_too_far'],
  [{start: at('18:00', '2027-08-24'), repeatWeeks: 2}, 'start_too_far'],
  [{facts: {upcomingCount: 49}}, 'ok'],
  [{facts: {upcomingCount: 50}}, 'too_many_events'],
  [{facts: {upcomingCount: 49}, repeatWeeks: 2}, 'too_many_events'],
  [{facts: {upcomingCount: 50}, hostClubId: 'club'}, 'ok'],
])('a draft with %j → %s', (draft, expected) => {
  expect(verdictOf(() => plan(draft))).toBe(expected);
});

test.each([
  [null, true, {hostUserId: 'ana', registeredCount: 1}],
  [null, false, {hostUserId: 'ana', registeredCount: 0}],
  ['club', true, {hostUserId: null, registeredCount: 0}],
])('host club %s, host plays %s → %j', (hostClubId, hostPlays, stored) => {
  const draft = {hostClubId, hostPlays, start: at('18:00'), repeatWeeks: 2};
  expect(newEventFrom(draft, 'ana')).toEqual({hostClubId, ...stored});
});

test.each([
  [19, '18:59:59', 'ok'],
  [20, '12:00', 'too_many_announcements'],
  [0, '19:00', 'event_ended'],
])('announcing after %i others at %s → %s', (sent, time, expected) => {
  const problem = announceProblem(anEvent(), sent, clockAt(time));
  expect(verdict(problem)).toBe(expected);
});

describe('a weekly series', () => {
  test('Tuesdays 18:00 from 2027-03-09 → still 18:00 on 03-16', () => {
    expect(plan({start: '2027-03-09T18:00:00-06:00', repeatWeeks: 2})).toEqual([
      new Date('2027-03-09T18:00:00-06:00'),
      new Date('2027-03-16T18:00:00-05:00'),
    ]);
  });

  test('shows who has taken a later date, and skips it', () => {
    const taken = anEvent({start: at('18:30', '2027-03-08')});

    const dates = seriesDates(anEvent(), 3, [taken], timeZone);

    expect(dates.map(date => date.takenBy)).toEqual([null, taken, null]);
    expect(plan({repeatWeeks: 3, facts: {bookings: [taken]}})).toEqual([
      clockAt('18:00'),
      clockAt('18:00', '2027-03-15'),
    ]);
  });

  test('is refused if its first date is taken', () => {
    const draft = {repeatWeeks: 3, facts: {bookings: [anEvent()]}};
    expect(verdictOf(() => plan(draft))).toBe('overlap');
  });

  test('skips a date whose time the clocks skip', () => {
    expect(plan({start: at('02:30', '2027-03-07'), repeatWeeks: 3})).toEqual([
      clockAt('02:30', '2027-03-07'),
      clockAt('02:30', '2027-03-21'),
    ]);
  });
});

test('a series’ dates are grouped, and other events stay alone', () => {
  const [a, b, c, d] = ['weekly', null, 'weekly', null].map((seriesId, id) => ({
    id,
    seriesId,
  }));
  expect(groupBySeries([a, b, c, d])).toEqual([[a, c], [b], [d]]);
});

import {
  answerOf,
  dailyLimitProblem,
  declineProblem,
  invitationStates,
  inviteProblem,
  nudgeProblem,
  openLinkProblem,
  planInvitations,
  registrationStates,
  takeBackProblem,
} from '@turnout/contract';
import fc from 'fast-check';
import {anEvent, clockAt, standing, verdict} from './support/scenes';

const event = anEvent();
const noon = clockAt('12:00');

/** Plans to invite Ana to a date for each of her standings. */
function inviteAna(standings, facts = {}, userIds = ['ana']) {
  const rows = key =>
    standings.flatMap(({[key]: state}, eventId) =>
      state ? {eventId, userId: 'ana', state} : [],
    );
  return planInvitations(userIds, {
    senderId: 'sender',
    byOrganizer: false,
    dates: standings.map((_, id) => ({id})),
    reachableIds: ['ana', 'ben', 'sender'],
    registrations: rows('registration'),
    invitations: rows('invitation'),
    ...facts,
  });
}

test.each([
  [{}, false, '18:59:59', 'ok'],
  [{}, true, '19:00', 'event_ended'],
  [{status: 'cancelled'}, true, '12:00', 'event_cancelled'],
  [{inviteOnly: true}, false, '12:00', 'not_organizer'],
  [{inviteOnly: true}, true, '12:00', 'ok'],
])('inviting to %j, as host %s, at %s → %s', (own, hosts, time, expected) => {
  const problem = inviteProblem(anEvent(own), hosts, clockAt(time));
  expect(verdict(problem)).toBe(expected);
});

test.each([
  [[], {}, 'invited'],
  [['withdrawn'], {}, 'invited'],
  [['registered'], {}, 'already_registered'],
  [['checked_in', 'accepted'], {}, 'already_registered'],
  [[null, 'pending'], {}, 'already_invited'],
  [[null, 'declined'], {byOrganizer: true}, 'declined'],
  [['removed'], {}, 'unavailable'],
  [['removed'], {byOrganizer: true}, 'invited'],
  [['registered'], {reachableIds: []}, 'unavailable'],
])('inviting someone who stands %j with %j → %s', (states, facts, result) => {
  expect(inviteAna([standing(...states)], facts)).toMatchObject([{result}]);
});

test('each person gets one result, whatever the others’ are', () => {
  const userIds = ['ana', 'sender', 'ben', 'ben', 'nobody'];
  expect(inviteAna([standing('registered')], {}, userIds)).toEqual([
    {userId: 'ana', result: 'already_registered', dates: []},
    {userId: 'sender', result: 'self', dates: []},
    {userId: 'ben', result: 'invited', dates: [{id: 0}]},
    {userId: 'nobody', result: 'unavailable', dates: []},
  ]);
});

test('a series invitation covers just the dates with no seat, invitation or ban', () => {
  const standings = fc.record({
    registration: fc.constantFrom(null, ...registrationStates),
    invitation: fc.option(fc.constantFrom(...invitationStates), {freq: 2}),
  });
  const series = fc.array(standings, {minLength: 1, maxLength: 12});
  fc.assert(
    fc.property(series, fc.boolean(), (dates, byOrganizer) => {
      const free = [null, 'withdrawn', 'waiting', 'no_show'];
      const invitable = byOrganizer ? [...free, 'removed'] : free;
      const open = dates.flatMap(({registration, invitation}, id) =>
        !invitation && invitable.includes(registration) ? {id} : [],
      );

      const [plan] = inviteAna(dates, {byOrganizer});

      expect(plan.dates).toEqual(open);
      expect(plan.result === 'invited').toBe(open.length > 0);
    }),
  );
});

test.each([
  [[], false, '18:59:59', 'ok'],
  [[], false, '19:00', 'event_ended'],
  [[], true, '19:00', 'link_turned_off'],
  [['removed'], false, '12:00', 'removed_from_event'],
  [['removed', 'pending'], false, '12:00', 'ok'],
])(
  'a link opened standing %j, blocked %s, at %s → %s',
  (states, isBlocked, time, expected) => {
    const opener = {...standing(...states), isBlocked};
    expect(verdict(openLinkProblem(event, opener, clockAt(time)))).toBe(
      expected,
    );
  },
);

test('200 invitations a day', () => {
  expect(verdict(dailyLimitProblem(150, 50))).toBe('ok');
  expect(verdict(dailyLimitProblem(151, 50))).toBe('too_many_invitations');
});

test.each([
  [[null, 'pending'], 'no_answer', 'ok'],
  [['withdrawn', 'pending'], 'no_answer', 'ok'],
  [['waiting', 'pending'], 'waiting', 'ok'],
  [['registered', 'accepted'], 'going', 'already_registered'],
  [['completed', 'accepted'], 'going', 'already_registered'],
  [['withdrawn', 'accepted'], 'left', 'ok'],
  [[null, 'declined'], 'declined', 'ok'],
])('standing %j reads as %s; declining → %s', (states, answer, declining) => {
  const invitee = standing(...states);
  const whilePending = answer === 'no_answer' ? 'ok' : 'invitation_answered';

  expect(answerOf(invitee)).toBe(answer);
  expect(verdict(declineProblem(event, invitee, noon))).toBe(declining);
  expect(verdict(takeBackProblem(invitee))).toBe(whilePending);
  expect(verdict(nudgeProblem(event, invitee, false, noon))).toBe(whilePending);
});

test('a nudge is sent once, and nothing is nudged or declined after the end', () => {
  const [pending, end] = [standing(null, 'pending'), clockAt('19:00')];
  expect(
    [
      nudgeProblem(event, pending, true, noon),
      nudgeProblem(event, pending, false, end),
      declineProblem(event, pending, end),
    ].map(verdict),
  ).toEqual(['already_nudged', 'event_ended', 'event_ended']);
});

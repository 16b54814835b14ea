import {
  categories,
  fixProblem,
  isCheckInOpen,
  isFull,
  limits,
  noticeSchema,
  overlaps,
  venueTypes,
} from '@turnout/contract';
import fc from 'fast-check';
import {buildWorld} from '../../dev/demo/buildWorld';
import {startingPosition} from '../../dev/demo/chicago';
import {player} from '../../dev/demo/logins';
import {planOpenNow} from '../../dev/demo/openNow';
import {personId} from '../../dev/demo/people';
import {planTimetable} from '../../dev/demo/timetable/planTimetable';
import {venues} from '../../dev/demo/venues';
import {at, fixNear} from '../support/chicago';

const playerId = personId(player.name);
const valuesOf = (rows, column) => new Set(rows.map(row => row[column]));

describe.each([
  ['a Monday noon', at('12:00')],
  ['the night that the clocks go forward', at('03:05', '2027-03-14')],
  ['the last minute of a Saturday', at('23:59:30', '2027-07-10')],
  ['the middle of a regular game', at('18:20', '2027-11-09')],
])('demo Chicago on %s', (_, instant) => {
  const now = new Date(instant);
  const world = buildWorld(now);
  const hers = rows => rows.filter(({userId}) => userId === playerId);

  it('has every kind of venue, event and registration', () => {
    expect(valuesOf(world.venues, 'type')).toEqual(new Set(venueTypes));
    expect(valuesOf(world.events, 'category')).toEqual(new Set(categories));
    expect(valuesOf(world.events, 'status').size).toBe(3);
    expect(valuesOf(world.events, 'inviteOnly').size).toBe(2);
    expect(valuesOf(world.users, 'avatarId').size).toBe(limits.avatars);
    expect(valuesOf(world.registrations, 'state')).toEqual(
      new Set(['registered', 'waiting', 'completed', 'no_show']),
    );
  });

  it('books no venue twice', () => {
    const clashes = world.events.filter(event =>
      world.events.some(
        other =>
          other !== event &&
          other.venueId === event.venueId &&
          overlaps(event, other),
      ),
    );
    expect(clashes).toEqual([]);
  });

  it('holds events only where their hosts may', () => {
    const misplaced = world.events.filter(({venueId, hostClubId}) => {
      const venue = venues.find(({id}) => id === venueId);
      return hostClubId ? venue.clubId !== hostClubId : !venue.allowsUserEvents;
    });
    expect(misplaced).toEqual([]);
  });

  it('gives the player a past to look at and things to answer', () => {
    expect(world.users.find(({id}) => id === playerId).level).toBe(7);
    expect(hers(world.trophies).length).toBeGreaterThanOrEqual(2);
    expect(hers(world.earnedRewards).filter(row => !row.claimedAt)).toEqual([
      {userId: playerId, level: 7},
    ]);
    const pending = world.invitations.filter(
      row => row.toUserId === playerId && row.state === 'pending',
    );
    expect([pending.length, valuesOf(pending, 'batchId').size]).toEqual([4, 2]);
    expect(
      valuesOf(
        hers(world.notifications).map(row => row.notice),
        'type',
      ).size,
    ).toBe(8);
  });

  it('has notices that follow the contract, none from the future', () => {
    for (const {notice, createdAt} of world.notifications) {
      expect(noticeSchema.parse(notice)).toEqual(notice);
      expect(createdAt <= now).toBe(true);
    }
  });
});

it('builds the same world from the same instant', () => {
  const now = new Date(at('12:00'));
  expect(JSON.stringify(buildWorld(now))).toBe(JSON.stringify(buildWorld(now)));
});

it('always has one check-in for the player where she stands, and one to join', () => {
  const min = new Date(at('00:00', '2027-03-08'));
  const max = new Date(at('00:00', '2027-03-15'));
  const timetable = planTimetable(min);
  const inReach = venues
    .filter(venue => !fixProblem(fixNear(startingPosition), venue))
    .map(({name}) => name);

  fc.assert(
    fc.property(fc.date({min, max, noInvalidDate: true}), now => {
      const added = planOpenNow(timetable, now);
      const open = [...timetable, ...added].filter(
        plan => inReach.includes(plan.venue) && isCheckInOpen(plan, now),
      );
      expect(open.map(({crowd}) => crowd.includes(player.name)).sort()).toEqual(
        [false, true],
      );
      for (const plan of open) {
        expect(
          isFull({
            capacity: plan.capacity ?? null,
            registeredCount: plan.crowd.length,
          }),
        ).toBe(false);
      }
      for (const plan of added) {
        expect(plan.durationMin).toBeGreaterThanOrEqual(limits.durationMin.min);
        expect(
          timetable.filter(
            other => other.venue === plan.venue && overlaps(plan, other),
          ),
        ).toEqual([]);
      }
    }),
    {
      examples: ['17:44', '17:45', '19:29', '19:30'].map(time => [
        new Date(at(time, '2027-03-09')),
      ]),
    },
  );
});

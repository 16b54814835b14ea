import {
  limits,
  metresBetween,
  noticedEvent,
  wholeList,
  type Notice,
} from '@turnout/contract';
import type {Handlers, Reply, UserContext} from '../context';
import {eventsWithin, placed} from '../eventRows';
import {notify} from '../notify';

export function tellFollowers(
  context: UserContext,
  clubId: string,
  eventId: string,
  dates: number,
): void {
  const {db} = context;
  const notice: Notice = {
    type: 'club_event',
    event: noticedEvent(placed(context, db.events.get({id: eventId}))),
    clubName: db.clubs.get({id: clubId}).name,
    dates,
  };
  for (const {userId} of db.follows.all({clubId})) {
    if (userId !== context.userId) {
      notify(context, {userId, actorId: null, targetId: eventId, notice});
    }
  }
}

function readClub(context: UserContext, clubId: string): Reply<'getClub'> {
  const {db, userId, now} = context;
  return {
    ...db.clubs.get({id: clubId}),
    followerCount: db.follows.all({clubId}).length,
    following: db.follows.has({clubId, userId}),
    managing: db.clubManagers.has({clubId, userId}),
    venues: db.venues
      .all({clubId, archived: false})
      .sort((a, b) => a.name.localeCompare(b.name)),
    events: eventsWithin(db.events.all({hostClubId: clubId}), {from: now})
      .slice(0, limits.pageSize.max)
      .map(event => placed(context, event)),
  };
}

export const clubHandlers = {
  listClubs: (context, {query: here}) =>
    wholeList(
      context.db.clubs
        .all()
        .sort((a, b) => metresBetween(here, a) - metresBetween(here, b))
        .map(({id}) => readClub(context, id))
        .filter(
          (club, rank) =>
            rank < limits.nearbyClubs || club.following || club.managing,
        )
        .map(club => ({...club, nextEvent: club.events[0] ?? null})),
    ),

  getClub: (context, {params}) => readClub(context, params.id),

  followClub({db, userId}, {params}) {
    const follow = {clubId: db.clubs.get(params).id, userId};
    if (!db.follows.has(follow)) {
      db.follows.insert(follow);
    }
  },

  unfollowClub: ({db, userId}, {params}) =>
    db.follows.remove({clubId: params.id, userId}),
} satisfies Partial<Handlers>;

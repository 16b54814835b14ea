import {
  canSee,
  endOf,
  holdsSeat,
  refuse,
  type Range,
  type SeriesScope,
  type Standing,
} from '@turnout/contract';
import type {Context, UserContext} from './context';
import {byStart} from './ordering';
import type {Row} from './store';

export type EventRow = Row<'events'>;

export type Placed<Event> = Event & {
  venue: Row<'venues'>;
  venueName: string;
  timeZone: string;
};

/** A copy with what lists and notices need of the venue. */
export function placed<Event extends EventRow>(
  {db}: Context,
  event: Event,
): Placed<Event> {
  const venue = db.venues.get({id: event.venueId});
  return {...event, venue, venueName: venue.name, timeZone: venue.timeZone};
}

export function areBlocked(
  {db}: Context,
  one: string,
  other: string | null,
): boolean {
  return (
    other !== null &&
    (db.blocks.has({userId: one, blockedUserId: other}) ||
      db.blocks.has({userId: other, blockedUserId: one}))
  );
}

export function standingAt(
  {db}: Context,
  eventId: string,
  userId: string,
): Standing {
  return {
    registration: db.registrations.find({eventId, userId})?.state ?? null,
    invitation: db.invitations.find({eventId, toUserId: userId})?.state ?? null,
  };
}

export function isVisible(context: UserContext, event: EventRow): boolean {
  const {userId} = context;
  return canSee(event, {
    ...standingAt(context, event.id, userId),
    isHost: event.hostUserId === userId,
    blockedWithHost: areBlocked(context, userId, event.hostUserId),
  });
}

export function isOrganizer(
  {db, userId}: UserContext,
  event: EventRow,
): boolean {
  return event.hostClubId
    ? db.clubManagers.has({clubId: event.hostClubId, userId})
    : event.hostUserId === userId;
}

export function visibleEvent(context: UserContext, id: string): EventRow {
  const event = context.db.events.get({id});
  return isVisible(context, event) ? event : refuse('not_found');
}

export function organizedEvent(context: UserContext, id: string): EventRow {
  const event = visibleEvent(context, id);
  return isOrganizer(context, event) ? event : refuse('not_organizer');
}

/** The later dates of the event's series that a scope takes in. */
export function followingDates(
  {db}: Context,
  {seriesId, start}: EventRow,
  scope: SeriesScope,
): EventRow[] {
  const series =
    seriesId && scope === 'following'
      ? db.events.all({seriesId, status: 'scheduled'})
      : [];
  return byStart(series.filter(date => date.start > start));
}

/** Those that touch the range and are not cancelled, by start. */
export function eventsWithin(
  events: EventRow[],
  {from, to}: Pick<Range, 'from'> & Partial<Range>,
): EventRow[] {
  return byStart(events)
    .filter(event => event.status !== 'cancelled')
    .filter(event => endOf(event) > from && (!to || event.start < to));
}

export type Guest = Row<'users'> & Pick<Row<'registrations'>, 'state'>;

/** In order of joining, which `seq` holds. */
export function guestsOf(
  {db}: Context,
  eventId: string,
  list: 'going' | 'waiting',
): Guest[] {
  return db.registrations
    .all({eventId})
    .filter(({state}) => (list === 'going' ? holdsSeat(state) : state === list))
    .map(({userId, state, seq}) => ({
      ...db.users.get({id: userId}),
      state,
      seq,
    }));
}

export function othersCompleted({db}: Context, event: EventRow): number {
  return db.registrations
    .all({eventId: event.id, state: 'completed'})
    .filter(({userId}) => userId !== event.hostUserId).length;
}

export function clubNameOf({db}: Context, id: string | null): string | null {
  return id && db.clubs.get({id}).name;
}

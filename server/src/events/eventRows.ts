import {refuse, type SeriesScope, type Standing} from '@turnout/contract';
import type {Selectable, SelectQueryBuilder} from 'kysely';
import type {Context, UserContext} from '../context';
import type {Db} from '../db/connection';
import type {Tables} from '../db/tables';
import {organizedBy, visibleTo} from './visibility';

/** An event with what its rules and notices need of its venue. */
export interface EventRow extends Selectable<Tables['events']> {
  venueName: string;
  timeZone: string;
  lat: number;
  lng: number;
}

/** An event as one user stands with it. */
export interface ViewedEvent extends EventRow {
  standing: Standing;
  isOrganizer: boolean;
  checkInAt: Date | null;
}

export type EventQuery = SelectQueryBuilder<
  Tables,
  'events' | 'venues',
  EventRow
>;

export function selectEvents(db: Db): EventQuery {
  return db
    .selectFrom('events')
    .innerJoin('venues', 'venues.id', 'events.venueId')
    .selectAll('events')
    .select([
      'venues.name as venueName',
      'timeZone',
      'venues.lat',
      'venues.lng',
    ]);
}

/** Locks by id, as every transaction must, and returns them by start. */
export async function lockEvents(query: EventQuery): Promise<EventRow[]> {
  const events = await query
    .orderBy('events.id')
    .forNoKeyUpdate('events')
    .execute();
  return events.sort((a, b) => a.start.getTime() - b.start.getTime());
}

/** To someone who may not see an event, it does not exist. */
export async function viewEvent(
  {db, userId}: UserContext,
  id: string,
): Promise<ViewedEvent> {
  const row = await selectEvents(db)
    .leftJoin('registrations', join =>
      join
        .onRef('registrations.eventId', '=', 'events.id')
        .on('registrations.userId', '=', userId),
    )
    .leftJoin('invitations', join =>
      join
        .onRef('invitations.eventId', '=', 'events.id')
        .on('invitations.toUserId', '=', userId),
    )
    .select([
      'registrations.state as registration',
      'registrations.checkInAt',
      'invitations.state as invitation',
      organizedBy(userId).as('isOrganizer'),
    ])
    .where('events.id', '=', id)
    .where(visibleTo(userId))
    .executeTakeFirst();
  const {registration, invitation, ...event} = row ?? refuse('not_found');
  return {...event, standing: {registration, invitation}};
}

/**
 * Locks, then reads. One statement that did both would see the other tables as
 * they were before it waited for the lock.
 */
export async function lockEvent(
  context: UserContext,
  id: string,
): Promise<ViewedEvent> {
  await context.db
    .selectFrom('events')
    .select('id')
    .where('id', '=', id)
    .forNoKeyUpdate()
    .execute();
  return viewEvent(context, id);
}

export interface SeriesPart {
  event: ViewedEvent;
  following: EventRow[];
}

function selectSeriesFrom({db}: Context, first: EventRow): EventQuery {
  return selectEvents(db).where(eb =>
    eb('events.id', '=', first.id).or(
      eb('seriesId', '=', first.seriesId)
        .and('start', '>', first.start)
        .and('status', '=', 'scheduled'),
    ),
  );
}

/** Locks an event and, for that scope, the later dates of its series. */
export async function lockSeriesPart(
  context: UserContext,
  id: string,
  scope: SeriesScope,
): Promise<SeriesPart> {
  if (scope === 'this') {
    return {event: await lockEvent(context, id), following: []};
  }
  const first = await viewEvent(context, id);
  const dates = await lockEvents(selectSeriesFrom(context, first));
  return {
    event: await viewEvent(context, id),
    following: dates.filter(date => date.id !== id),
  };
}

export function requireOrganizer(event: ViewedEvent): void {
  if (!event.isOrganizer) {
    refuse('not_organizer');
  }
}

import {refuse, type SeriesScope, type Standing} from '@turnout/contract';
import {sql, type Selectable, type SelectQueryBuilder} from 'kysely';
import type {Context, UserContext} from '../context';
import type {Db} from '../db/connection';
import {prepared} from '../db/prepared';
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

const viewer = sql<string>`$2::uuid`;
const readViewed = prepared('view event', db =>
  selectEvents(db)
    .leftJoin('registrations', join =>
      join
        .onRef('registrations.eventId', '=', 'events.id')
        .on('registrations.userId', '=', viewer),
    )
    .leftJoin('invitations', join =>
      join
        .onRef('invitations.eventId', '=', 'events.id')
        .on('invitations.toUserId', '=', viewer),
    )
    .select([
      'registrations.state as registration',
      'registrations.checkInAt',
      'invitations.state as invitation',
      organizedBy(viewer).as('isOrganizer'),
    ])
    .where('events.id', '=', sql<string>`$1`)
    .where(visibleTo(viewer)),
);

/** To someone who may not see an event, it does not exist. */
export async function viewEvent(
  {db, userId}: UserContext,
  id: string,
): Promise<ViewedEvent> {
  const [row] = await readViewed(db, [id, userId]);
  const {registration, invitation, ...event} = row ?? refuse('not_found');
  return {...event, standing: {registration, invitation}};
}

const lockById = prepared(
  'lock event',
  () => sql`select from events where id = $1 for no key update`,
);

/**
 * Locks, then reads. One statement that did both would see the other tables as
 * they were before it waited for the lock.
 */
export async function lockEvent(
  context: UserContext,
  id: string,
): Promise<ViewedEvent> {
  await lockById(context.db, [id]);
  return viewEvent(context, id);
}

interface SeriesPart {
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

import {findClash, holdsSeat} from '@turnout/contract';
import {sql} from 'kysely';
import type {Db} from '../../../server/src/db/connection';
import type {World} from '../../demo/World';
import {insertRows} from './insertRows';

/** Those that are not stored yet, and whose venue is in use and free. */
async function missingEvents(db: Db, world: World): Promise<World['events']> {
  const stored = await db
    .selectFrom('events')
    .select(['id', 'venueId', 'start', 'durationMin', 'status'])
    .execute();
  const archived = await db
    .selectFrom('venues')
    .select('id')
    .where('archived', '=', true)
    .execute();

  return world.events.filter(event => {
    const atVenue = stored.filter(({venueId}) => venueId === event.venueId);
    const bookings = atVenue.filter(({status}) => status !== 'cancelled');
    return (
      !archived.some(({id}) => id === event.venueId) &&
      !atVenue.some(({id}) => id === event.id) &&
      !findClash(event, bookings)
    );
  });
}

/** Adds events as they stood before anyone checked in, even those now over. */
async function addEvents(db: Db, world: World): Promise<void> {
  // Someone is missing if they were deleted and their address has a new owner.
  const users = await db.selectFrom('users').select('id').execute();
  const userIds = new Set(users.map(({id}) => id));
  const exist = (...ids: (string | null | undefined)[]): boolean =>
    ids.every(id => !id || userIds.has(id));

  const events = (await missingEvents(db, world)).filter(event =>
    exist(event.hostUserId),
  );
  const added = new Set(events.map(({id}) => id));
  const registrations = world.registrations
    .filter(row => added.has(row.eventId) && exist(row.userId))
    .map(({id, eventId, userId, state}) => ({
      id,
      eventId,
      userId,
      state: state === 'waiting' ? state : ('registered' as const),
    }));

  await insertRows(
    db,
    'events',
    events.map(event => ({
      ...event,
      status: event.status === 'finished' ? 'scheduled' : event.status,
      registeredCount: registrations.filter(
        row => row.eventId === event.id && holdsSeat(row.state),
      ).length,
    })),
  );
  await insertRows(db, 'registrations', registrations);
  await insertRows(
    db,
    'invitations',
    world.invitations.filter(
      row => added.has(row.eventId) && exist(row.fromUserId, row.toUserId),
    ),
  );
  await insertRows(
    db,
    'announcements',
    world.announcements.filter(
      row => added.has(row.eventId) && exist(row.authorId),
    ),
  );
  await insertRows(
    db,
    'notifications',
    world.notifications.filter(
      row => added.has(row.targetId) && exist(row.userId, row.actorId),
    ),
  );
}

/** Checks people in at the events that ended while no server was running. */
async function checkInMeanwhile(db: Db, world: World): Promise<void> {
  const starts = new Map(world.events.map(({id, start}) => [id, start]));
  const checkIns = world.registrations
    .filter(({checkInAt}) => checkInAt)
    .map(row => ({...row, start: starts.get(row.eventId)}));

  await sql`
    update registrations set state = 'checked_in', check_in_at = given."checkInAt"
    from json_to_recordset(${JSON.stringify(checkIns)})
      as given (id uuid, start timestamptz, "checkInAt" timestamptz), events
    where registrations.id = given.id and registrations.state = 'registered'
      and events.id = registrations.event_id
      and events.status = 'scheduled' and events.start = given.start
      and not exists (
        select from registrations other join events elsewhere on elsewhere.id = other.event_id
        where other.user_id = registrations.user_id and other.check_in_at is not null
          and (elsewhere.start, elsewhere.ends_at) overlaps (events.start, events.ends_at))
  `.execute(db);
}

/**
 * Brings a seeded database up to the world's date, around whatever has been
 * done in it. It pays no points: the server does, as it ends the events.
 */
export async function topUp(db: Db, world: World): Promise<void> {
  await addEvents(db, world);
  await checkInMeanwhile(db, world);
}

import {randomUUID} from 'node:crypto';
import {
  newEventFrom,
  planStarts,
  type EventDraft,
  type HostingFacts,
  type ParsedInput,
} from '@turnout/contract';
import type {UserContext} from '../context';
import {rowCount} from '../db/expressions';
import {lockVenue, readBookings} from './bookings';

async function gatherFacts(
  context: UserContext,
  {venueId, hostClubId}: EventDraft,
): Promise<HostingFacts> {
  const {db, userId, now} = context;
  const venue = await lockVenue(context, venueId);
  const manager = await db
    .selectFrom('clubManagers')
    .select('userId')
    .where('clubId', '=', hostClubId)
    .where('userId', '=', userId)
    .executeTakeFirst();
  const {upcomingCount} = await db
    .selectFrom('events')
    .select(rowCount.as('upcomingCount'))
    .where('hostUserId', '=', userId)
    .where('start', '>', now)
    .where('status', '=', 'scheduled')
    .executeTakeFirstOrThrow();
  const bookings = await readBookings(context, venueId);
  return {venue, managesClub: manager !== undefined, upcomingCount, bookings};
}

/** Returns the id of the first date. */
export async function createEvent(
  context: UserContext,
  {body: draft}: ParsedInput<'createEvent'>,
): Promise<string> {
  const {db, jobs, userId, now} = context;
  const starts = planStarts(draft, await gatherFacts(context, draft), now);

  const fields = newEventFrom(draft, userId);
  const firstId = randomUUID();
  const dates = starts.map((start, index) => ({
    ...fields,
    id: index === 0 ? firstId : randomUUID(),
    start,
    seriesId: starts.length > 1 ? firstId : null,
  }));
  await db.insertInto('events').values(dates).execute();

  if (fields.registeredCount > 0) {
    await db
      .insertInto('registrations')
      .values(
        dates.map(({id}) => ({
          eventId: id,
          userId,
          state: 'registered' as const,
        })),
      )
      .execute();
  }
  if (draft.hostClubId) {
    await jobs.add(context, 'clubNews', [
      {eventId: firstId, authorId: userId, dates: dates.length},
    ]);
  }
  return firstId;
}

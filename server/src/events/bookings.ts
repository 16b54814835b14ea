import {bookedTitle, limits, refuse, type Booking} from '@turnout/contract';
import {subMinutes} from 'date-fns/subMinutes';
import {sql, type Selectable} from 'kysely';
import type {Context, UserContext} from '../context';
import type {Tables} from '../db/tables';
import {visibleTo} from './visibility';

/**
 * Bookings at a venue take turns. The exclusion constraint alone would keep
 * them apart, but racing inserts can wait on each other there.
 */
export async function lockVenue(
  {db}: Context,
  id: string,
): Promise<Selectable<Tables['venues']>> {
  const venue = await db
    .selectFrom('venues')
    .selectAll()
    .where('id', '=', id)
    .where('archived', '=', false)
    .forNoKeyUpdate()
    .executeTakeFirst();
  return venue ?? refuse('not_found');
}

/** All that a new or moved event could clash with, named as the user may know it. */
export function readBookings(
  {db, userId, now}: UserContext,
  venueId: string,
): Promise<(Booking & {id: string})[]> {
  const title = sql<string>`case when ${visibleTo(userId)} then title else ${bookedTitle} end`;
  const reachMin = limits.durationMin.max + limits.startGraceMin + 1;
  return db
    .selectFrom('events')
    .select(['id', 'start', 'durationMin', title.as('title')])
    .where('venueId', '=', venueId)
    .where('start', '>', subMinutes(now, reachMin))
    .where('status', '<>', 'cancelled')
    .orderBy('start')
    .execute();
}

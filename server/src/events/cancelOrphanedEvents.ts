import type {Context} from '../context';
import {sweepEvents, type SweepContext} from '../work/sweepEvents';
import {cancelDates} from './cancelEvent';
import {
  lockEvents,
  selectEvents,
  type EventQuery,
  type EventRow,
} from './eventRows';

/**
 * A series is taken up by its date with the lowest id. So one server handles
 * all of it, and locks the rest in the usual order.
 */
function oncePerSeries(events: EventQuery, now: Date): EventQuery {
  return events.where(({not, exists, selectFrom}) =>
    not(
      exists(
        selectFrom('events as other')
          .select('other.id')
          .whereRef('other.seriesId', '=', 'events.seriesId')
          .whereRef('other.id', '<', 'events.id')
          .where('other.status', '=', 'scheduled')
          .where('other.start', '>', now),
      ),
    ),
  );
}

async function cancelSeries(context: Context, event: EventRow): Promise<void> {
  const dates = await lockEvents(
    selectEvents(context.db)
      .where(eb =>
        eb('events.id', '=', event.id).or('seriesId', '=', event.seriesId),
      )
      .where('status', '=', 'scheduled')
      .where('start', '>', context.now),
  );
  await cancelDates(context, dates, {reason: '', actorId: null});
}

/** Follows up an operator who archived a venue or suspended a host. */
export function cancelOrphanedEvents(context: SweepContext): Promise<void> {
  const upcoming = context.db
    .selectFrom('events')
    .select('events.id')
    .where('start', '>', context.now);
  const atArchivedVenues = upcoming
    .innerJoin('venues', 'venues.id', 'venueId')
    .where('archived', '=', true);
  const bySuspendedHosts = upcoming
    .innerJoin('users', 'users.id', 'hostUserId')
    .where('suspended', '=', true);

  return sweepEvents(
    context,
    events =>
      oncePerSeries(events, context.now).where(
        'events.id',
        'in',
        atArchivedVenues.unionAll(bySuspendedHosts),
      ),
    cancelSeries,
  );
}

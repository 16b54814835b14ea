import {sweepEvents, type SweepContext} from '../work/sweepEvents';
import {cancelDates} from './cancelEvent';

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
      events.where(
        'events.id',
        'in',
        atArchivedVenues.unionAll(bySuspendedHosts),
      ),
    (transaction, event) =>
      cancelDates(transaction, [event], {reason: '', actorId: null}),
  );
}

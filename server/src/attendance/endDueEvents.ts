import type {NotNull} from 'kysely';
import type {Context} from '../context';
import type {EventRow} from '../events/eventRows';
import {sweepEvents, type SweepContext} from '../work/sweepEvents';
import {settleCheckIns} from './checkOut';

async function endEvent(context: Context, event: EventRow): Promise<void> {
  const {db} = context;
  const stillThere = await db
    .selectFrom('registrations')
    .select(['userId', 'checkInAt'])
    .where('eventId', '=', event.id)
    .where('state', '=', 'checked_in')
    .$narrowType<{checkInAt: NotNull}>()
    .execute();
  await settleCheckIns(context, event, stillThere);

  const registrations = db
    .updateTable('registrations')
    .where('eventId', '=', event.id);
  await registrations
    .set({state: 'withdrawn'})
    .where('state', '=', 'waiting')
    .execute();
  const noShows = await registrations
    .set({state: 'no_show'})
    .where('state', '=', 'registered')
    .executeTakeFirst();

  const registeredCount =
    event.registeredCount - Number(noShows.numUpdatedRows);
  await db
    .updateTable('events')
    .set({status: 'finished', registeredCount})
    .where('id', '=', event.id)
    .execute();
}

export function endDueEvents(context: SweepContext): Promise<void> {
  return sweepEvents(
    context,
    events => events.where('endsAt', '<=', context.now).orderBy('endsAt'),
    endEvent,
  );
}

import {limits, noticedEvent} from '@turnout/contract';
import {addMinutes} from 'date-fns/addMinutes';
import type {Context} from '../context';
import type {EventRow} from '../events/eventRows';
import {sweepEvents, type SweepContext} from '../work/sweepEvents';
import {notify} from './notify';

async function remind(context: Context, event: EventRow): Promise<void> {
  const {db} = context;
  await db
    .updateTable('events')
    .set({reminded: true})
    .where('id', '=', event.id)
    .execute();
  const registrants = await db
    .selectFrom('registrations')
    .select('userId')
    .where('eventId', '=', event.id)
    .where('state', '=', 'registered')
    .execute();

  const notice = {type: 'reminder' as const, event: noticedEvent(event)};
  await notify(
    context,
    registrants.map(({userId}) => userId),
    {actorId: null, targetId: event.id, notice},
  );
}

/** Reminds registrants once, as check-in opens. */
export function sendReminders(context: SweepContext): Promise<void> {
  const {now} = context;
  return sweepEvents(
    context,
    events =>
      events
        .where('reminded', '=', false)
        .where('start', '<=', addMinutes(now, limits.checkInLeadMin))
        .where('endsAt', '>', now)
        .orderBy('start'),
    remind,
  );
}

import {noticedEvent, type Notice} from '@turnout/contract';
import {sql} from 'kysely';
import type {Context} from '../context';
import {selectEvents} from '../events/eventRows';
import {storeBatch} from '../notifications/notify';
import type {Jobs} from '../work/JobQueue';

/** Safe to run twice: the event's id is the batch, which a user gets once. */
export async function tellFollowers(
  context: Context,
  {eventId, authorId, dates}: Jobs['clubNews'],
): Promise<void> {
  const event = await selectEvents(context.db)
    .innerJoin('clubs', 'clubs.id', 'events.hostClubId')
    .select('clubs.name as clubName')
    .where('events.id', '=', eventId)
    .where('status', '<>', 'cancelled')
    .executeTakeFirst();
  if (!event) {
    return;
  }

  const notice: Notice = {
    type: 'club_event',
    event: noticedEvent(event),
    clubName: event.clubName,
    dates,
  };
  await storeBatch(
    context,
    eventId,
    sql`
      insert into notifications (user_id, batch_id, target_id, notice, created_at)
      select users.id, ${eventId}, ${eventId}, ${notice}, ${context.now}
      from follows join users on users.id = user_id
      where club_id = ${event.hostClubId} and user_id <> ${authorId}`,
  );
}

import {noticedEvent, type Notice} from '@turnout/contract';
import {sql} from 'kysely';
import type {Context} from '../context';
import {selectEvents} from '../events/eventRows';
import type {Jobs} from '../work/JobQueue';

/** Safe to run twice: the event's id is the batch, which a user gets once. */
export async function tellFollowers(
  {db, now, push}: Context,
  {eventId, authorId, dates}: Jobs['clubNews'],
): Promise<void> {
  const event = await selectEvents(db)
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
  await sql`
    insert into notifications (user_id, batch_id, target_id, notice, created_at)
    select users.id, ${eventId}, ${eventId}, ${notice}, ${now}
    from follows join users on users.id = user_id
    where club_id = ${event.hostClubId} and user_id <> ${authorId}
    for key share of users
    on conflict do nothing`.execute(db);
  push(eventId);
}

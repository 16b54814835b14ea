import {sql, type Expression, type RawBuilder} from 'kysely';
import type {Context} from '../context';
import {notifyOfDates, type News} from '../notifications/notify';
import type {EventRow} from './eventRows';
import {seatStateList} from './visibility';

/** The people an event concerns: going, waiting, or invited with no answer. */
function audienceOf(
  event: string | Expression<unknown>,
): RawBuilder<{userId: string}> {
  return sql`
    select user_id from registrations
    where event_id = ${event} and (state in ${seatStateList} or state = 'waiting')
    union select to_user_id from invitations
    where event_id = ${event} and state = 'pending'`;
}

/** Unlike IN, this looks up the one user rather than list the whole audience. */
export function concerns(
  event: Expression<unknown>,
  user: Expression<unknown>,
): RawBuilder<boolean> {
  return sql`exists (select from (${audienceOf(event)}) audience where user_id = ${user})`;
}

/** Tells everyone whom these dates concern, bar the actor. */
export async function tellAudience<Event extends EventRow>(
  context: Context,
  events: Event[],
  news: News<Event>,
): Promise<void> {
  const datesByUser = new Map<string, Event[]>();
  for (const event of events) {
    const {rows} = await audienceOf(event.id).execute(context.db);
    for (const {userId} of rows.filter(row => row.userId !== news.actorId)) {
      datesByUser.set(userId, [...(datesByUser.get(userId) ?? []), event]);
    }
  }
  const people = [...datesByUser].map(([userId, dates]) => ({userId, dates}));
  await notifyOfDates(context, people, news);
}

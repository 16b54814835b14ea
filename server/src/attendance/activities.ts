import type {ParsedInput} from '@turnout/contract';
import {sql} from 'kysely';
import type {UserContext} from '../context';
import {listedEventJson} from '../db/json';
import {eventStartSeconds, paginate} from '../db/paginate';
import {organizedBy, visibleTo} from '../events/visibility';
import type {Reply} from '../http/Route';
import {earningsJson, registrationJson} from './json';

export function listActivities(
  {db, userId, now}: UserContext,
  {query}: ParsedInput<'listActivities'>,
): Promise<Reply<'listActivities'>> {
  const own = db
    .selectFrom('registrations')
    .select('eventId')
    .where('userId', '=', userId);
  const joined = own.where('state', 'not in', ['withdrawn', 'removed']);
  const completed = own.where('state', '=', 'completed');
  const hosted = db
    .selectFrom('events')
    .select('id as eventId')
    .where('hostUserId', '=', userId);

  const activities = db
    .selectFrom('events')
    .select([
      listedEventJson.as('event'),
      registrationJson(userId).as('registration'),
      organizedBy(userId).as('hosting'),
      sql<boolean>`(select allows_user_events from venues where id = venue_id)`.as(
        'allowsUserEvents',
      ),
      earningsJson(userId).as('points'),
    ])
    .where('events.id', 'in', joined.union(hosted))
    .where(visibleTo(userId));
  const isPast = sql<boolean>`(ends_at <= ${now} or events.id in ${completed})`;
  const order = {by: eventStartSeconds, tie: 'events.id'};

  // A cancelled event stays in sight until its time has passed, then goes.
  return query.when === 'past'
    ? paginate(
        activities.where(isPast).where('status', '<>', 'cancelled'),
        {...order, direction: 'desc'},
        query,
      )
    : paginate(
        activities.where(eb => eb.not(isPast)),
        {...order, direction: 'asc'},
        query,
      );
}

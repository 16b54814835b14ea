import {
  refuse,
  refuseIf,
  removeProblem,
  seatStates,
  type Attendee,
  type ParsedInput,
} from '@turnout/contract';
import {sql} from 'kysely';
import type {UserContext} from '../context';
import {personColumns} from '../db/json';
import {paginate} from '../db/paginate';
import {lockEvent, requireOrganizer, viewEvent} from '../events/eventRows';
import type {Reply} from '../http/Route';
import {notifyOfEvent} from '../notifications/notify';
import {leaveEvent, registrationOf} from './seats';

export async function listAttendees(
  context: UserContext,
  {params, query}: ParsedInput<'listAttendees'>,
): Promise<Reply<'listAttendees'>> {
  const event = await viewEvent(context, params.id);
  if (query.list === 'waiting') {
    requireOrganizer(event);
  }
  const state = sql<
    Attendee['state']
  >`case when ${event.isOrganizer} then state end`;
  const attendees = context.db
    .selectFrom('registrations')
    .innerJoin('users', 'users.id', 'userId')
    .select(personColumns)
    .select(state.as('state'))
    .where('eventId', '=', event.id)
    .where('state', 'in', query.list === 'waiting' ? ['waiting'] : seatStates);
  return paginate(
    attendees,
    {by: sql`seq`, tie: 'eventId', direction: 'asc'},
    query,
  );
}

export async function removeAttendee(
  context: UserContext,
  {params: {id, userId}}: ParsedInput<'removeAttendee'>,
): Promise<void> {
  const {db, userId: actorId, now} = context;
  const event = await lockEvent(context, id);
  requireOrganizer(event);
  if (userId === actorId) {
    refuse('not_yourself');
  }
  const from = await registrationOf(context, id, userId);
  refuseIf(removeProblem(event, from, now));

  await db
    .deleteFrom('invitations')
    .where(eb => eb.and({eventId: id, toUserId: userId}))
    .execute();
  await leaveEvent(context, event, userId, {from, to: 'removed'});
  await notifyOfEvent(context, 'removed', event, {userId, actorId});
}

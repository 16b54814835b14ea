import {
  declineProblem,
  refuse,
  refuseIf,
  type Invitation,
  type ParsedInput,
} from '@turnout/contract';
import {sql} from 'kysely';
import {waitingPlaceOf} from '../attendance/json';
import {takeSeat} from '../attendance/register';
import {stopWaiting} from '../attendance/waitingList';
import type {UserContext} from '../context';
import {listedEventJson, personJson} from '../db/json';
import {eventStartSeconds, paginate} from '../db/paginate';
import type {Reply} from '../http/Route';
import {markInvitationRead} from '../notifications/inbox';
import {
  invitationColumns,
  lockInvitation,
  type LockedInvitation,
} from './invitationRows';

export function listMyInvitations(
  {db, userId, now}: UserContext,
  {query}: ParsedInput<'listMyInvitations'>,
): Promise<Reply<'listMyInvitations'>> {
  const invitations = db
    .selectFrom('invitations')
    .innerJoin('events', 'events.id', 'eventId')
    .select([
      ...invitationColumns,
      'batchId',
      personJson(sql`from_user_id`).as('from'),
      listedEventJson.as('event'),
      waitingPlaceOf(userId).as('waitingPlace'),
    ])
    .where('toUserId', '=', userId)
    .where('state', '=', query.state)
    .where('status', '=', 'scheduled')
    .where('endsAt', '>', now);
  return paginate(
    invitations,
    {by: eventStartSeconds, tie: 'events.id', direction: 'asc'},
    query,
  );
}

async function lockIncoming(
  context: UserContext,
  id: string,
): Promise<LockedInvitation> {
  const locked = await lockInvitation(context, id);
  return locked.invitation.toUserId === context.userId
    ? locked
    : refuse('not_found');
}

export async function acceptInvitation(
  context: UserContext,
  {params}: ParsedInput<'acceptInvitation'>,
): Promise<Invitation> {
  const {invitation, event} = await lockIncoming(context, params.id);
  await takeSeat(context, event);
  return {...invitation, state: 'accepted'};
}

export async function declineInvitation(
  context: UserContext,
  {params}: ParsedInput<'declineInvitation'>,
): Promise<Invitation> {
  const {invitation, event} = await lockIncoming(context, params.id);
  refuseIf(declineProblem(event, event.standing, context.now));
  await stopWaiting(context, event);
  await markInvitationRead(context, event.id, context.userId);
  await context.db
    .updateTable('invitations')
    .set({state: 'declined'})
    .where('id', '=', invitation.id)
    .execute();
  return {...invitation, state: 'declined'};
}

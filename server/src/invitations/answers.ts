import {
  answerOf,
  nudgeProblem,
  refuse,
  refuseIf,
  takeBackProblem,
  type ParsedInput,
  type Standing,
} from '@turnout/contract';
import {sql} from 'kysely';
import {registrationOf} from '../attendance/seats';
import type {UserContext} from '../context';
import {personJson} from '../db/json';
import {paginate} from '../db/paginate';
import {viewEvent} from '../events/eventRows';
import type {Reply} from '../http/Route';
import {notifyOfEvent} from '../notifications/notify';
import {
  invitationColumns,
  lockInvitation,
  type LockedInvitation,
} from './invitationRows';

export async function listAnswers(
  context: UserContext,
  {params, query}: ParsedInput<'listAnswers'>,
): Promise<Reply<'listAnswers'>> {
  const event = await viewEvent(context, params.id);
  const sent = context.db
    .selectFrom('invitations')
    .leftJoin('registrations', join =>
      join
        .onRef('registrations.eventId', '=', 'invitations.eventId')
        .onRef('registrations.userId', '=', 'toUserId'),
    )
    .select([
      ...invitationColumns,
      'nudged',
      'registrations.state as registration',
      personJson(sql`from_user_id`).as('from'),
      personJson(sql`to_user_id`).as('to'),
    ])
    .where('invitations.eventId', '=', event.id)
    .$if(!event.isOrganizer, all =>
      all.where('fromUserId', '=', context.userId),
    );

  const {items, nextCursor} = await paginate(
    sent,
    {by: sql`invitations.seq`, tie: 'toUserId', direction: 'asc'},
    query,
  );
  return {
    items: items.map(({registration, ...item}) => ({
      ...item,
      answer: answerOf({registration, invitation: item.state}),
    })),
    nextCursor,
  };
}

/** An invitation that the user sent or, as organizer, oversees. */
async function lockSent(
  context: UserContext,
  id: string,
): Promise<LockedInvitation & {invitee: Standing}> {
  const locked = await lockInvitation(context, id);
  const {eventId, fromUserId, toUserId, state} = locked.invitation;
  if (fromUserId !== context.userId && !locked.event.isOrganizer) {
    refuse('not_found');
  }
  const registration = await registrationOf(context, eventId, toUserId);
  return {...locked, invitee: {registration, invitation: state}};
}

export async function nudgeInvitation(
  context: UserContext,
  {params: {id}}: ParsedInput<'nudgeInvitation'>,
): Promise<void> {
  const {invitation, event, invitee, nudged} = await lockSent(context, id);
  refuseIf(nudgeProblem(event, invitee, nudged, context.now));
  await context.db
    .updateTable('invitations')
    .set({nudged: true})
    .where('id', '=', id)
    .execute();
  await notifyOfEvent(context, 'invite_nudge', event, {
    userId: invitation.toUserId,
    actorId: invitation.fromUserId,
  });
}

export async function takeBackInvitation(
  context: UserContext,
  {params: {id}}: ParsedInput<'takeBackInvitation'>,
): Promise<void> {
  const {db} = context;
  const {invitation, invitee} = await lockSent(context, id);
  refuseIf(takeBackProblem(invitee));
  await db.deleteFrom('invitations').where('id', '=', id).execute();
  // A place given up on the waiting list would keep an invite-only event open.
  const {eventId, toUserId: userId} = invitation;
  await db
    .deleteFrom('registrations')
    .where(eb => eb.and({eventId, userId, state: 'withdrawn'}))
    .execute();
}

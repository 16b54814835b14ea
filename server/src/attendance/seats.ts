import {holdsSeat, nextInLine, type RegistrationState} from '@turnout/contract';
import {sql} from 'kysely';
import type {Context} from '../context';
import {prepared} from '../db/prepared';
import type {EventRow} from '../events/eventRows';
import {markInvitationRead} from '../notifications/inbox';
import {notifyOfEvent} from '../notifications/notify';

// Everything here needs the event to be locked.

interface Move {
  from: RegistrationState | null;
  to: RegistrationState;
}

const saveMove = prepared(
  'move registration',
  () => sql`
    with counted as (update events set registered_count = registered_count + $4 where id = $1)
    insert into registrations (event_id, user_id, state) values ($1, $2, $3)
    on conflict (event_id, user_id) do update set
      state = excluded.state, seq = excluded.seq,
      check_in_at = null, check_out_at = null, minutes = null`,
);

/** Changes someone's state, and the event's head count with it. */
export async function moveRegistration(
  {db}: Context,
  eventId: string,
  userId: string,
  {from, to}: Move,
): Promise<void> {
  const seats = Number(holdsSeat(to)) - Number(holdsSeat(from));
  await saveMove(db, [eventId, userId, to, seats]);
}

/** However someone got their seat, that answers their invitation. */
export async function acceptInvitationOf(
  context: Context,
  event: EventRow,
  userId: string,
): Promise<void> {
  const accepted = await context.db
    .updateTable('invitations')
    .set({state: 'accepted'})
    .where('eventId', '=', event.id)
    .where('toUserId', '=', userId)
    .where('state', '<>', 'accepted')
    .returning('fromUserId')
    .executeTakeFirst();
  if (accepted) {
    await markInvitationRead(context, event.id, userId);
    await notifyOfEvent(context, 'invite_accepted', event, {
      userId: accepted.fromUserId,
      actorId: userId,
    });
  }
}

/** Hands free seats to the front of the waiting list. */
export async function fillSeats(
  context: Context,
  event: EventRow,
): Promise<void> {
  const queue = await context.db
    .selectFrom('registrations')
    .select('userId')
    .where('eventId', '=', event.id)
    .where('state', '=', 'waiting')
    .orderBy('seq')
    .execute();
  for (const {userId} of nextInLine(event, queue, context.now)) {
    await moveRegistration(context, event.id, userId, {
      from: 'waiting',
      to: 'registered',
    });
    await acceptInvitationOf(context, event, userId);
    await notifyOfEvent(context, 'seat_given', event, {userId, actorId: null});
  }
}

/** Takes someone off an event or its waiting list, and passes a seat on. */
export async function leaveEvent(
  context: Context,
  event: EventRow,
  userId: string,
  move: Move,
): Promise<void> {
  await moveRegistration(context, event.id, userId, move);
  if (holdsSeat(move.from)) {
    await fillSeats(context, {
      ...event,
      registeredCount: event.registeredCount - 1,
    });
  }
}

export async function registrationOf(
  {db}: Context,
  eventId: string,
  userId: string,
): Promise<RegistrationState | null> {
  const registration = await db
    .selectFrom('registrations')
    .select('state')
    .where(eb => eb.and({eventId, userId}))
    .executeTakeFirst();
  return registration?.state ?? null;
}

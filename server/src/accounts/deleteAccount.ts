import {
  groupBySeries,
  phaseOf,
  seatStates,
  type ParsedInput,
} from '@turnout/contract';
import {sql} from 'kysely';
import {leaveEvent} from '../attendance/seats';
import type {UserContext} from '../context';
import {cancelDates} from '../events/cancelEvent';
import {lockEvents, selectEvents, type EventRow} from '../events/eventRows';
import {requirePassword} from './passwords';

type TiedEvent = EventRow & {holdsSeat: boolean};

/** Events that the deletion changes, locked before the user as always. */
async function lockTiedEvents({db, userId}: UserContext): Promise<TiedEvent[]> {
  const joined = db
    .selectFrom('registrations')
    .select('eventId')
    .where('userId', '=', userId);
  const hosted = db
    .selectFrom('events')
    .select('id as eventId')
    .where('hostUserId', '=', userId);
  const invited = db
    .selectFrom('invitations')
    .select('eventId')
    .where(eb => eb.or({fromUserId: userId, toUserId: userId}));
  const events = await lockEvents(
    selectEvents(db).where('events.id', 'in', joined.union([hosted, invited])),
  );

  const seats = await joined.where('state', 'in', seatStates).execute();
  const seated = new Set(seats.map(seat => seat.eventId));
  return events.map(event => ({...event, holdsSeat: seated.has(event.id)}));
}

/** Free text may name its author. Titles stay, as other people's record. */
async function eraseOwnWords({db, userId}: UserContext): Promise<void> {
  await db
    .updateTable('events')
    .set({description: '', cancelReason: null})
    .where('hostUserId', '=', userId)
    .execute();
  await db
    .deleteFrom('notifications')
    .where(eb => eb.and({actorId: userId, type: 'announcement'}))
    .execute();
  await db
    .updateTable('notifications')
    .set({
      notice: sql`jsonb_set(notice, '{reason}', '""', create_if_missing => false)`,
    })
    .where(eb => eb.and({actorId: userId, type: 'event_changed'}))
    .execute();
}

export async function deleteAccount(
  context: UserContext,
  {body}: ParsedInput<'deleteMe'>,
): Promise<void> {
  const {db, userId, now} = context;
  await requirePassword(context, body.password);

  // Deletions take turns, as two people's reach the rows they share from both ends.
  await sql`select pg_advisory_xact_lock(hashtext('account deletion'))`.execute(
    db,
  );
  const tied = await lockTiedEvents(context);
  const calledOff = tied.filter(
    event => event.hostUserId === userId && phaseOf(event, now) === 'upcoming',
  );
  for (const dates of groupBySeries(calledOff)) {
    await cancelDates(context, dates, {reason: '', actorId: userId});
  }
  for (const event of tied.filter(({holdsSeat}) => holdsSeat)) {
    const status = calledOff.includes(event) ? 'cancelled' : event.status;
    await leaveEvent(context, {...event, status}, userId, {
      from: 'registered',
      to: 'withdrawn',
    });
  }
  await eraseOwnWords(context);
  // Everything else that is theirs goes with the row.
  await db.deleteFrom('users').where('id', '=', userId).execute();
}

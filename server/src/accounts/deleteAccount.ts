import {
  groupBySeries,
  phaseOf,
  seatStates,
  type ParsedInput,
} from '@turnout/contract';
import {sql} from 'kysely';
import {fillSeats} from '../attendance/seats';
import type {UserContext} from '../context';
import {anyOf} from '../db/expressions';
import {cancelDates} from '../events/cancelEvent';
import {lockEvents, selectEvents, type EventRow} from '../events/eventRows';
import {eraseOwnWords} from './eraseOwnWords';
import {requirePassword} from './passwords';

export const accountDeletionLock = sql`hashtext('account deletion')`;

/** Events that the deletion changes, locked before the user as always. */
function lockTiedEvents({db, userId}: UserContext): Promise<EventRow[]> {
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
  return lockEvents(
    selectEvents(db).where('events.id', 'in', joined.union([hosted, invited])),
  );
}

/** All at once, as a long record holds thousands of seats. */
async function giveUpSeats(context: UserContext): Promise<void> {
  const {db, userId} = context;
  const seats = await db
    .deleteFrom('registrations')
    .where('userId', '=', userId)
    .where('state', 'in', seatStates)
    .returning('eventId')
    .execute();
  const freed = anyOf(seats.map(seat => seat.eventId));
  await db
    .updateTable('events')
    .set(eb => ({registeredCount: eb('registeredCount', '-', 1)}))
    .where('id', '=', freed)
    .execute();

  const stillOn = await selectEvents(db)
    .where('events.id', '=', freed)
    .where('status', '=', 'scheduled')
    .execute();
  for (const event of stillOn) {
    await fillSeats(context, event);
  }
}

export async function deleteAccount(
  context: UserContext,
  {body}: ParsedInput<'deleteMe'>,
): Promise<void> {
  const {db, userId, now} = context;
  await requirePassword(context, body.password);

  // Deletions take turns, as two people's reach the rows they share from both ends.
  await sql`select pg_advisory_xact_lock(${accountDeletionLock})`.execute(db);
  const tied = await lockTiedEvents(context);
  const calledOff = tied.filter(
    event => event.hostUserId === userId && phaseOf(event, now) === 'upcoming',
  );
  for (const dates of groupBySeries(calledOff)) {
    await cancelDates(context, dates, {reason: '', actorId: userId});
  }
  await giveUpSeats(context);
  await eraseOwnWords(context);
  // Everything else that is theirs goes with the row.
  await db.deleteFrom('users').where('id', '=', userId).execute();
}

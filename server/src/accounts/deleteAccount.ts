import {phaseOf, seatStates, type ParsedInput} from '@turnout/contract';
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
  const events = await lockEvents(
    selectEvents(db).where('events.id', 'in', joined.union(hosted)),
  );

  const seats = await joined.where('state', 'in', seatStates).execute();
  const seated = new Set(seats.map(seat => seat.eventId));
  return events.map(event => ({...event, holdsSeat: seated.has(event.id)}));
}

export async function deleteAccount(
  context: UserContext,
  {body}: ParsedInput<'deleteMe'>,
): Promise<void> {
  const {db, userId, now} = context;
  await requirePassword(context, body.password);

  for (const event of await lockTiedEvents(context)) {
    const isCalledOff =
      event.hostUserId === userId && phaseOf(event, now) === 'upcoming';
    if (isCalledOff) {
      await cancelDates(context, [event], {reason: '', actorId: userId});
    }
    if (event.holdsSeat) {
      const status = isCalledOff ? 'cancelled' : event.status;
      await leaveEvent(context, {...event, status}, userId, {
        from: 'registered',
        to: 'withdrawn',
      });
    }
  }
  // Everything else that is theirs goes with the row.
  await db.deleteFrom('users').where('id', '=', userId).execute();
}

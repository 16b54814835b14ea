import {checkInProblem, refuseIf, type ParsedInput} from '@turnout/contract';
import type {UserContext} from '../context';
import {lockEvent} from '../events/eventRows';

export async function checkIn(
  context: UserContext,
  {params, body: fix}: ParsedInput<'checkIn'>,
): Promise<void> {
  const {db, userId, now} = context;
  const event = await lockEvent(context, params.id);
  const otherCheckIns = await db
    .selectFrom('registrations')
    .innerJoin('events', 'events.id', 'eventId')
    .select(['title', 'start', 'durationMin'])
    .where('userId', '=', userId)
    // An event may have been ended since `now` was read, or by a faster clock.
    .where(eb => eb('state', '=', 'checked_in').or('checkOutAt', '>', now))
    .where('eventId', '<>', event.id)
    .execute();
  const state = event.standing.registration;
  refuseIf(
    checkInProblem({event, venue: event, state, fix, otherCheckIns}, now),
  );

  await db
    .updateTable('registrations')
    .set({state: 'checked_in', checkInAt: event.checkInAt ?? now})
    .where(eb => eb.and({eventId: event.id, userId}))
    .execute();
}

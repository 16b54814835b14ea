import {
  cancellationNotice,
  refuseIf,
  startedProblem,
  type ParsedInput,
} from '@turnout/contract';
import type {Context, UserContext} from '../context';
import {tellAudience} from './audience';
import {lockSeriesPart, requireOrganizer, type EventRow} from './eventRows';

/** Cancels locked events that have not started. */
export async function cancelDates(
  context: Context,
  events: EventRow[],
  {reason, actorId}: {reason: string; actorId: string | null},
): Promise<void> {
  const ids = events.map(event => event.id);
  await context.db
    .updateTable('events')
    .set({status: 'cancelled', cancelReason: reason || null})
    .where('id', 'in', ids)
    .execute();
  await context.db
    .updateTable('registrations')
    .set({state: 'registered', checkInAt: null})
    .where('eventId', 'in', ids)
    .where('state', '=', 'checked_in')
    .execute();
  await tellAudience(context, events, {
    actorId,
    noticeFor: (event, dates) => cancellationNotice(event, dates, reason),
  });
}

export async function cancelEvent(
  context: UserContext,
  {params: {id}, body: {reason, scope}}: ParsedInput<'cancelEvent'>,
): Promise<void> {
  const {event, following} = await lockSeriesPart(context, id, scope);
  requireOrganizer(event);
  refuseIf(startedProblem(event, context.now));
  await cancelDates(context, [event, ...following], {
    reason,
    actorId: context.userId,
  });
}

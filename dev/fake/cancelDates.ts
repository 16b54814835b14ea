import {cancellationNotice} from '@turnout/contract';
import type {Context} from './context';
import type {EventRow} from './eventRows';
import {tellAudience} from './notify';

export function cancelDates(
  context: Context,
  events: EventRow[],
  actorId: string | null,
  reason = '',
): void {
  for (const event of events) {
    event.status = 'cancelled';
    event.cancelReason = reason || null;
    context.db.registrations.update(
      {eventId: event.id, state: 'checked_in'},
      {state: 'registered', checkInAt: null},
    );
  }
  tellAudience(context, events, actorId, (event, dates) =>
    cancellationNotice(event, dates, reason),
  );
}

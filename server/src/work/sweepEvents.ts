import {inTransaction, type Context} from '../context';
import {anyOf} from '../db/expressions';
import {
  selectEvents,
  type EventQuery,
  type EventRow,
} from '../events/eventRows';

export interface SweepContext extends Context {
  /** A server that is stopping leaves the rest of a backlog to the others. */
  stopping: AbortSignal;
}

/**
 * Handles each event that `due` selects, in a transaction of its own, until
 * none is left. Servers skip the events that another has in hand. One that
 * fails is left for the next sweep, so that it holds up no other.
 */
export async function sweepEvents(
  context: SweepContext,
  due: (events: EventQuery) => EventQuery,
  handle: (context: Context, event: EventRow) => Promise<void>,
): Promise<void> {
  const failedIds: string[] = [];

  function lockNext({db}: Context): Promise<EventRow | undefined> {
    return due(selectEvents(db))
      .where('events.status', '=', 'scheduled')
      .where(eb => eb.not(eb('events.id', '=', anyOf(failedIds))))
      .limit(1)
      .forNoKeyUpdate('events')
      .skipLocked()
      .executeTakeFirst();
  }

  async function handleNext(): Promise<boolean> {
    let event: EventRow | undefined;
    await inTransaction(context, async transaction => {
      event = await lockNext(transaction);
      await (event && handle(transaction, event));
    }).catch((err: unknown) => {
      if (!event) {
        throw err;
      }
      context.log.error({err, eventId: event.id}, 'sweep of an event failed');
      failedIds.push(event.id);
    });
    return event !== undefined;
  }

  let found = true;
  while (found && !context.stopping.aborted) {
    found = await handleNext();
  }
}

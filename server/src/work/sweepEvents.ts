import {inTransaction, type Context} from '../context';
import {
  selectEvents,
  type EventQuery,
  type EventRow,
} from '../events/eventRows';

/**
 * Handles each event that `due` selects, in a transaction of its own, until
 * none is left. Servers skip the events that another has in hand.
 */
export async function sweepEvents(
  context: Context,
  due: (events: EventQuery) => EventQuery,
  handle: (context: Context, event: EventRow) => Promise<void>,
): Promise<void> {
  async function handleNext(transaction: Context): Promise<boolean> {
    const event = await due(selectEvents(transaction.db))
      .where('events.status', '=', 'scheduled')
      .limit(1)
      .forNoKeyUpdate('events')
      .skipLocked()
      .executeTakeFirst();
    if (event) {
      await handle(transaction, event);
    }
    return event !== undefined;
  }

  let found = true;
  while (found) {
    found = await inTransaction(context, handleNext);
  }
}

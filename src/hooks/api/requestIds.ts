import {ApiError, type RawInput, type WriteName} from '@turnout/contract';
import {v4 as uuid} from 'uuid';
import {onSessionChange} from '../../store/session';

/** By subject, so that a different write to the same thing ends the retry. */
const unanswered = new Map<string, {request: string; id: string}>();
onSessionChange(() => unanswered.clear());

function mayHaveHappened(error: unknown): boolean {
  return (
    error instanceof ApiError && (error.status === 0 || error.status >= 500)
  );
}

/**
 * Sends a write under a new id or, if the very same write has had no clear
 * answer yet, under that one's id. So a double tap writes once, and every
 * button is its own safe Retry.
 */
export async function withRequestId<Result>(
  name: WriteName,
  input: RawInput,
  send: (requestId: string) => Promise<Result>,
): Promise<Result> {
  const subject = JSON.stringify(input.params ?? name);
  const request = JSON.stringify([name, input]);
  const earlier = unanswered.get(subject);
  const id = earlier?.request === request ? earlier.id : uuid();
  const forget = (): void => {
    if (unanswered.get(subject)?.id === id) {
      unanswered.delete(subject);
    }
  };

  unanswered.set(subject, {request, id});
  try {
    const result = await send(id);
    forget();
    return result;
  } catch (error) {
    if (!mayHaveHappened(error)) {
      forget();
    }
    throw error;
  }
}

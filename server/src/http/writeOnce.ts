import {refuse, type Endpoint} from '@turnout/contract';
import {addHours} from 'date-fns/addHours';
import {sql} from 'kysely';
import {inTransaction, type UserContext} from '../context';
import {prepared} from '../db/prepared';
import {digest} from '../secrets';

export interface Retryable {
  /** The client's Idempotency-Key. */
  key: string;
  request: unknown;
}

export function isRetryable(endpoint: Endpoint): boolean {
  const isSignedInWrite = !endpoint.public && endpoint.method !== 'GET';
  return isSignedInWrite && !endpoint.path.startsWith('/auth/');
}

/**
 * One user's writes take turns. So a retry waits for its original, and limits
 * on a user (one check-in at a time, events hosted, invitations) cannot race.
 */
const takeTurn = prepared(
  'take turn',
  () => sql`select pg_advisory_xact_lock(hashtextextended($1, 0))`,
);

const findResult = prepared(
  'find result',
  () => sql<{requestHash: string; result: unknown}>`
    select request_hash, result from request_results where user_id = $1 and key_hash = $2`,
);

// Selecting the user stores nothing if this very write deleted them.
const keepResult = prepared(
  'keep result',
  () => sql`
    insert into request_results (user_id, key_hash, request_hash, result, expires_at)
    select id, $2, $3, $4, $5 from users where id = $1`,
);

async function replayOrWrite(
  context: UserContext,
  {key, request}: Retryable,
  write: (context: UserContext) => Promise<unknown>,
): Promise<unknown> {
  const {db, userId, now} = context;
  const keyHash = digest(key);
  const requestHash = digest(JSON.stringify(request));
  const [earlier] = await findResult(db, [userId, keyHash]);
  if (earlier) {
    return earlier.requestHash === requestHash
      ? earlier.result
      : refuse('request_id_reused');
  }

  const result = await write(context);
  await keepResult(db, [
    userId,
    keyHash,
    requestHash,
    JSON.stringify(result),
    addHours(now, 24),
  ]);
  return result;
}

/** Runs a write and keeps its result in one transaction, so it happens once. */
export function writeOnce(
  context: UserContext,
  retryable: Retryable | null,
  write: (context: UserContext) => Promise<unknown>,
): Promise<unknown> {
  return inTransaction(context, async transaction => {
    await takeTurn(transaction.db, [context.userId]);
    return retryable
      ? replayOrWrite(transaction, retryable, write)
      : write(transaction);
  });
}

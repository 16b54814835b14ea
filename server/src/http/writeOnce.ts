import {refuse, type Endpoint} from '@turnout/contract';
import {addHours} from 'date-fns/addHours';
import {sql} from 'kysely';
import {inTransaction, type UserContext} from '../context';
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
async function takeTurn({db, userId}: UserContext): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${userId}, 0))`.execute(
    db,
  );
}

async function replayOrWrite(
  context: UserContext,
  {key, request}: Retryable,
  write: (context: UserContext) => Promise<unknown>,
): Promise<unknown> {
  const {db, userId, now} = context;
  const keyHash = digest(key);
  const requestHash = digest(JSON.stringify(request));
  const earlier = await db
    .selectFrom('requestResults')
    .select(['requestHash', 'result'])
    .where(eb => eb.and({userId, keyHash}))
    .executeTakeFirst();
  if (earlier) {
    return earlier.requestHash === requestHash
      ? earlier.result
      : refuse('request_id_reused');
  }

  const result = await write(context);
  // Selecting the user stores nothing if this very write deleted them.
  await sql`
    insert into request_results (user_id, key_hash, request_hash, result, expires_at)
    select id, ${keyHash}, ${requestHash}, ${JSON.stringify(result)}, ${addHours(now, 24)}
    from users where id = ${userId}`.execute(db);
  return result;
}

/** Runs a write and keeps its result in one transaction, so it happens once. */
export function writeOnce(
  context: UserContext,
  retryable: Retryable | null,
  write: (context: UserContext) => Promise<unknown>,
): Promise<unknown> {
  return inTransaction(context, async transaction => {
    await takeTurn(transaction);
    return retryable
      ? replayOrWrite(transaction, retryable, write)
      : write(transaction);
  });
}

import {refuse} from '@turnout/contract';
import DataLoader from 'dataloader';
import {sql} from 'kysely';
import type {
  Context,
  FindSession,
  Session,
  UserContext,
  VisitorContext,
} from '../context';
import type {Db} from '../db/connection';
import {prepared} from '../db/prepared';
import {digest, randomToken} from '../secrets';

export async function openSession(
  {db, now}: Context,
  userId: string,
): Promise<{token: string}> {
  const token = randomToken();
  await db
    .insertInto('sessions')
    .values({tokenHash: digest(token), userId, createdAt: now})
    .execute();
  return {token};
}

// The subquery hides the list's length, so that one plan serves every batch.
const readSessions = prepared(
  'sessions',
  () => sql<Session>`
    select user_id, token_hash as session_hash from sessions
    where token_hash = any((select $1::text[])::text[])
      and not exists (select from users where id = user_id and suspended)`,
);

/**
 * Requests that arrive together share one query. Nothing is cached: a sign-out
 * or suspension holds at once on every server.
 */
export function sessionFinder(db: Db): FindSession {
  const loader = new DataLoader<string, Session | undefined>(
    async hashes => {
      const live = await readSessions(db, [hashes]);
      return hashes.map(hash => live.find(row => row.sessionHash === hash));
    },
    {cache: false, maxBatchSize: 100, batchScheduleFn: setImmediate},
  );
  return token => loader.load(digest(token));
}

export async function authenticate(
  visitor: VisitorContext,
  authorization = '',
): Promise<UserContext> {
  const token = /^Bearer +(\S+)$/i.exec(authorization)?.[1];
  const session = token && (await visitor.findSession(token));
  return session ? {...visitor, ...session} : refuse('signed_out');
}

export async function signOut({
  db,
  userId,
  sessionHash,
}: UserContext): Promise<void> {
  await db
    .updateTable('users')
    .set({pushToken: null})
    .where('id', '=', userId)
    .execute();
  await db
    .deleteFrom('sessions')
    .where('tokenHash', '=', sessionHash)
    .execute();
}

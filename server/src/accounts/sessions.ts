import {refuse} from '@turnout/contract';
import type {Pool} from 'pg';
import type {Context, UserContext, VisitorContext} from '../context';
import {digest, randomToken} from '../secrets';

export interface Session {
  userId: string;
  sessionHash: string;
}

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

/** Never cached: a sign-out or suspension holds at once on every server. */
export async function findSession(
  pool: Pool,
  token: string,
): Promise<Session | undefined> {
  const {rows} = await pool.query<Session>({
    name: 'session',
    text: `select user_id as "userId", token_hash as "sessionHash"
      from sessions join users on users.id = user_id
      where token_hash = $1 and not suspended`,
    values: [digest(token)],
  });
  return rows[0];
}

export async function authenticate(
  visitor: VisitorContext,
  authorization = '',
): Promise<UserContext> {
  const token = /^Bearer +(\S+)$/i.exec(authorization)?.[1];
  const session = token && (await findSession(visitor.pool, token));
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

import {randomInt} from 'node:crypto';
import {limits, refuse, type ParsedInput} from '@turnout/contract';
import {addMinutes} from 'date-fns/addMinutes';
import {inTransaction, type Context, type VisitorContext} from '../context';
import type {Reply} from '../http/Route';
import {digest} from '../secrets';
import {replacePassword} from './passwords';
import {openSession} from './sessions';

const hashCode = (userId: string, code: string): string =>
  digest(`${userId} ${code}`);

/** Answers alike whether or not the account exists. */
export async function requestReset(
  context: VisitorContext,
  {body: {email}}: ParsedInput<'requestReset'>,
): Promise<void> {
  const {db, attempts, jobs, address} = context;
  await attempts.count({resetMailByAccount: email, resetByAddress: address});
  const users = await db
    .selectFrom('users')
    .select('id')
    .where('email', '=', email)
    .where('suspended', '=', false)
    .execute();
  await jobs.add(
    context,
    'mail',
    users.map(({id}) => ({kind: 'reset' as const, userId: id})),
  );
}

/** Called as the mail is sent, so that no queued job holds the code. */
export async function issueResetCode(
  {db, now}: Context,
  userId: string,
): Promise<string> {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const expiresAt = addMinutes(now, limits.resetCodeMin);
  await db
    .insertInto('resetCodes')
    .values({userId, codeHash: hashCode(userId, code), expiresAt})
    .execute();
  return code;
}

/** The account, if the code is one of its live ones. A try counts on all. */
async function tryCode(
  {db, now}: Context,
  email: string,
  code: string,
): Promise<string | null> {
  const user = await db
    .selectFrom('users')
    .select('id')
    .where('email', '=', email)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!user) {
    return null;
  }
  const live = await db
    .updateTable('resetCodes')
    .set(eb => ({tries: eb('tries', '+', 1)}))
    .where('userId', '=', user.id)
    .where('tries', '<', limits.resetCodeTries)
    .where('expiresAt', '>', now)
    .returning('codeHash')
    .execute();
  const given = hashCode(user.id, code);
  return live.some(({codeHash}) => codeHash === given) ? user.id : null;
}

export async function resetPassword(
  visitor: VisitorContext,
  {body: {email, code, password}}: ParsedInput<'resetPassword'>,
): Promise<Reply<'resetPassword'>> {
  await visitor.attempts.count({resetByAddress: visitor.address});
  const session = await inTransaction(visitor, async context => {
    const userId = await tryCode(context, email, code);
    if (!userId) {
      // Refused after the commit, so that the wrong try is counted.
      return null;
    }
    await replacePassword(context, userId, password);
    // The code came by mail, which proves the address.
    await context.db
      .updateTable('users')
      .set({emailConfirmed: true, pushToken: null})
      .where('id', '=', userId)
      .execute();
    return openSession(context, userId);
  });
  return session ?? refuse('reset_code_invalid');
}

export async function revokeResetCode(
  {db}: Context,
  userId: string,
  code: string,
): Promise<void> {
  const codeHash = hashCode(userId, code);
  await db
    .deleteFrom('resetCodes')
    .where(eb => eb.and({userId, codeHash}))
    .execute();
}

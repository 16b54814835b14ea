import {refuse, type ParsedInput} from '@turnout/contract';
import {argon2id, hash, verify} from 'argon2';
import type {Context, UserContext} from '../context';

/** 19 MiB, two passes and one lane keep a burst of sign-ups within memory. */
export function hashPassword(password: string): Promise<string> {
  return hash(password, {
    type: argon2id,
    memoryCost: 19_456,
    timeCost: 2,
    parallelism: 1,
  });
}

export function requirePassword(
  {db, attempts, userId}: UserContext,
  password: string,
): Promise<void> {
  return attempts.countFailure({passwordCheck: userId}, async () => {
    const user = await db
      .selectFrom('users')
      .select('passwordHash')
      .where('id', '=', userId)
      .executeTakeFirst();
    if (!(await verify(user?.passwordHash ?? refuse('signed_out'), password))) {
      refuse('wrong_password');
    }
  });
}

/** Whatever let someone in before, bar the kept session, stops working. */
export async function replacePassword(
  {db}: Context,
  userId: string,
  password: string,
  keptSessionHash = '',
): Promise<void> {
  const passwordHash = await hashPassword(password);
  await db
    .updateTable('users')
    .set({passwordHash})
    .where('id', '=', userId)
    .execute();
  await db.deleteFrom('resetCodes').where('userId', '=', userId).execute();
  await db
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('tokenHash', '<>', keptSessionHash)
    .execute();
}

export async function changePassword(
  context: UserContext,
  {body}: ParsedInput<'changePassword'>,
): Promise<void> {
  const {userId, sessionHash} = context;
  await requirePassword(context, body.password);
  await replacePassword(context, userId, body.newPassword, sessionHash);
}

import {addDays} from 'date-fns/addDays';
import type {Context, UserContext} from '../context';
import {digest, randomToken} from '../secrets';

export const confirmationDays = 7;

export function mailConfirmation(
  context: Context,
  userId: string,
): Promise<void> {
  return context.jobs.add(context, 'mail', [{kind: 'confirmation', userId}]);
}

export async function resendConfirmation(context: UserContext): Promise<void> {
  await context.attempts.count({confirmationMail: context.userId});
  await mailConfirmation(context, context.userId);
}

/** Called as the mail is sent, so that no queued job holds the token. */
export async function issueConfirmationToken(
  {db, now}: Context,
  userId: string,
): Promise<string> {
  const token = randomToken();
  const expiresAt = addDays(now, confirmationDays);
  await db
    .insertInto('emailConfirmations')
    .values({tokenHash: digest(token), userId, expiresAt})
    .execute();
  return token;
}

/** Whether the token was good. It stays good, so a second tap is no error. */
export async function confirmAddress(
  {db, now}: Context,
  token: string,
): Promise<boolean> {
  const owner = db
    .selectFrom('emailConfirmations')
    .select('userId')
    .where('tokenHash', '=', digest(token))
    .where('expiresAt', '>', now);
  const {numUpdatedRows} = await db
    .updateTable('users')
    .set({emailConfirmed: true})
    .where('id', '=', owner)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

export async function revokeConfirmationToken(
  {db}: Context,
  token: string,
): Promise<void> {
  await db
    .deleteFrom('emailConfirmations')
    .where('tokenHash', '=', digest(token))
    .execute();
}

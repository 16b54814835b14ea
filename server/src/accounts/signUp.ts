import {refuse, type ParsedInput} from '@turnout/contract';
import {inTransaction, type VisitorContext} from '../context';
import type {Reply} from '../http/Route';
import {mailConfirmation} from './confirmation';
import {hashPassword} from './passwords';
import {openSession} from './sessions';

export async function signUp(
  visitor: VisitorContext,
  {body}: ParsedInput<'signUp'>,
): Promise<Reply<'signUp'>> {
  await visitor.attempts.count({signUpByAddress: visitor.address});
  const passwordHash = await hashPassword(body.password);

  return inTransaction(visitor, async context => {
    const user =
      (await context.db
        .insertInto('users')
        .values({email: body.email, passwordHash, createdAt: context.now})
        .onConflict(conflict => conflict.column('email').doNothing())
        .returning('id')
        .executeTakeFirst()) ?? refuse('email_taken');
    await mailConfirmation(context, user.id);
    return openSession(context, user.id);
  });
}

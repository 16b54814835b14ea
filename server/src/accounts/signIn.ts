import {refuse, type ParsedInput} from '@turnout/contract';
import {verify} from 'argon2';
import {inTransaction, type VisitorContext} from '../context';
import type {Reply} from '../http/Route';
import {hashPassword} from './passwords';
import {openSession} from './sessions';

/**
 * Checking a password takes long enough for a reset to pass meanwhile. The lock
 * has the reset either refuse this session or end it.
 */
function openUnlessPasswordChanged(
  visitor: VisitorContext,
  {id, passwordHash}: {id: string; passwordHash: string},
): Promise<Reply<'signIn'>> {
  return inTransaction(visitor, async context => {
    const unchanged = await context.db
      .selectFrom('users')
      .select('id')
      .where(eb => eb.and({id, passwordHash}))
      .forShare()
      .executeTakeFirst();
    return unchanged ? openSession(context, id) : refuse('wrong_credentials');
  });
}

export function signIn(
  context: VisitorContext,
  {body: {email, password}}: ParsedInput<'signIn'>,
): Promise<Reply<'signIn'>> {
  const {db, attempts, address} = context;
  const keys = {
    signInByAccountAndAddress: `${email} ${address}`,
    signInByAccount: email,
    signInByAddress: address,
  };

  return attempts.countFailure(keys, async () => {
    const user = await db
      .selectFrom('users')
      .select(['id', 'passwordHash', 'suspended'])
      .where('email', '=', email)
      .executeTakeFirst();
    if (!user) {
      // Takes as long as a wrong password does.
      await hashPassword(password);
    }
    if (!user || !(await verify(user.passwordHash, password))) {
      refuse('wrong_credentials');
    }
    return user.suspended
      ? refuse('account_suspended')
      : openUnlessPasswordChanged(context, user);
  });
}

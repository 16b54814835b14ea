import {refuse, type ParsedInput} from '@turnout/contract';
import {verify} from 'argon2';
import type {VisitorContext} from '../context';
import type {Reply} from '../http/Route';
import {hashPassword} from './passwords';
import {openSession} from './sessions';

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
      : openSession(context, user.id);
  });
}

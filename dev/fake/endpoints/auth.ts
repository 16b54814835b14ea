import {limits, refuse} from '@turnout/contract';
import {addMinutes} from 'date-fns/addMinutes';
import {v4 as uuid} from 'uuid';
import {countAttempt, countFailure} from '../attempts';
import type {Context, Handlers, UserContext} from '../context';
import type {Row} from '../store';

function openSession({db}: Context, userId: string): {token: string} {
  return db.sessions.insert({token: uuid(), userId});
}

export function requirePassword(context: UserContext, password: string): void {
  countFailure(context, 'passwordCheck', context.userId, () => {
    if (password !== context.user.password) {
      refuse('wrong_password');
    }
  });
}

function replacePassword(
  {db}: Context,
  user: Row<'users'>,
  password: string,
  keptToken?: string,
): void {
  user.password = password;
  db.resetCodes.remove({userId: user.id});
  db.sessions.remove({userId: user.id}, ({token}) => token !== keptToken);
}

/** Whether the code is one of the user's live ones. A try counts on all. */
function tryCode({db}: Context, userId: string, code: string): boolean {
  const live = db.resetCodes
    .all({userId})
    .filter(({tries}) => tries < limits.resetCodeTries);
  live.forEach(row => (row.tries += 1));
  return live.some(row => row.code === code);
}

function mailConfirmation({mail}: Context, to: string): void {
  const text = 'The link in this mail opens a page of the real server.';
  mail({to, subject: 'Confirm your address', text});
}

export const authHandlers = {
  signUp(context, {body}) {
    if (context.db.users.has({email: body.email})) {
      refuse('email_taken');
    }
    mailConfirmation(context, body.email);
    return openSession(context, context.db.users.insert(body).id);
  },

  resendConfirmation(context) {
    countAttempt(context, 'confirmationMail', context.userId);
    mailConfirmation(context, context.user.email);
  },

  signIn: (context, {body}) =>
    countFailure(context, 'signInByAccountAndAddress', body.email, () => {
      const user = context.db.users.find(body) ?? refuse('wrong_credentials');
      return user.suspended
        ? refuse('account_suspended')
        : openSession(context, user.id);
    }),

  signOut({db, user, token}) {
    user.pushToken = null;
    db.sessions.remove({token});
  },

  changePassword(context, {body}) {
    requirePassword(context, body.password);
    replacePassword(context, context.user, body.newPassword, context.token);
  },

  requestReset(context, {body: {email}}) {
    const {db, now, mail} = context;
    countAttempt(context, 'resetMailByAccount', email);
    const user = db.users.find({email, suspended: false});
    if (user) {
      const code = String(Math.floor(Math.random() * 1e6)).padStart(6, '0');
      const expiresAt = addMinutes(now, limits.resetCodeMin);
      db.resetCodes.insert({userId: user.id, code, expiresAt});
      mail({
        to: email,
        subject: 'Reset your password',
        text: `Your code is ${code}.`,
      });
    }
  },

  resetPassword(context, {body: {email, code, password}}) {
    const user = context.db.users.find({email});
    if (!user || !tryCode(context, user.id, code)) {
      refuse('reset_code_invalid');
    }
    replacePassword(context, user, password);
    user.emailConfirmed = true;
    user.pushToken = null;
    return openSession(context, user.id);
  },
} satisfies Partial<Handlers>;

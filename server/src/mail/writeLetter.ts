import {endOf} from '@turnout/contract';
import type {Context} from '../context';
import {unsubscribePath} from '../pages/paths';
import type {Jobs} from '../work/JobQueue';
import {confirmationLetter, resetLetter} from './accountLetters';
import type {Letter} from './Letter';
import {noticeWording, type MailedNotice} from './noticeWording';

interface Recipient {
  id: string;
  email: string;
  emailConfirmed: boolean;
  eventMail: boolean;
  unsubscribeToken: string;
}

export function findRecipient(
  {db}: Context,
  userId: string,
): Promise<Recipient | undefined> {
  return db
    .selectFrom('users')
    .select(['id', 'email', 'emailConfirmed', 'eventMail', 'unsubscribeToken'])
    .where(eb => eb.and({id: userId, suspended: false}))
    .executeTakeFirst();
}

async function noticeLetter(
  {db, now, settings: {PUBLIC_URL}}: Context,
  user: Recipient,
  notificationId: string,
): Promise<Letter | null> {
  const found = await db
    .selectFrom('notifications')
    .leftJoin('users as actor', 'actor.id', 'actorId')
    .select(['notice', 'targetId', 'actor.displayName as actorName'])
    .where('userId', '=', user.id)
    .where('notifications.id', '=', notificationId)
    .$narrowType<{notice: MailedNotice}>()
    .executeTakeFirst();
  // After a long outage, news of an event that is over helps nobody.
  if (!found || now >= endOf(found.notice.event)) {
    return null;
  }
  const {button, ...wording} = noticeWording(found.notice, found.actorName);
  return {
    ...wording,
    heading: found.notice.event.title,
    action: {label: button, url: `${PUBLIC_URL}/events/${found.targetId}`},
    footnote: 'You get this because event mail is on in your Turnout profile.',
    unsubscribeUrl: PUBLIC_URL + unsubscribePath(user.unsubscribeToken),
  };
}

/** Null if, by now, there is nothing to send. */
export async function writeLetter(
  context: Context,
  user: Recipient,
  job: Jobs['mail'],
): Promise<Letter | null> {
  switch (job.kind) {
    case 'confirmation':
      return user.emailConfirmed ? null : confirmationLetter(context, user.id);
    case 'reset':
      return resetLetter(context, user.id);
    case 'notice':
      return user.emailConfirmed && user.eventMail
        ? noticeLetter(context, user, job.notificationId)
        : null;
  }
}

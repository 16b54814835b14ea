import {randomUUID} from 'node:crypto';
import {
  mailedTypes,
  noticedEvent,
  type Notice,
  type PlainNoticeType,
} from '@turnout/contract';
import {sql} from 'kysely';
import type {Context} from '../context';
import type {EventRow} from '../events/eventRows';

export interface Addressing {
  userId: string;
  actorId: string | null;
}

export interface NewNotification extends Addressing {
  targetId: string;
  notice: Notice;
}

/**
 * Stores notifications, at most one a user, and queues their mail. They are
 * pushed when the transaction commits.
 */
export async function notify(
  context: Context,
  notifications: NewNotification[],
): Promise<void> {
  if (notifications.length === 0) {
    return;
  }
  const batchId = randomUUID();
  // The lock skips a recipient whose account is being deleted just now.
  const {rows: mails} = await sql<{userId: string; notificationId: string}>`
    with stored as (
      insert into notifications (user_id, actor_id, target_id, notice, batch_id, created_at)
      select users.id, given."actorId", given."targetId", given.notice, ${batchId}, ${context.now}
      from json_to_recordset(${JSON.stringify(notifications)})
        as given ("userId" uuid, "actorId" uuid, "targetId" text, notice jsonb)
      join users on users.id = given."userId"
      for key share of users
      returning id, user_id, type)
    select user_id, id as notification_id from stored where type = any(${mailedTypes})
  `.execute(context.db);

  if (mails.length > 0) {
    const jobs = mails.map(mail => ({kind: 'notice' as const, ...mail}));
    await context.jobs.add(context, 'mail', jobs);
  }
  context.afterCommit(() => context.push(batchId));
}

/** Tells one person of something that needs no more than the event to say. */
export function notifyOfEvent(
  context: Context,
  type: PlainNoticeType,
  event: EventRow,
  addressing: Addressing,
): Promise<void> {
  const notice = {type, event: noticedEvent(event)};
  return notify(context, [{...addressing, targetId: event.id, notice}]);
}

export interface News<Event> {
  actorId: string | null;
  /** The notice for someone whose first date this is, of `dates` in all. */
  noticeFor(event: Event, dates: number): Notice;
}

/** Tells each person once, however many dates of a series are theirs. */
export function notifyOfDates<Event extends EventRow>(
  context: Context,
  people: {userId: string; dates: Event[]}[],
  {actorId, noticeFor}: News<Event>,
): Promise<void> {
  return notify(
    context,
    people.flatMap(({userId, dates}) =>
      dates.slice(0, 1).map(first => ({
        userId,
        actorId,
        targetId: first.id,
        notice: noticeFor(first, dates.length),
      })),
    ),
  );
}

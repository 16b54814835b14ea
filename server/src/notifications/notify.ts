import {randomUUID} from 'node:crypto';
import {
  mailedTypes,
  noticedEvent,
  type Notice,
  type PlainNoticeType,
} from '@turnout/contract';
import {sql, type RawBuilder} from 'kysely';
import type {Context} from '../context';
import type {EventRow} from '../events/eventRows';

interface Addressing {
  userId: string;
  actorId: string | null;
}

export interface NewNotification {
  actorId: string | null;
  targetId: string;
  notice: Notice;
}

/** A request tells this many itself, and leaves the rest of a crowd to a job. */
export const toldAtOnce = 100;

/**
 * Runs an insert of notifications for rows of `users`, and queues their mail.
 * They are pushed when the transaction commits.
 */
export async function storeBatch(
  context: Context,
  batchId: string,
  insert: RawBuilder<unknown>,
): Promise<void> {
  // The lock skips a recipient whose account is being deleted just now.
  const {rows: mails} = await sql<{userId: string; notificationId: string}>`
    with stored as (
      ${insert} for key share of users
      on conflict do nothing returning id, user_id, type)
    select user_id, id as notification_id from stored where type = any(${mailedTypes})
  `.execute(context.db);

  if (mails.length > 0) {
    const jobs = mails.map(mail => ({kind: 'notice' as const, ...mail}));
    await context.jobs.add(context, 'mail', jobs);
  }
  context.afterCommit(() => context.push(batchId));
}

export async function notify(
  context: Context,
  userIds: string[],
  {actorId, targetId, notice}: NewNotification,
): Promise<void> {
  if (userIds.length === 0) {
    return;
  }
  const batchId = randomUUID();
  await storeBatch(
    context,
    batchId,
    sql`
      insert into notifications (user_id, batch_id, target_id, actor_id, notice, created_at)
      select id, ${batchId}, ${targetId}, ${actorId}, ${notice}, ${context.now}
      from users where id = any(${userIds.slice(0, toldAtOnce)})`,
  );
  if (userIds.length > toldAtOnce) {
    await context.jobs.add(context, 'crowdNews', [
      {batchId, userIds: userIds.slice(toldAtOnce)},
    ]);
  }
}

/** Tells one person of something that needs no more than the event to say. */
export function notifyOfEvent(
  context: Context,
  type: PlainNoticeType,
  event: EventRow,
  {userId, actorId}: Addressing,
): Promise<void> {
  const notice = {type, event: noticedEvent(event)};
  return notify(context, [userId], {actorId, targetId: event.id, notice});
}

export interface News<Event> {
  actorId: string | null;
  /** The notice for someone whose first date this is, of `dates` in all. */
  noticeFor(event: Event, dates: number): Notice;
}

/** Tells each person once, however many dates of a series are theirs. */
export async function notifyOfDates<Event extends EventRow>(
  context: Context,
  people: {userId: string; dates: Event[]}[],
  {actorId, noticeFor}: News<Event>,
): Promise<void> {
  const groups = new Map<
    string,
    {first: Event; count: number; userIds: string[]}
  >();
  for (const {userId, dates} of people) {
    const [first] = dates;
    if (first) {
      const key = `${first.id} ${dates.length}`;
      const group = groups.get(key) ?? {
        first,
        count: dates.length,
        userIds: [],
      };
      group.userIds.push(userId);
      groups.set(key, group);
    }
  }
  for (const {first, count, userIds} of groups.values()) {
    const notice = noticeFor(first, count);
    await notify(context, userIds, {actorId, targetId: first.id, notice});
  }
}

import {
  celebratedTypes,
  invitingTypes,
  refuse,
  wholeList,
  type ParsedInput,
} from '@turnout/contract';
import {sql} from 'kysely';
import type {Context, UserContext} from '../context';
import {rowCount} from '../db/expressions';
import {paginate} from '../db/paginate';
import type {Reply} from '../http/Route';
import {notificationJson} from './json';

export async function listNotifications(
  {db, userId}: UserContext,
  {query}: ParsedInput<'listNotifications'>,
): Promise<Reply<'listNotifications'>> {
  const own = db.selectFrom('notifications').where('userId', '=', userId);
  const [{items, nextCursor}, {unreadCount}] = await Promise.all([
    paginate(
      own.select(notificationJson.as('json')),
      {by: sql`seq`, tie: 'userId', direction: 'desc'},
      query,
    ),
    own
      .select(rowCount.as('unreadCount'))
      .where('read', '=', false)
      .executeTakeFirstOrThrow(),
  ]);
  return {items: items.map(item => item.json), nextCursor, unreadCount};
}

export async function listCelebrations({
  db,
  userId,
}: UserContext): Promise<Reply<'listCelebrations'>> {
  const rows = await db
    .selectFrom('notifications')
    .select(notificationJson.as('json'))
    .where('userId', '=', userId)
    .where('type', 'in', celebratedTypes)
    .where('celebrated', '=', false)
    .orderBy('seq')
    .execute();
  return wholeList(rows.map(row => row.json));
}

export async function markOne(
  {db, userId}: UserContext,
  id: string,
  mark: 'read' | 'celebrated',
): Promise<void> {
  const {numUpdatedRows} = await db
    .updateTable('notifications')
    .set(mark, true)
    .where(eb => eb.and({userId, id}))
    .executeTakeFirst();
  if (numUpdatedRows === 0n) {
    refuse('not_found');
  }
}

export async function markAllRead({db, userId}: UserContext): Promise<void> {
  await db
    .updateTable('notifications')
    .set({read: true})
    .where(eb => eb.and({userId, read: false}))
    .execute();
}

export async function markInvitationRead(
  {db}: Context,
  eventId: string,
  userId: string,
): Promise<void> {
  await db
    .updateTable('notifications')
    .set({read: true})
    .where(eb => eb.and({userId, targetId: eventId}))
    .where('type', 'in', invitingTypes)
    .execute();
}

import {
  limits,
  overProblem,
  refuse,
  refuseIf,
  type ParsedInput,
} from '@turnout/contract';
import type {UserContext} from '../context';
import {rowCount} from '../db/expressions';
import {noticedEvent} from '../notifications/notify';
import {tellAudience} from './audience';
import {lockEvent, requireOrganizer} from './eventRows';

export async function announce(
  context: UserContext,
  {params, body: {text}}: ParsedInput<'announce'>,
): Promise<void> {
  const {db, userId, now} = context;
  const event = await lockEvent(context, params.id);
  requireOrganizer(event);
  refuseIf(overProblem(event, now));
  const {sent} = await db
    .selectFrom('announcements')
    .select(rowCount.as('sent'))
    .where('eventId', '=', event.id)
    .executeTakeFirstOrThrow();
  if (sent >= limits.announcementsPerEvent) {
    refuse('too_many_announcements');
  }

  await db
    .insertInto('announcements')
    .values({eventId: event.id, authorId: userId, text, createdAt: now})
    .execute();
  await tellAudience(context, [event], {
    actorId: userId,
    noticeFor: () => ({type: 'announcement', event: noticedEvent(event), text}),
  });
}

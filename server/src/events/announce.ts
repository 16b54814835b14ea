import {
  announceProblem,
  noticedEvent,
  refuseIf,
  type ParsedInput,
} from '@turnout/contract';
import type {UserContext} from '../context';
import {rowCount} from '../db/expressions';
import {tellAudience} from './audience';
import {lockEvent, requireOrganizer} from './eventRows';

export async function announce(
  context: UserContext,
  {params, body: {text}}: ParsedInput<'announce'>,
): Promise<void> {
  const {db, userId, now} = context;
  const event = await lockEvent(context, params.id);
  requireOrganizer(event);
  const {sent} = await db
    .selectFrom('announcements')
    .select(rowCount.as('sent'))
    .where('eventId', '=', event.id)
    .executeTakeFirstOrThrow();
  refuseIf(announceProblem(event, sent, now));

  await db
    .insertInto('announcements')
    .values({eventId: event.id, authorId: userId, text, createdAt: now})
    .execute();
  await tellAudience(context, [event], {
    actorId: userId,
    noticeFor: () => ({type: 'announcement', event: noticedEvent(event), text}),
  });
}

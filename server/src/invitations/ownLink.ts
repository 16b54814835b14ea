import {
  inviteProblem,
  refuseIf,
  type Link,
  type LinkStatus,
  type ParsedInput,
} from '@turnout/contract';
import type {Context, UserContext} from '../context';
import {lockEvent, viewEvent} from '../events/eventRows';
import {randomCode} from '../secrets';

export function linkWith({settings}: Context, code: string): Link {
  return {code, url: `${settings.PUBLIC_URL}/i/${code}`};
}

async function readStatus(
  context: UserContext,
  eventId: string,
): Promise<LinkStatus> {
  const row = await context.db
    .selectFrom('inviteLinks')
    .select(['code', 'turnedOff'])
    .where(eb => eb.and({eventId, senderId: context.userId}))
    .orderBy('turnedOff')
    .limit(1)
    .executeTakeFirst();
  return {
    link: row && !row.turnedOff ? linkWith(context, row.code) : null,
    turnedOff: row?.turnedOff ?? false,
  };
}

async function turnOff(
  {db, userId}: UserContext,
  eventId: string,
): Promise<void> {
  await db
    .updateTable('inviteLinks')
    .set({turnedOff: true})
    .where(eb => eb.and({eventId, senderId: userId, turnedOff: false}))
    .execute();
}

export async function getLink(
  context: UserContext,
  {params}: ParsedInput<'getLink'>,
): Promise<LinkStatus> {
  const event = await viewEvent(context, params.id);
  return readStatus(context, event.id);
}

export async function createLink(
  context: UserContext,
  {params, body}: ParsedInput<'createLink'>,
): Promise<Link> {
  const event = await lockEvent(context, params.id);
  refuseIf(inviteProblem(event, event.isOrganizer, context.now));
  const {link} = await readStatus(context, event.id);
  if (link && !body.replace) {
    return link;
  }

  await turnOff(context, event.id);
  const code = randomCode();
  await context.db
    .insertInto('inviteLinks')
    .values({code, eventId: event.id, senderId: context.userId})
    .execute();
  return linkWith(context, code);
}

export async function turnOffLink(
  context: UserContext,
  {params}: ParsedInput<'turnOffLink'>,
): Promise<void> {
  const event = await viewEvent(context, params.id);
  await turnOff(context, event.id);
}

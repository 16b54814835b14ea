import {
  holdsSeat,
  linkPreviewSchema,
  openLinkProblem,
  readCode,
  refuse,
  refuseIf,
  type AttemptKeys,
  type LinkPreview,
  type ParsedInput,
} from '@turnout/contract';
import {sql} from 'kysely';
import type {UserContext, VisitorContext} from '../context';
import {eventSummaryFields, personJson, venueJson} from '../db/json';
import {selectEvents} from '../events/eventRows';
import {blockedWith} from '../events/visibility';
import type {Reply} from '../http/Route';
import {registrationOf} from '../attendance/seats';
import {invitationColumns} from './invitationRows';

interface LiveLink {
  code: string;
  eventId: string;
  senderId: string;
}

async function findLink(
  {db, attempts, address}: VisitorContext,
  typed: string,
  keys: AttemptKeys = {},
): Promise<LiveLink> {
  const query = db
    .selectFrom('inviteLinks')
    .innerJoin('users', 'users.id', 'senderId')
    .select(['code', 'eventId', 'senderId', 'turnedOff', 'suspended'])
    .where('code', '=', readCode(typed));
  const link = await attempts.countFailure(
    {...keys, linkCodeByAddress: address},
    async () => (await query.executeTakeFirst()) ?? refuse('link_unknown'),
  );
  return link.turnedOff || link.suspended ? refuse('link_turned_off') : link;
}

export async function previewLink(
  context: VisitorContext,
  {params}: ParsedInput<'previewLink'>,
): Promise<LinkPreview> {
  const {code, eventId, senderId} = await findLink(context, params.code);
  const facts = await context.db
    .selectFrom('events')
    .innerJoin('venues', 'venues.id', 'venueId')
    .select([
      personJson(sql.val(senderId)).as('from'),
      sql`json_build_object(${eventSummaryFields})`.as('event'),
      venueJson.as('venue'),
    ])
    .where('events.id', '=', eventId)
    .executeTakeFirstOrThrow();
  // The schema strips all that is not for the public.
  return linkPreviewSchema.parse({code, ...facts});
}

async function isBlockedWithAny(
  {db, userId}: UserContext,
  others: string[],
): Promise<boolean> {
  const blocked = await db
    .selectFrom('users')
    .select('id')
    .where('id', 'in', others)
    .where('id', 'in', blockedWith(userId))
    .execute();
  return blocked.length > 0;
}

export async function openLink(
  context: UserContext,
  {params}: ParsedInput<'openLink'>,
): Promise<Reply<'openLink'>> {
  const {db, userId, now} = context;
  const {eventId, senderId} = await findLink(context, params.code, {
    linkCodeByUser: userId,
  });
  const event = await selectEvents(db)
    .where('events.id', '=', eventId)
    .forNoKeyUpdate('events')
    .executeTakeFirstOrThrow();
  const insiders = [senderId, event.hostUserId ?? senderId];
  const existing = await db
    .selectFrom('invitations')
    .select(invitationColumns)
    .where(eb => eb.and({eventId, toUserId: userId}))
    .executeTakeFirst();
  const registration = await registrationOf(context, eventId, userId);
  const opener = {
    registration,
    invitation: existing?.state ?? null,
    isBlocked: await isBlockedWithAny(context, insiders),
  };
  refuseIf(openLinkProblem(event, opener, now));

  if (existing) {
    return existing;
  }
  if (holdsSeat(registration) || insiders.includes(userId)) {
    return {eventId};
  }
  return db
    .insertInto('invitations')
    .values({eventId, fromUserId: senderId, toUserId: userId})
    .returning(invitationColumns)
    .executeTakeFirstOrThrow();
}

import {randomUUID} from 'node:crypto';
import {
  dailyLimitProblem,
  inviteNotice,
  inviteProblem,
  planInvitations,
  refuseIf,
  wholeList,
  type InvitationPlan,
  type InviteFacts,
  type ParsedInput,
} from '@turnout/contract';
import {addHours} from 'date-fns/addHours';
import {sql} from 'kysely';
import type {UserContext} from '../context';
import {
  lockSeriesPart,
  type EventRow,
  type ViewedEvent,
} from '../events/eventRows';
import {blockedWith} from '../events/visibility';
import type {Reply} from '../http/Route';
import {notifyOfDates} from '../notifications/notify';

async function gatherFacts(
  {db, userId}: UserContext,
  event: ViewedEvent,
  dates: EventRow[],
  userIds: string[],
): Promise<InviteFacts<EventRow>> {
  const eventIds = dates.map(date => date.id);
  const reachable = await db
    .selectFrom('users')
    .select('id')
    .where('id', 'in', userIds)
    .where('suspended', '=', false)
    .where('id', 'not in', blockedWith(userId))
    .where('id', 'not in', blockedWith(event.hostUserId ?? userId))
    .forKeyShare()
    .execute();
  const registrations = await db
    .selectFrom('registrations')
    .select(['eventId', 'userId', 'state'])
    .where('eventId', 'in', eventIds)
    .where('userId', 'in', userIds)
    .execute();
  const invitations = await db
    .selectFrom('invitations')
    .select(['eventId', 'toUserId as userId', 'state'])
    .where('eventId', 'in', eventIds)
    .where('toUserId', 'in', userIds)
    .execute();
  return {
    senderId: userId,
    byOrganizer: event.isOrganizer,
    dates,
    reachableIds: reachable.map(user => user.id),
    registrations,
    invitations,
  };
}

async function countAgainstDailyLimit(
  {db, userId, now}: UserContext,
  people: number,
): Promise<void> {
  const {sent} = await db
    .selectFrom('invitationSends')
    .select(sql<number>`coalesce(sum(people), 0)::int`.as('sent'))
    .where('userId', '=', userId)
    .where('expiresAt', '>', now)
    .executeTakeFirstOrThrow();
  refuseIf(dailyLimitProblem(sent, people));
  await db
    .insertInto('invitationSends')
    .values({userId, people, expiresAt: addHours(now, 24)})
    .execute();
}

async function send(
  context: UserContext,
  plans: InvitationPlan<EventRow>[],
): Promise<void> {
  const fromUserId = context.userId;
  const batchId = randomUUID();
  await countAgainstDailyLimit(context, plans.length);
  await context.db
    .insertInto('invitations')
    .values(
      plans.flatMap(({userId: toUserId, dates}) =>
        dates.map(({id}) => ({eventId: id, fromUserId, toUserId, batchId})),
      ),
    )
    .execute();
  await notifyOfDates(context, plans, {
    actorId: fromUserId,
    noticeFor: inviteNotice,
  });
}

export async function invite(
  context: UserContext,
  {params, body: {userIds, scope}}: ParsedInput<'invite'>,
): Promise<Reply<'invite'>> {
  const {event, following} = await lockSeriesPart(context, params.id, scope);
  refuseIf(inviteProblem(event, event.isOrganizer, context.now));

  const facts = await gatherFacts(
    context,
    event,
    [event, ...following],
    userIds,
  );
  const plans = planInvitations(userIds, facts);
  const invited = plans.filter(plan => plan.result === 'invited');
  if (invited.length > 0) {
    await send(context, invited);
  }
  return wholeList(plans.map(({userId, result}) => ({userId, result})));
}

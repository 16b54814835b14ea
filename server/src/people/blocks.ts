import {holdsSeat, refuse, type ParsedInput} from '@turnout/contract';
import {sql} from 'kysely';
import {leaveEvent, registrationOf} from '../attendance/seats';
import type {UserContext} from '../context';
import {anyOf} from '../db/expressions';
import {personColumns} from '../db/json';
import {paginate} from '../db/paginate';
import {lockEvents, selectEvents} from '../events/eventRows';
import type {Reply} from '../http/Route';

/** Neither keeps a seat or an invitation at what the other will host. */
async function partWays(context: UserContext, otherId: string): Promise<void> {
  const {db, userId, now} = context;
  const pair = [userId, otherId];
  const hosted = await lockEvents(
    selectEvents(db)
      .where('hostUserId', 'in', pair)
      .where('status', '=', 'scheduled'),
  );

  await db
    .deleteFrom('invitations')
    .where('toUserId', 'in', pair)
    .where('state', '=', 'pending')
    .where(eb =>
      eb('fromUserId', 'in', pair).or(
        'eventId',
        '=',
        anyOf(hosted.map(event => event.id)),
      ),
    )
    .execute();

  for (const event of hosted.filter(({start}) => start > now)) {
    const guestId = event.hostUserId === userId ? otherId : userId;
    const from = await registrationOf(context, event.id, guestId);
    if (holdsSeat(from) || from === 'waiting') {
      await leaveEvent(context, event, guestId, {from, to: 'withdrawn'});
    }
  }
}

export async function block(
  context: UserContext,
  {params}: ParsedInput<'block'>,
): Promise<void> {
  const {db, userId} = context;
  if (params.id === userId) {
    refuse('not_yourself');
  }
  await partWays(context, params.id);
  await db
    .insertInto('blocks')
    .values({userId, blockedUserId: params.id})
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

export async function unblock(
  {db, userId}: UserContext,
  {params}: ParsedInput<'unblock'>,
): Promise<void> {
  await db
    .deleteFrom('blocks')
    .where(eb => eb.and({userId, blockedUserId: params.id}))
    .execute();
}

export function listBlocked(
  {db, userId}: UserContext,
  {query}: ParsedInput<'listBlocked'>,
): Promise<Reply<'listBlocked'>> {
  const blocked = db
    .selectFrom('blocks')
    .innerJoin('users', 'users.id', 'blockedUserId')
    .select(personColumns)
    .where('userId', '=', userId);
  return paginate(
    blocked,
    {by: sql`seq`, tie: 'users.id', direction: 'desc'},
    query,
  );
}

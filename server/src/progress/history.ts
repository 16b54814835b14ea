import {
  activeWeeks,
  chartedWeeks,
  wholeList,
  type ParsedInput,
} from '@turnout/contract';
import {subWeeks} from 'date-fns/subWeeks';
import {sql} from 'kysely';
import type {UserContext} from '../context';
import {listedEventJson} from '../db/json';
import {paginate} from '../db/paginate';
import type {Reply} from '../http/Route';

export async function listActiveWeeks(
  {db, userId, now}: UserContext,
  {query}: ParsedInput<'listActiveWeeks'>,
): Promise<Reply<'listActiveWeeks'>> {
  const sessions = await db
    .selectFrom('registrations')
    .innerJoin('events', 'events.id', 'eventId')
    .select(['start', 'minutes'])
    .where('userId', '=', userId)
    .where('state', '=', 'completed')
    .where('checkOutAt', '>', subWeeks(now, chartedWeeks + 1))
    .execute();
  return wholeList(activeWeeks(sessions, query.timeZone, now));
}

export function listPointEntries(
  {db, userId}: UserContext,
  {query}: ParsedInput<'listPointEntries'>,
): Promise<Reply<'listPointEntries'>> {
  const entries = db
    .selectFrom('pointEntries')
    .innerJoin('events', 'events.id', 'eventId')
    .select(['pointEntries.id', 'kind', 'amount', 'createdAt'])
    .select(listedEventJson.as('event'))
    .where('userId', '=', userId);
  return paginate(
    entries,
    {by: sql`seq`, tie: 'userId', direction: 'desc'},
    query,
  );
}

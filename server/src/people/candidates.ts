import {
  limits,
  wholeList,
  type Candidate,
  type List,
  type ParsedInput,
} from '@turnout/contract';
import {sql, type RawBuilder} from 'kysely';
import type {UserContext} from '../context';
import {anyOf} from '../db/expressions';
import {personColumns} from '../db/json';
import {viewEvent, type ViewedEvent} from '../events/eventRows';
import {seatStateList} from '../events/visibility';
import {teammatesOf} from './games';
import {findableBy, matchNames} from './matchNames';

/** Only the organizer learns of invitations that others have sent. */
function standingAt(
  event: ViewedEvent,
  readerId: string,
): RawBuilder<Candidate['standing']> {
  return sql`case
    when exists (select from registrations
      where event_id = ${event.id} and user_id = users.id and state in ${seatStateList}) then 'going'
    when exists (select from invitations
      where event_id = ${event.id} and to_user_id = users.id
        and (${event.isOrganizer} or from_user_id = ${readerId})) then 'invited'
    end`;
}

async function listCandidates(
  context: UserContext,
  eventId: string | undefined,
  wanted: RawBuilder<boolean>,
): Promise<List<Candidate>> {
  const {db, userId} = context;
  const standing = eventId
    ? standingAt(await viewEvent(context, eventId), userId)
    : sql<null>`null`;
  const candidates = await db
    .with('teammates', () => teammatesOf(userId))
    .selectFrom('users')
    .leftJoin('teammates', 'teammates.userId', 'id')
    .select([
      ...personColumns,
      sql<number>`coalesce(games, 0)`.as('gamesTogether'),
      standing.as('standing'),
    ])
    .where(wanted)
    .where(findableBy(userId))
    .orderBy('gamesTogether', 'desc')
    .orderBy('searchName')
    .limit(limits.pageSize.max)
    .execute();
  return wholeList(candidates);
}

export function listTeammates(
  context: UserContext,
  {query}: ParsedInput<'listTeammates'>,
): Promise<List<Candidate>> {
  // Given a join and a long record, PostgreSQL would rather scan every user.
  const ids = sql`array(select user_id from teammates)`;
  return listCandidates(context, query.eventId, sql`id = any(${ids})`);
}

export async function searchPeople(
  context: UserContext,
  {query}: ParsedInput<'searchPeople'>,
): Promise<List<Candidate>> {
  const ids = await matchNames(context, query.q);
  return listCandidates(context, query.eventId, sql`id = ${anyOf(ids)}`);
}

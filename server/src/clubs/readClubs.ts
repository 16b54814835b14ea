import {
  limits,
  metresBetween,
  refuse,
  wholeList,
  type ListedEvent,
  type NearbyClub,
  type ParsedInput,
  type Venue,
} from '@turnout/contract';
import {sql, type RawBuilder, type SelectQueryBuilder} from 'kysely';
import type {UserContext} from '../context';
import {listedEventJson, venueJson} from '../db/json';
import type {Tables} from '../db/tables';
import type {Reply} from '../http/Route';
import {inRange} from '../venues/eventsInRange';

type ClubQuery = SelectQueryBuilder<
  Tables,
  'clubs',
  Omit<NearbyClub, 'nextEvent'>
>;

function selectClubs({db, userId}: UserContext): ClubQuery {
  const isListedIn = (table: 'follows' | 'clubManagers'): RawBuilder<boolean> =>
    sql`exists (select from ${sql.table(table)} where club_id = clubs.id and user_id = ${userId})`;
  return db
    .selectFrom('clubs')
    .select(['id', 'name', 'lat', 'lng'])
    .select([
      sql<number>`(select count(*)::int from follows where club_id = clubs.id)`.as(
        'followerCount',
      ),
      isListedIn('follows').as('following'),
      isListedIn('clubManagers').as('managing'),
    ]);
}

function upcomingEvents(
  now: Date,
  count: number,
): RawBuilder<ListedEvent | null> {
  return sql`(
    select ${listedEventJson} from events
    where host_club_id = clubs.id and ${inRange(now, sql`'infinity'`)}
    order by start limit ${count})`;
}

export async function listClubs(
  context: UserContext,
  {query: here}: ParsedInput<'listClubs'>,
): Promise<Reply<'listClubs'>> {
  const {userId, now} = context;
  // A flat earth is good enough to shortlist; true distances sort the result.
  const shortlist = sql<string>`(
    (select id from clubs
      order by (lat - ${here.lat}) ^ 2 + ((lng - ${here.lng}) * cosd(${here.lat})) ^ 2
      limit ${limits.nearbyClubs})
    union select club_id from follows where user_id = ${userId}
    union select club_id from club_managers where user_id = ${userId})`;
  const clubs = await selectClubs(context)
    .select(upcomingEvents(now, 1).as('nextEvent'))
    .where('id', 'in', shortlist)
    .execute();
  return wholeList(
    clubs.sort((a, b) => metresBetween(here, a) - metresBetween(here, b)),
  );
}

export async function getClub(
  context: UserContext,
  {params}: ParsedInput<'getClub'>,
): Promise<Reply<'getClub'>> {
  const venues = sql<Venue[]>`to_json(array(
    select ${venueJson} from venues
    where club_id = clubs.id and not archived order by venues.name))`;
  const events = sql<
    ListedEvent[]
  >`to_json(array${upcomingEvents(context.now, limits.pageSize.max)})`;
  const club = await selectClubs(context)
    .select(['description', venues.as('venues'), events.as('events')])
    .where('id', '=', params.id)
    .executeTakeFirst();
  return club ?? refuse('not_found');
}

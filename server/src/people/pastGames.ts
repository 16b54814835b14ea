import {limits, wholeList, type Person} from '@turnout/contract';
import {sql} from 'kysely';
import type {UserContext} from '../context';
import {personJson} from '../db/json';
import type {Reply} from '../http/Route';
import {gamesOf} from './games';
import {findableBy} from './matchNames';

export async function listPastGames({
  db,
  userId,
}: UserContext): Promise<Reply<'listPastGames'>> {
  const otherPlayers = sql`
    from registrations join users on users.id = user_id
    where event_id = events.id and state = 'completed' and ${findableBy(userId)}`;
  const players = sql<Person[]>`to_json(array(
    select ${personJson(sql`users.id`)} ${otherPlayers}
    order by seq limit ${limits.inviteesAtOnce}))`;
  const playedOrHosted = sql<string>`(${gamesOf(userId)} union
    select id from events where host_user_id = ${userId} and status = 'finished')`;

  const games = await db
    .selectFrom('events')
    .innerJoin('venues', 'venues.id', 'venueId')
    .select(['events.id', 'title', 'start', 'timeZone', players.as('players')])
    .where('events.id', 'in', playedOrHosted)
    // OFFSET 0 has each game looked up, rather than every registration scanned.
    .where(sql<boolean>`exists (select ${otherPlayers} offset 0)`)
    .orderBy('start', 'desc')
    .limit(limits.pastGames)
    .execute();
  return wholeList(games);
}

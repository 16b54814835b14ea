import {limits, userCategories} from '@turnout/contract';
import {sql, type RawBuilder} from 'kysely';

/**
 * The latest games that a user completed. Home games and volunteering are left
 * out: nobody has played with the 5,000 others in the stands.
 */
export function gamesOf(userId: string): RawBuilder<string> {
  return sql`(
    select event_id from registrations join events game on game.id = event_id
    where user_id = ${userId} and state = 'completed' and game.category = any(${userCategories})
    order by game.start desc limit ${limits.gamesRemembered})`;
}

/** Everyone who completed one of those games, and how many. */
export function teammatesOf(
  userId: string,
): RawBuilder<{userId: string; games: number}> {
  return sql`(
    select user_id, count(*)::int as games from registrations
    where event_id in ${gamesOf(userId)} and state = 'completed' and user_id <> ${userId}
    group by user_id)`;
}

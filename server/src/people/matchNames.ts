import {limits, matchesMidWord} from '@turnout/contract';
import {sql, type RawBuilder} from 'kysely';
import type {UserContext} from '../context';
import {blockedWith} from '../events/visibility';

/** The rows of `users` that someone may come across. */
export function findableBy(userId: string): RawBuilder<boolean> {
  return sql`users.id <> ${userId} and not users.suspended
    and users.id not in ${blockedWith(userId)}`;
}

/** Two letters make a trigram only at the start of a word. */
function holds(folded: string, literal: string): RawBuilder<boolean> {
  if (!matchesMidWord(folded)) {
    return sql`search_name like ${`% ${literal}%`}`;
  }
  const anywhere = sql<boolean>`search_name like ${`%${literal}%`}`;
  return folded.length > 2
    ? anywhere
    : sql`${anywhere} and string_to_array(search_name, null) @> ${[...folded]}`;
}

/**
 * Names that start with the text, by btree, then names that hold it, by
 * trigrams or characters. The latter are left unsorted, so the scan can stop early.
 */
export async function matchNames(
  {db, userId}: UserContext,
  typed: string,
): Promise<string[]> {
  const {folded} = await db
    .selectNoFrom(sql<string>`fold_name(${typed})`.as('folded'))
    .executeTakeFirstOrThrow();
  if (folded === '') {
    return [];
  }
  const literal = folded.replace(/[\\%_]/g, '\\$&');
  const prefix = `${literal}%`;
  const people = db.selectFrom('users').select('id').where(findableBy(userId));

  const found = await people
    .where('searchName', 'like', prefix)
    .orderBy('searchName')
    .limit(limits.nameSearchResults)
    .execute();
  const room = limits.nameSearchResults - found.length;
  const others =
    room > 0
      ? await people
          .where(holds(folded, literal))
          .where('searchName', 'not like', prefix)
          .limit(room)
          .execute()
      : [];
  return [...found, ...others].map(person => person.id);
}

import {refuse, type ParsedInput} from '@turnout/contract';
import {sql} from 'kysely';
import type {UserContext} from '../context';
import {personColumns} from '../db/json';
import type {Reply} from '../http/Route';
import {readTrophies} from '../progress/readProgress';
import {teammatesOf} from './games';

export async function getPerson(
  context: UserContext,
  {params: {id}}: ParsedInput<'getPerson'>,
): Promise<Reply<'getPerson'>> {
  const {db, userId} = context;
  const gamesTogether = sql<number>`coalesce(
    (select games from ${teammatesOf(userId)} teammates where user_id = ${id}), 0)`;
  const blocked = sql<boolean>`exists (
    select from blocks where user_id = ${userId} and blocked_user_id = ${id})`;
  const person = await db
    .selectFrom('users')
    .select([
      ...personColumns,
      gamesTogether.as('gamesTogether'),
      blocked.as('blocked'),
    ])
    .where('id', '=', id)
    .executeTakeFirst();
  return {
    ...(person ?? refuse('not_found')),
    trophies: await readTrophies(context, id),
  };
}

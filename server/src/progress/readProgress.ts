import {
  describeReward,
  refuse,
  rewardFor,
  type Trophy,
} from '@turnout/contract';
import type {Context, UserContext} from '../context';
import type {Reply, Sendable} from '../http/Route';
import {readCatalog} from './rewards';

export function readTrophies(
  {db}: Context,
  userId: string,
): Promise<Sendable<Trophy>[]> {
  return db
    .selectFrom('trophies')
    .select(['kind', 'tier', 'earnedAt'])
    .where('userId', '=', userId)
    .orderBy('earnedAt')
    .execute();
}

export async function getProgress(
  context: UserContext,
): Promise<Reply<'getProgress'>> {
  const {db, userId} = context;
  const [user, earned, catalog, trophies] = await Promise.all([
    db
      .selectFrom('users')
      .select(['playPoints', 'influencePoints', 'supportPoints', 'level'])
      .where('id', '=', userId)
      .executeTakeFirst(),
    db
      .selectFrom('earnedRewards')
      .selectAll()
      .where('userId', '=', userId)
      .orderBy('level', 'desc')
      .execute(),
    readCatalog(context),
    readTrophies(context, userId),
  ]);
  const score = user ?? refuse('signed_out');
  return {
    ...score,
    rewards: earned.flatMap(row => describeReward(row, catalog) ?? []),
    nextReward: rewardFor(score.level + 1, catalog),
    trophies,
  };
}

import {
  refuse,
  rewardFor,
  type EarnedReward,
  type ParsedInput,
  type Reward,
} from '@turnout/contract';
import type {Selectable} from 'kysely';
import type {Context, UserContext} from '../context';
import type {Tables} from '../db/tables';
import type {Reply, Sendable} from '../http/Route';
import {randomCode} from '../secrets';

export function readCatalog({db}: Context): Promise<Reward[]> {
  return db.selectFrom('rewards').selectAll().execute();
}

/** An unclaimed reward follows the catalog; a claimed one keeps its own text. */
export function describeReward(
  row: Selectable<Tables['earnedRewards']>,
  catalog: Reward[],
): Sendable<EarnedReward> | null {
  const {level, title, description, imageId, claimedAt, reference} = row;
  const reward =
    title !== null && description !== null && imageId !== null
      ? {level, title, description, imageId}
      : rewardFor(level, catalog);
  return reward && {...reward, claimedAt, reference};
}

export async function claimReward(
  context: UserContext,
  {params: {level}}: ParsedInput<'claimReward'>,
): Promise<Reply<'claimReward'>> {
  const {db, userId, now} = context;
  const earned = await db
    .selectFrom('earnedRewards')
    .select('claimedAt')
    .where(eb => eb.and({userId, level}))
    .executeTakeFirst();
  if (earned?.claimedAt) {
    refuse('reward_claimed');
  }
  const reward = earned && rewardFor(level, await readCatalog(context));
  const claim = {
    ...(reward ?? refuse('not_found')),
    claimedAt: now,
    reference: randomCode(),
  };
  await db
    .updateTable('earnedRewards')
    .set(claim)
    .where(eb => eb.and({userId, level}))
    .execute();
  return claim;
}

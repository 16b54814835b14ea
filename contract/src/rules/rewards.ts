import {refuse} from '../errors/ApiError';
import type {Reward} from '../schemas/progress';
import {rewardFor} from './levels';

interface Claim {
  claimedAt: Date | null;
  reference: string | null;
}

/** A level reached. The texts are set when its reward is claimed. */
interface LevelRecord extends Claim {
  level: number;
  title: string | null;
  description: string | null;
  imageId: string | null;
}

/** An unclaimed reward follows the catalog; a claimed one keeps its own text. */
export function describeReward(
  {level, title, description, imageId, claimedAt, reference}: LevelRecord,
  catalog: Reward[],
): (Reward & Claim) | null {
  const reward =
    title !== null && description !== null && imageId !== null
      ? {level, title, description, imageId}
      : rewardFor(level, catalog);
  return reward && {...reward, claimedAt, reference};
}

/** Throws unless the level is reached, has a reward, and is unclaimed. */
export function claimableReward(
  record: Pick<LevelRecord, 'level' | 'claimedAt'> | undefined,
  catalog: Reward[],
): Reward {
  if (record?.claimedAt) {
    refuse('reward_claimed');
  }
  return (record && rewardFor(record.level, catalog)) ?? refuse('not_found');
}

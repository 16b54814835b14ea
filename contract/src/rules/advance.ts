import type {Earning} from '../schemas/attendance';
import type {Notice} from '../schemas/notifications';
import type {TrophySlot} from '../schemas/progress';
import {levelAt, levelsCrossed} from './levels';
import {addEarnings, totalPoints, type PointTotals} from './points';
import {trophiesCrossed} from './trophies';

export interface Advance {
  score: PointTotals & {level: number};
  newLevels: number[];
  newTrophies: TrophySlot[];
}

/** All that follows for one person from earning points. */
export function advance(before: PointTotals, earnings: Earning[]): Advance {
  const after = addEarnings(before, earnings);
  return {
    score: {...after, level: levelAt(totalPoints(after))},
    newLevels: levelsCrossed(totalPoints(before), totalPoints(after)),
    newTrophies: trophiesCrossed(before, after),
  };
}

/** One notice for each level and trophy crossed. */
export function milestoneNotices({
  newLevels,
  newTrophies,
}: Advance): {targetId: string; notice: Notice}[] {
  return [
    ...newLevels.map(level => ({
      targetId: String(level),
      notice: {type: 'level_up' as const, level},
    })),
    ...newTrophies.map(trophy => ({
      targetId: `${trophy.kind}:${trophy.tier}`,
      notice: {type: 'trophy' as const, ...trophy},
    })),
  ];
}

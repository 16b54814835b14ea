import type {Earning} from '../schemas/attendance';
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

import {
  trophyKinds,
  trophyTiers,
  type PointKind,
  type TrophyKind,
  type TrophySlot,
  type TrophyTier,
} from '../schemas/progress';
import {pointsOf, type PointTotals} from './points';

export const trophyThresholds: Record<TrophyTier, number> = {
  bronze: 1_000,
  silver: 5_000,
  gold: 20_000,
};

export const trophyPointKinds: Record<TrophyKind, PointKind> = {
  player: 'play',
  influencer: 'influence',
  supporter: 'support',
};

export function trophiesCrossed(
  before: PointTotals,
  after: PointTotals,
): TrophySlot[] {
  const reaches = (totals: PointTotals, {kind, tier}: TrophySlot): boolean =>
    pointsOf(totals, trophyPointKinds[kind]) >= trophyThresholds[tier];
  return trophyKinds
    .flatMap(kind => trophyTiers.map(tier => ({kind, tier})))
    .filter(slot => reaches(after, slot) && !reaches(before, slot));
}

/** The tier that these points lead to next; none once Gold is reached. */
export function nextTier(points: number): TrophyTier | undefined {
  return trophyTiers.find(tier => points < trophyThresholds[tier]);
}

/** The highest tier that has been won of a kind. */
export function bestTier(
  trophies: TrophySlot[],
  kind: TrophyKind,
): TrophyTier | undefined {
  return trophyTiers
    .filter(tier =>
      trophies.some(won => won.kind === kind && won.tier === tier),
    )
    .at(-1);
}

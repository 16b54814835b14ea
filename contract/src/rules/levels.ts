import type {Reward} from '../schemas/progress';

const levelStep = 250;

export function pointsForLevel(level: number): number {
  return (levelStep * level * (level - 1)) / 2;
}

/** The inverse of `pointsForLevel`, rounded down. */
export function levelAt(total: number): number {
  return Math.floor((1 + Math.sqrt(1 + (8 * total) / levelStep)) / 2);
}

export function levelsCrossed(before: number, after: number): number[] {
  const from = levelAt(before);
  return Array.from({length: levelAt(after) - from}, (_, i) => from + i + 1);
}

interface LevelProgress {
  level: number;
  pointsToNext: number;
  /** From 0 to 1. */
  fraction: number;
}

export function levelProgress(total: number): LevelProgress {
  const level = levelAt(total);
  const floor = pointsForLevel(level);
  const next = pointsForLevel(level + 1);
  return {
    level,
    pointsToNext: next - total,
    fraction: (total - floor) / (next - floor),
  };
}

/** The catalog's entry for a level, else its last; null if it is empty. */
export function rewardFor(level: number, catalog: Reward[]): Reward | null {
  const entry =
    catalog.find(reward => reward.level === level) ??
    [...catalog].sort((a, b) => b.level - a.level)[0];
  return entry ? {...entry, level} : null;
}

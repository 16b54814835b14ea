import type {Earning} from '../schemas/attendance';
import type {Category} from '../schemas/events';
import type {PointKind} from '../schemas/progress';

export type PointTotals = Record<`${PointKind}Points`, number>;

const pointKindOf: Record<Category, PointKind> = {
  play: 'play',
  training: 'play',
  home_game: 'support',
  volunteer: 'support',
};

/** How many others must complete an event for its host to earn Influence. */
export const influenceQuorum = 2;

export function pointsOf(totals: PointTotals, kind: PointKind): number {
  return totals[`${kind}Points`];
}

export function totalPoints(totals: PointTotals): number {
  return totals.playPoints + totals.influencePoints + totals.supportPoints;
}

export function addEarnings(
  totals: PointTotals,
  earnings: Earning[],
): PointTotals {
  const {playPoints, influencePoints, supportPoints} = totals;
  const sum = {playPoints, influencePoints, supportPoints};
  for (const {kind, amount} of earnings) {
    sum[`${kind}Points`] += amount;
  }
  return sum;
}

export interface Award extends Earning {
  userId: string;
}

interface PayingEvent {
  category: Category;
  durationMin: number;
  hostUserId: string | null;
}

export interface Completion {
  userId: string;
  minutes: number | null;
}

/**
 * What an event owes for these completions, when `othersCompleted` people
 * besides its host have completed it. Each award is to be paid once.
 */
export function awardsFor(
  {category, durationMin, hostUserId}: PayingEvent,
  completions: Completion[],
  othersCompleted: number,
): Award[] {
  const awards = completions.flatMap(({userId, minutes}): Award[] =>
    minutes ? [{userId, kind: pointKindOf[category], amount: minutes}] : [],
  );
  if (hostUserId && othersCompleted >= influenceQuorum) {
    awards.push({userId: hostUserId, kind: 'influence', amount: durationMin});
  }
  return awards;
}

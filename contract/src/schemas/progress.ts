import * as z from 'zod';
import {countSchema, instantSchema} from './common';

export const pointKinds = ['play', 'influence', 'support'] as const;
export type PointKind = (typeof pointKinds)[number];

export const trophyKinds = ['player', 'influencer', 'supporter'] as const;
export type TrophyKind = (typeof trophyKinds)[number];

export const trophyTiers = ['bronze', 'silver', 'gold'] as const;
export type TrophyTier = (typeof trophyTiers)[number];

export const trophySlotSchema = z.object({
  kind: z.enum(trophyKinds),
  tier: z.enum(trophyTiers),
});
export type TrophySlot = z.infer<typeof trophySlotSchema>;

export const trophySchema = trophySlotSchema.extend({earnedAt: instantSchema});
export type Trophy = z.infer<typeof trophySchema>;

/** The pictures that the app can draw for a reward. Any other id is a gift. */
export const rewardImageIds = [
  'badge',
  'star',
  'flame',
  'medal',
  'crown',
  'ticket',
  'bottle',
  'shirt',
  'coffee',
  'gift',
] as const;
export type RewardImageId = (typeof rewardImageIds)[number];

const rewardSchema = z.object({
  level: z.int(),
  title: z.string(),
  description: z.string(),
  imageId: z.string(),
});
export type Reward = z.infer<typeof rewardSchema>;

export const earnedRewardSchema = rewardSchema.extend({
  claimedAt: instantSchema.nullable(),
  reference: z.string().nullable().describe('The voucher, once claimed.'),
});
export type EarnedReward = z.infer<typeof earnedRewardSchema>;

export const progressSchema = z.object({
  playPoints: countSchema,
  influencePoints: countSchema,
  supportPoints: countSchema,
  level: z.int(),
  rewards: z.array(earnedRewardSchema).describe('Highest level first.'),
  nextReward: rewardSchema.nullable(),
  trophies: z.array(trophySchema),
});
export type Progress = z.infer<typeof progressSchema>;

export const activeWeekSchema = z.object({
  monday: z.iso.date(),
  minutes: countSchema,
});
export type ActiveWeek = z.infer<typeof activeWeekSchema>;

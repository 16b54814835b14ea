import * as z from 'zod';
import {pointEntrySchema} from '../schemas/attendance';
import {
  fromText,
  listOf,
  pageQuerySchema,
  timeZoneSchema,
} from '../schemas/common';
import {
  activeWeekSchema,
  earnedRewardSchema,
  progressSchema,
} from '../schemas/progress';
import type {EndpointGroup} from './Endpoint';

export const progressEndpoints = {
  getProgress: {
    method: 'GET',
    path: '/me/progress',
    summary: 'Totals, level, rewards and trophies',
    response: progressSchema,
  },
  listActiveWeeks: {
    method: 'GET',
    path: '/me/active-weeks',
    summary: 'Active minutes in each of the last eight weeks, oldest first',
    query: z.object({timeZone: timeZoneSchema.default('UTC')}),
    response: listOf(activeWeekSchema),
  },
  listPointEntries: {
    method: 'GET',
    path: '/me/points',
    summary: 'Points by event, newest first',
    query: pageQuerySchema,
    response: listOf(pointEntrySchema),
  },
  claimReward: {
    method: 'POST',
    path: '/me/rewards/:level/claim',
    summary: 'Claim a level’s reward, once',
    params: z.object({level: fromText(z.int32())}),
    response: earnedRewardSchema,
  },
} as const satisfies EndpointGroup;

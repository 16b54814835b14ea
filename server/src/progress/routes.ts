import type {Routes} from '../http/Route';
import {listActiveWeeks, listPointEntries} from './history';
import {getProgress} from './readProgress';
import {claimReward} from './rewards';

export const progressRoutes = {
  getProgress,
  listActiveWeeks,
  listPointEntries,
  claimReward,
} satisfies Partial<Routes>;

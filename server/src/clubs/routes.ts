import type {Routes} from '../http/Route';
import {followClub, unfollowClub} from './follow';
import {getClub, listClubs} from './readClubs';

export const clubRoutes = {
  listClubs,
  getClub,
  followClub,
  unfollowClub,
} satisfies Partial<Routes>;

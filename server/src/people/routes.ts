import type {Routes} from '../http/Route';
import {block, listBlocked, unblock} from './blocks';
import {listTeammates, searchPeople} from './candidates';
import {listPastGames} from './pastGames';
import {getPerson} from './personCard';
import {reportEvent, reportPerson} from './reports';

export const peopleRoutes = {
  searchPeople,
  listTeammates,
  listPastGames,
  getPerson,
  listBlocked,
  block,
  unblock,
  reportPerson,
  reportEvent,
} satisfies Partial<Routes>;

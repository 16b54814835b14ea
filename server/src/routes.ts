import {accountRoutes} from './accounts/routes';
import {attendanceRoutes} from './attendance/routes';
import {clubRoutes} from './clubs/routes';
import {eventRoutes} from './events/routes';
import type {Routes} from './http/Route';
import {invitationRoutes} from './invitations/routes';
import {notificationRoutes} from './notifications/routes';
import {peopleRoutes} from './people/routes';
import {progressRoutes} from './progress/routes';
import {venueRoutes} from './venues/routes';

/** Its type demands a use case for every endpoint of the contract. */
export const routes: Routes = {
  ...accountRoutes,
  ...venueRoutes,
  ...eventRoutes,
  ...attendanceRoutes,
  ...invitationRoutes,
  ...peopleRoutes,
  ...clubRoutes,
  ...progressRoutes,
  ...notificationRoutes,
};

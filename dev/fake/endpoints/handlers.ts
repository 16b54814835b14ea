import type {Handlers} from '../context';
import {attendanceHandlers} from './attendance';
import {authHandlers} from './auth';
import {blockHandlers} from './blocks';
import {getCalendarFile} from './calendarFile';
import {clubHandlers} from './clubs';
import {eventHandlers} from './events';
import {invitationHandlers} from './invitations';
import {invite} from './invite';
import {linkHandlers} from './links';
import {notificationHandlers} from './notifications';
import {peopleHandlers} from './people';
import {profileHandlers} from './profile';
import {progressHandlers} from './progress';
import {venueHandlers} from './venues';

/** Its type demands a handler for every endpoint of the contract. */
export const handlers: Handlers = {
  ...authHandlers,
  ...profileHandlers,
  ...venueHandlers,
  ...eventHandlers,
  getCalendarFile,
  ...attendanceHandlers,
  invite,
  ...invitationHandlers,
  ...linkHandlers,
  ...peopleHandlers,
  ...blockHandlers,
  ...clubHandlers,
  ...progressHandlers,
  ...notificationHandlers,
};

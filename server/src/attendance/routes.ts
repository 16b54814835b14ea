import {thenReadEvent} from '../events/readEvent';
import type {Routes} from '../http/Route';
import {listActivities} from './activities';
import {listAttendees, removeAttendee} from './attendees';
import {checkIn} from './checkIn';
import {checkOut} from './checkOut';
import {register, unregister} from './register';
import {joinWaitingList, leaveWaitingList} from './waitingList';

export const attendanceRoutes = {
  register: thenReadEvent(register),
  unregister: thenReadEvent(unregister),
  joinWaitingList: thenReadEvent(joinWaitingList),
  leaveWaitingList: thenReadEvent(leaveWaitingList),
  checkIn: thenReadEvent(checkIn),
  checkOut: thenReadEvent(checkOut),
  removeAttendee: thenReadEvent(removeAttendee),
  listAttendees,
  listActivities,
} satisfies Partial<Routes>;

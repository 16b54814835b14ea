import type {Routes} from '../http/Route';
import {announce} from './announce';
import {getCalendarFile} from './calendarFile';
import {cancelEvent} from './cancelEvent';
import {createEvent} from './createEvent';
import {editEvent} from './editEvent';
import {readEvent, thenReadEvent} from './readEvent';

export const eventRoutes = {
  createEvent: {run: createEvent, read: readEvent},
  getEvent: (context, {params}) => readEvent(context, params.id),
  editEvent: thenReadEvent(editEvent),
  cancelEvent: thenReadEvent(cancelEvent),
  announce: thenReadEvent(announce),
  getCalendarFile,
} satisfies Partial<Routes>;

import * as z from 'zod';
import {eventDetailSchema} from '../schemas/eventDetail';
import {
  announcementDraftSchema,
  cancellationSchema,
  eventChangesSchema,
  eventDraftSchema,
} from '../schemas/hosting';
import {byId, type EndpointGroup} from './Endpoint';

/** An act on an event answers with the event as it then stands. */
export const onEvent = {params: byId, response: eventDetailSchema};

export const eventEndpoints = {
  createEvent: {
    method: 'POST',
    path: '/events',
    summary: 'Create an event or a weekly series; answers with its first date',
    body: eventDraftSchema,
    response: eventDetailSchema,
    creates: true,
  },
  getEvent: {
    method: 'GET',
    path: '/events/:id',
    summary: 'An event, as the reader may see it',
    ...onEvent,
  },
  editEvent: {
    method: 'PATCH',
    path: '/events/:id',
    summary: 'Change the fields sent',
    body: eventChangesSchema,
    ...onEvent,
  },
  cancelEvent: {
    method: 'POST',
    path: '/events/:id/cancel',
    summary: 'Cancel before the start',
    body: cancellationSchema,
    ...onEvent,
  },
  announce: {
    method: 'POST',
    path: '/events/:id/announcements',
    summary: 'Send everyone a short message',
    body: announcementDraftSchema,
    ...onEvent,
  },
  getCalendarFile: {
    method: 'GET',
    path: '/events/:id/calendar.ics',
    summary: 'The event as an iCalendar file',
    params: byId,
    response: z.string(),
    contentType: 'text/calendar; charset=utf-8',
  },
} as const satisfies EndpointGroup;

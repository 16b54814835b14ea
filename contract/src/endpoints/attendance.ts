import * as z from 'zod';
import {activitySchema, attendeeSchema, fixSchema} from '../schemas/attendance';
import {idSchema, listOf, pageQuerySchema} from '../schemas/common';
import {byId, type EndpointGroup} from './Endpoint';
import {onEvent} from './events';

export const attendanceEndpoints = {
  register: {
    method: 'PUT',
    path: '/events/:id/registration',
    summary: 'Take a seat',
    ...onEvent,
  },
  unregister: {
    method: 'DELETE',
    path: '/events/:id/registration',
    summary: 'Give up a seat before the start',
    ...onEvent,
  },
  joinWaitingList: {
    method: 'PUT',
    path: '/events/:id/waiting',
    summary: 'Queue for a seat at a full event',
    ...onEvent,
  },
  leaveWaitingList: {
    method: 'DELETE',
    path: '/events/:id/waiting',
    summary: 'Leave the queue',
    ...onEvent,
  },
  checkIn: {
    method: 'POST',
    path: '/events/:id/check-in',
    summary: 'Check in at the venue',
    body: fixSchema,
    ...onEvent,
  },
  checkOut: {
    method: 'POST',
    path: '/events/:id/check-out',
    summary: 'Check out and get paid; before the start, undo the check-in',
    ...onEvent,
  },
  listAttendees: {
    method: 'GET',
    path: '/events/:id/attendees',
    summary: 'Who is going or, for the organizer, waiting; in order of joining',
    params: byId,
    query: pageQuerySchema.extend({
      list: z.enum(['going', 'waiting']).default('going'),
    }),
    response: listOf(attendeeSchema),
  },
  removeAttendee: {
    method: 'DELETE',
    path: '/events/:id/attendees/:userId',
    summary: 'Remove someone who has not checked in',
    ...onEvent,
    params: byId.extend({userId: idSchema}),
  },
  listActivities: {
    method: 'GET',
    path: '/me/activities',
    summary:
      'Joined and hosted events: soonest first, or past ones newest first',
    query: pageQuerySchema.extend({
      when: z
        .enum(['upcoming', 'past'])
        .default('upcoming')
        .describe('An event is past once it has ended or one has checked out.'),
    }),
    response: listOf(activitySchema),
  },
} as const satisfies EndpointGroup;

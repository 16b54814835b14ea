import {countSchema, listOf, pageQuerySchema} from '../schemas/common';
import {notificationSchema} from '../schemas/notifications';
import {byId, type EndpointGroup} from './Endpoint';

export const notificationEndpoints = {
  listNotifications: {
    method: 'GET',
    path: '/me/notifications',
    summary: 'Every notification, newest first',
    query: pageQuerySchema,
    response: listOf(notificationSchema).extend({unreadCount: countSchema}),
  },
  markRead: {
    method: 'POST',
    path: '/me/notifications/:id/read',
    summary: 'Mark one notification read',
    params: byId,
  },
  markAllRead: {
    method: 'POST',
    path: '/me/notifications/read',
    summary: 'Mark every notification read',
  },
  listCelebrations: {
    method: 'GET',
    path: '/me/celebrations',
    summary: 'Level and trophy notifications not yet celebrated, oldest first',
    response: listOf(notificationSchema),
  },
  markCelebrated: {
    method: 'DELETE',
    path: '/me/celebrations/:id',
    summary: 'Note that a celebration was shown',
    params: byId,
  },
} as const satisfies EndpointGroup;

import type {Routes} from '../http/Route';
import {
  listCelebrations,
  listNotifications,
  markAllRead,
  markOne,
} from './inbox';

export const notificationRoutes = {
  listNotifications,
  markRead: (context, {params}) => markOne(context, params.id, 'read'),
  markAllRead,
  listCelebrations,
  markCelebrated: (context, {params}) =>
    markOne(context, params.id, 'celebrated'),
} satisfies Partial<Routes>;

import type {Notification} from '@turnout/contract';
import {usePages, type Pages} from '../api/usePages';
import {useRead} from '../api/useRead';
import {useWrite, type Write} from '../api/useWrite';

export function useNotifications(): Pages<Notification> {
  return usePages('listNotifications', {query: {}});
}

export function useUnreadCount(): number {
  return (
    useRead('listNotifications', {query: {limit: 1}}).data?.unreadCount ?? 0
  );
}

export function useMarkRead(): Write<'markRead', string> {
  return useWrite('markRead', id => ({params: {id}}), {
    refreshes: ['listNotifications'],
  });
}

export function useMarkAllRead(): Write<'markAllRead'> {
  return useWrite('markAllRead', () => ({}), {
    refreshes: ['listNotifications'],
  });
}

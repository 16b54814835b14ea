import {useRead} from '../api/useRead';

export function useUnreadCount(): number {
  return (
    useRead('listNotifications', {query: {limit: 1}}).data?.unreadCount ?? 0
  );
}

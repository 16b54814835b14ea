import {toLocalDay, type LocalDay, type Notification} from '@turnout/contract';

export interface InboxRow {
  notification: Notification;
  /** Set on the first row of each day. */
  opensDay: LocalDay | null;
}

export function inboxRows(
  notifications: Notification[],
  timeZone: string,
): InboxRow[] {
  let previousDay: LocalDay | undefined;
  return notifications.map(notification => {
    const day = toLocalDay(notification.createdAt, timeZone);
    const opensDay = day === previousDay ? null : day;
    previousDay = day;
    return {notification, opensDay};
  });
}

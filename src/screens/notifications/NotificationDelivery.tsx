import {useDeviceToken} from '../../hooks/notifications/useDeviceToken';
import {useIncomingNotifications} from '../../hooks/notifications/useIncomingNotifications';
import {usePermissionPrompt} from '../../hooks/notifications/usePermissionPrompt';
import {useReminders} from '../../hooks/notifications/useReminders';

/** Mounted once, beside the navigator, so that its updates redraw no screen. */
export function NotificationDelivery(): null {
  useDeviceToken();
  useIncomingNotifications();
  usePermissionPrompt();
  useReminders();
  return null;
}

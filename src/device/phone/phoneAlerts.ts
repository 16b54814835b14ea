import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  TriggerType,
} from '@notifee/react-native';
import type {AlertService, Reminder} from '../alerts';
import type {LocalNotification} from '../push';
import {watchNotificationTaps} from './notificationTaps';
import {openChannel, toSystemNotification} from './systemNotification';

/** Android allows an app fifty, and iOS sixty-four. */
const MAX_REMINDERS = 50;
/** notifee refuses a time that has passed by the moment it is handed over. */
const MARGIN_MS = 5_000;

export async function showNotification(
  notification: LocalNotification,
): Promise<void> {
  const channelId = await openChannel('activity');
  await notifee.displayNotification(
    toSystemNotification(notification, channelId),
  );
}

async function replaceReminders(reminders: readonly Reminder[]): Promise<void> {
  await notifee.cancelTriggerNotifications();
  const channelId = await openChannel('reminders');
  const {android} = await notifee.getNotificationSettings();
  // Without the user's leave for exact alarms, notifee uses WorkManager.
  const alarmManager =
    android.alarm === AndroidNotificationSetting.ENABLED
      ? {alarmManager: {type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE}}
      : {};
  const soonest = reminders
    .filter(({at}) => at.getTime() > Date.now() + MARGIN_MS)
    .sort((a, b) => a.at.getTime() - b.at.getTime())
    .slice(0, MAX_REMINDERS);

  await Promise.all(
    soonest.map(reminder =>
      notifee.createTriggerNotification(
        toSystemNotification(reminder, channelId),
        {
          type: TriggerType.TIMESTAMP,
          timestamp: reminder.at.getTime(),
          ...alarmManager,
        },
      ),
    ),
  );
}

export function createPhoneAlerts(): AlertService {
  // One change at a time, or a slow one could bring back what the next removed.
  let lastChange = Promise.resolve();
  const inTurn = (change: () => Promise<void>): Promise<void> =>
    (lastChange = lastChange.then(change, change));

  return {
    async requestPermission() {
      const {authorizationStatus} = await notifee.requestPermission();
      return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
    },
    onOpen: watchNotificationTaps(),
    setReminders: reminders => inTurn(() => replaceReminders(reminders)),
    clear: () => inTurn(() => notifee.cancelAllNotifications()),
  };
}

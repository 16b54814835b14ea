import notifee, {
  AndroidImportance,
  AndroidStyle,
  type Notification,
} from '@notifee/react-native';
import {t} from 'i18next';
import {Platform} from 'react-native';
import type {LocalNotification} from '../push';

/** Android lets the user silence each channel. Creating one again is harmless. */
export async function openChannel(
  id: 'activity' | 'reminders',
): Promise<string> {
  await notifee.createChannel({
    id,
    name: t(`device.channels.${id}`),
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  return id;
}

/** On Android notifee reads a title or body as HTML. */
function asPlainText(text: string): string {
  return Platform.OS === 'android'
    ? text
        .replaceAll('&', '&amp;')
        .replaceAll('<', '&lt;')
        .replaceAll('\n', '<br>')
    : text;
}

export function toSystemNotification(
  {id, title, body, path}: LocalNotification,
  channelId: string,
): Notification {
  return {
    id,
    title: asPlainText(title),
    body: asPlainText(body),
    data: {path},
    android: {
      channelId,
      smallIcon: 'ic_notification',
      // Without it a tap would not bring the app forward.
      pressAction: {id: 'default'},
      onlyAlertOnce: true,
      style: {type: AndroidStyle.BIGTEXT, text: asPlainText(body || title)},
    },
    ios: {sound: 'default'},
  };
}

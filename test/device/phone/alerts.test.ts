import {AlarmType, EventType} from '@notifee/react-native';
import {waitFor} from '@testing-library/react-native';
import {DeviceEventEmitter, Platform} from 'react-native';
import {
  createPhoneAlerts,
  showNotification,
} from '../../../src/device/phone/phoneAlerts';
import {nativeModules} from '../../support/phone/nativeModules';
import {notice, reminderIn} from '../../support/reminders';

const system = nativeModules.NotifeeApiModule;
const scheduledIds = () =>
  system.createTriggerNotification.mock.calls.map(([{id}]) => id);
const send = (type: EventType, path: string) =>
  DeviceEventEmitter.emit('app.notifee.notification-event', {
    type,
    detail: {notification: {data: {path}}},
  });

test('shows a notification that carries its path', async () => {
  await showNotification(notice);
  expect(system.displayNotification.mock.lastCall[0]).toMatchObject({
    id: 'n1',
    title: 'Futsal',
    data: {path: '/events/1'},
    ...Platform.select({
      android: {
        android: {
          channelId: 'activity',
          pressAction: {launchActivity: 'default'},
        },
      },
    }),
  });
});

test('markup in a title stays text', async () => {
  await showNotification({...notice, title: '<b>5 & 5'});
  expect(system.displayNotification.mock.lastCall[0].title).toBe(
    Platform.select({ios: '<b>5 & 5', android: '&lt;b>5 &amp; 5'}),
  );
});

test('asks for permission only when told to, and reports a refusal', async () => {
  const alerts = createPhoneAlerts();
  await alerts.setReminders([reminderIn(5)]);
  expect(system.requestPermission).not.toHaveBeenCalled();

  expect(await alerts.requestPermission()).toBe(true);
  system.requestPermission.mockResolvedValueOnce({authorizationStatus: 0});
  expect(await alerts.requestPermission()).toBe(false);
});

describe('reminders', () => {
  test('replace the earlier ones, leaving out those that are past', async () => {
    const coming = reminderIn(30);
    await createPhoneAlerts().setReminders([reminderIn(-1), coming]);

    expect(system.cancelTriggerNotifications).toHaveBeenCalledTimes(1);
    expect(scheduledIds()).toEqual(['in-30']);
    expect(system.createTriggerNotification.mock.lastCall[1]).toMatchObject({
      timestamp: coming.at.getTime(),
      alarmManager: {type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE},
    });
  });

  test('are the soonest fifty', async () => {
    await createPhoneAlerts().setReminders(
      Array.from({length: 70}, (_, index) => reminderIn(70 - index)),
    );
    expect(scheduledIds()).toEqual(
      Array.from({length: 50}, (_, index) => `in-${index + 1}`),
    );
  });

  test('do not outlive a sign-out that comes while they are being set', async () => {
    const alerts = createPhoneAlerts();
    await Promise.all([alerts.setReminders([reminderIn(5)]), alerts.clear()]);

    const [scheduled] =
      system.createTriggerNotification.mock.invocationCallOrder;
    const [cleared] = system.cancelAllNotifications.mock.invocationCallOrder;
    expect(cleared).toBeGreaterThan(scheduled);
  });

  test('can be set again after a failure', async () => {
    const alerts = createPhoneAlerts();
    system.cancelTriggerNotifications.mockRejectedValueOnce(new Error('busy'));
    await expect(alerts.setReminders([])).rejects.toThrow('busy');

    await alerts.setReminders([reminderIn(5)]);
    expect(scheduledIds()).toEqual(['in-5']);
  });
});

describe('taps', () => {
  const open = jest.fn();

  test('open the path, which swiping away does not', () => {
    const stop = createPhoneAlerts().onOpen(open);
    send(EventType.DISMISSED, '/events/1');
    send(EventType.PRESS, '/events/2');
    stop();
    expect(open.mock.calls).toEqual([['/events/2']]);
  });

  test('wait for the app to listen, and open once', () => {
    const alerts = createPhoneAlerts();
    send(EventType.PRESS, '/events/3');
    alerts.onOpen(open)();
    alerts.onOpen(open)();
    expect(open.mock.calls).toEqual([['/events/3']]);
  });
});

if (Platform.OS === 'android') {
  test('the tap that launched the app opens its path', async () => {
    const open = jest.fn();
    system.getInitialNotification.mockResolvedValueOnce({
      notification: {data: {path: '/events/4'}},
    });
    createPhoneAlerts().onOpen(open);
    await waitFor(() => expect(open.mock.calls).toEqual([['/events/4']]));
  });

  test('reminders use no exact alarm where it is not allowed', async () => {
    system.getNotificationSettings.mockResolvedValueOnce({android: {alarm: 0}});
    await createPhoneAlerts().setReminders([reminderIn(5)]);
    expect(
      system.createTriggerNotification.mock.lastCall[1].alarmManager,
    ).toBeUndefined();
  });
}

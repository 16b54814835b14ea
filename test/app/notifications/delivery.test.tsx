import {EventType} from '@notifee/react-native';
import {act, screen, userEvent, waitFor} from '@testing-library/react-native';
import {millisecondsInHour} from 'date-fns/constants';
import {DeviceEventEmitter} from 'react-native';
import {useAlertSetup} from '../../../src/store/alertSetup';
import {setSessionToken} from '../../../src/store/session';
import {at} from '../../support/chicago';
import {openFakeBackend} from '../../support/fakeBackend';
import {launchApp} from '../../support/phone/launchApp';
import {nativeModules} from '../../support/phone/nativeModules';
import {hostedGame} from '../../support/scenes';
import {townOn} from '../../support/Town';

const town = townOn(openFakeBackend);
const system = nativeModules.NotifeeApiModule;
/** When each reminder that the phone now holds is due, by id. */
const reminders = new Map();
let maya;

beforeEach(async () => {
  maya = await town.signUp('Maya');
  reminders.clear();
  system.createTriggerNotification.mockImplementation(
    async ({id}, {timestamp}) => reminders.set(id, timestamp),
  );
  system.cancelTriggerNotifications.mockImplementation(async () =>
    reminders.clear(),
  );
  system.cancelAllNotifications.mockImplementation(async () =>
    reminders.clear(),
  );
});

async function openApp(path = 'notifications') {
  await launchApp(town.backend, {as: maya, link: `turnout://${path}`});
  await waitFor(() =>
    expect(system.getNotificationSettings).toHaveBeenCalled(),
  );
}

test('notifee shows a push, and a tap opens its target and marks it read', async () => {
  const {host, event} = await hostedGame(town);
  await openApp();

  await act(() => host.invite(event, [maya]));
  expect(
    await screen.findByText('Hana invited you to Pickup floorball'),
  ).toBeOnTheScreen();
  const [notification] = system.displayNotification.mock.lastCall;
  expect(notification.title).toBe('Hana invited you to Pickup floorball');

  await act(async () =>
    DeviceEventEmitter.emit('app.notifee.notification-event', {
      type: EventType.PRESS,
      detail: {notification},
    }),
  );
  expect(
    await screen.findByRole('heading', {name: event.title}),
  ).toBeOnTheScreen();
  expect(await maya.notifications()).toMatchObject([{read: true}]);
});

test('a new level gets its celebration and no push over it', async () => {
  await town.givePoints(maya, 'play', 240);
  const {event} = await hostedGame(town, {start: at('12:00')}, [maya]);
  await maya.checkIn(event);
  await openApp();

  await act(() => town.moveTo(at('13:00')));

  expect(await screen.findByText('Not now')).toBeOnTheScreen();
  expect(system.displayNotification).not.toHaveBeenCalled();
});

test('a reminder is due as check-in opens, however wrong the phone’s clock is', async () => {
  const {event} = await hostedGame(town, {start: at('18:15')}, [maya]);
  await openApp();

  const wait = reminders.get(`reminder:${event.id}`) - Date.now();
  expect(wait / millisecondsInHour).toBeCloseTo(6, 1);
});

test('the server’s reminder takes the place of the phone’s', async () => {
  await hostedGame(town, {}, [maya]);
  await openApp();
  const [{id, title, body}] = system.createTriggerNotification.mock.lastCall;

  await act(() => town.moveTo(at('17:45')));

  expect(await screen.findByText(title)).toBeOnTheScreen();
  expect(system.displayNotification.mock.calls).toMatchObject([
    [{id, title, body}],
  ]);
});

test('the reminder of a cancelled or left event goes at the next sync', async () => {
  const cancelled = await hostedGame(town, {}, [maya]);
  const left = await hostedGame(town, {}, [maya]);
  const kept = await hostedGame(town, {}, [maya]);
  await openApp();
  expect(reminders.size).toBe(3);

  await maya.on(left.event, 'unregister');
  await act(() => cancelled.host.on(cancelled.event, 'cancelEvent', {}));

  await waitFor(() =>
    expect([...reminders.keys()]).toEqual([`reminder:${kept.event.id}`]),
  );
});

test('sign-out clears the reminders and the device’s token', async () => {
  await hostedGame(town, {}, [maya]);
  await openApp();
  expect(reminders.size).toBe(1);
  expect(useAlertSetup.getState().deviceToken).toHaveLength(36);

  await act(async () => setSessionToken(null));

  expect(
    await screen.findByRole('button', {name: 'Sign in'}),
  ).toBeOnTheScreen();
  expect(reminders.size).toBe(0);
  expect(useAlertSetup.getState().deviceToken).toBeNull();
});

test('permission is not asked for at launch, but once, at the first follow', async () => {
  const club = await town.addClub();
  await openApp(`clubs/${club.id}`);
  const follow = () =>
    screen.findByRole('button', {name: 'Follow Lakeside FC'});
  const unfollow = () => screen.findByRole('button', {name: /^Unfollow/});
  await follow();
  expect(system.requestPermission).not.toHaveBeenCalled();

  for (const button of [follow, unfollow, follow]) {
    await userEvent.press(await button());
  }

  await unfollow();
  expect(system.requestPermission).toHaveBeenCalledTimes(1);
});

import {EventType} from '@notifee/react-native';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {BackHandler, DeviceEventEmitter, Linking, Platform} from 'react-native';
import {openFakeBackend} from '../../support/fakeBackend';
import {launchApp} from '../../support/phone/launchApp';
import {expectQuietConsole} from '../../support/phone/quietConsole';
import {townOn} from '../../support/Town';

const town = townOn(openFakeBackend);
expectQuietConsole();

test('a member can open all five tabs', async () => {
  await launchApp(town.backend, {as: await town.signUp('Maya')});
  const tabs = await screen.findAllByRole('tab');
  expect(tabs).toHaveLength(5);

  for (const tab of tabs) {
    await act(async () => fireEvent.press(tab));
    await waitFor(() => expect(tab).toBeSelected());
  }
});

test('Back from the reset code returns to the address on Android alone', async () => {
  const onBack = jest.spyOn(BackHandler, 'addEventListener');
  await launchApp(town.backend);
  fireEvent.press(await screen.findByText('Forgot password?'));
  fireEvent.changeText(screen.getByLabelText('E-mail'), 'maya@example.org');
  fireEvent.press(screen.getByText('Send code'));
  await screen.findByText('Check your inbox');

  await act(async () => onBack.mock.calls.findLast(([, hear]) => hear()));

  const title = Platform.select({
    android: 'Reset your password',
    ios: 'Welcome back',
  });
  expect(screen.getByText(title)).toBeOnTheScreen();
});

describe('an event opens', () => {
  const title = 'Sunset futsal';
  const findEvent = async () =>
    expect(await screen.findAllByText(title)).not.toEqual([]);
  let guest, eventId;

  beforeEach(async () => {
    const host = await town.signUp('Jo');
    // Far from the map's view, so that its title shows nowhere else.
    const venue = await town.addVenue({lat: 60, lng: 25});
    const event = await host.host(venue, {title});
    eventId = event.id;
    guest = await town.signUp('Maya');
  });

  test('from an https link that starts the app', async () => {
    await launchApp(town.backend, {
      as: guest,
      link: `https://turnout.test/events/${eventId}`,
    });
    await findEvent();
  });

  test('from a turnout:// link while it runs, and Back leaves it', async () => {
    const onBack = jest.spyOn(BackHandler, 'addEventListener');
    await launchApp(town.backend, {as: guest});
    await screen.findAllByRole('tab');

    const [, hearLink] = jest.mocked(Linking.addEventListener).mock.lastCall;
    await act(async () => hearLink({url: `turnout://events/${eventId}`}));
    await findEvent();

    // The newest listener that wants the press gets it.
    await act(async () => onBack.mock.calls.findLast(([, hear]) => hear()));
    expect(screen.queryByText(title)).toBeNull();
  });

  test('from a tapped notification', async () => {
    await launchApp(town.backend, {as: guest});
    await act(async () =>
      DeviceEventEmitter.emit('app.notifee.notification-event', {
        type: EventType.PRESS,
        detail: {notification: {data: {path: `/events/${eventId}`}}},
      }),
    );
    await findEvent();
  });
});

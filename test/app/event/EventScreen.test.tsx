import {screen, userEvent} from '@testing-library/react-native';
import {LocationError} from '../../../src/device/location';
import {password} from '../../support/Backend';
import {at, fixNear, wickerPark} from '../../support/chicago';
import {openFakeBackend} from '../../support/fakeBackend';
import {launchApp} from '../../support/phone/launchApp';
import {hostedGame, playThrough} from '../../support/scenes';
import {townOn} from '../../support/Town';

const town = townOn(openFakeBackend);
const onSite = {...fixNear(wickerPark), ageMs: 0, mocked: false};

const press = async name =>
  userEvent.press(await screen.findByRole('button', {name}));

async function open(path, as) {
  const location = {
    getFixQuietly: async () => onSite,
    getFix: jest.fn().mockResolvedValue(onSite),
    openSettings: jest.fn(),
  };
  await launchApp(town.backend, {
    as,
    link: `turnout://events/${path}`,
    device: {location},
  });
  return location;
}

test('on site, one tap registers and checks in', async () => {
  const maya = await town.signUp('Maya');
  const {event} = await hostedGame(town, {start: at('12:00')});
  await open(event.id, maya);

  await press('Register and check in');

  expect(await screen.findByText('Checked in · 1 h to go')).toBeOnTheScreen();
  expect(await maya.stateAt(event)).toBe('checked_in');
});

test('each way that a position can fail has its own message', async () => {
  const {event, host} = await hostedGame(town, {start: at('12:00')});
  const {getFix, openSettings} = await open(event.id, host);
  const failing = reason => () => Promise.reject(new LocationError(reason));

  for (const [answer, message] of [
    [async () => ({...onSite, accuracy: 201}), /too vague/],
    [async () => ({...onSite, ageMs: 600_000}), /out of date/],
    [async () => ({...onSite, mocked: true}), /simulated location/],
    [failing('timeout'), /took too long/],
    [failing('unavailable'), /can’t be found/],
    [failing('denied'), /isn’t allowed/],
  ]) {
    getFix.mockImplementation(answer);
    await press('Check in');
    expect(await screen.findByText(message)).toBeOnTheScreen();
  }
  await press('Open settings');

  expect(openSettings).toHaveBeenCalled();
  expect(await host.stateAt(event)).toBe('registered');
});

test('left open, it moves on by itself from check-in to the points', async () => {
  const maya = await town.signUp('Maya');
  const {event} = await hostedGame(town, {}, [maya]);
  await open(event.id, maya);
  await screen.findByRole('button', {name: 'Unregister'});

  town.backend.clock.set(at('17:45'), true);
  await press('Check in');
  await screen.findByText('Checked in · starts in 15 min');
  town.backend.clock.set(at('19:00'), true);

  expect(await screen.findByText('+60 Play points')).toBeOnTheScreen();
});

test('a host who has deleted their account is a former member', async () => {
  const maya = await town.signUp('Maya');
  const {event, host} = await hostedGame(town, {}, [maya]);
  await playThrough(town, event, [host]);
  await host.call('deleteMe', {body: {password}});

  await open(event.id, maya);

  expect(await screen.findByText('Former member')).toBeOnTheScreen();
  expect(screen.getByText(/You didn’t check in/)).toBeOnTheScreen();
});

test('the organizer sees who has checked in and who is waiting', async () => {
  const [sam, noor] = await town.signUpAll('Sam', 'Noor');
  const draft = {start: at('12:10'), capacity: 2};
  const {event, host} = await hostedGame(town, draft, [sam]);
  await sam.checkIn(event);
  await noor.on(event, 'joinWaitingList');

  await open(`${event.id}/people`, host);

  expect(await screen.findByRole('button', {name: /Sam/})).toHaveTextContent(
    /Checked in/,
  );
  await userEvent.press(screen.getByRole('tab', {name: 'Waiting · 1'}));
  expect(await screen.findByRole('button', {name: /Noor/})).toHaveTextContent(
    /No\. 1/,
  );
});

test('an unsent announcement is not dropped without a question', async () => {
  const {host, event} = await hostedGame(town);
  await open(event.id, host);
  await press('Announce');
  await userEvent.paste(await screen.findByLabelText('Message'), 'North court');
  await press('Close');

  await press('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('a weekly event leads to its later dates', async () => {
  const maya = await town.signUp('Maya');
  const {event} = await hostedGame(town, {repeatWeeks: 3});
  await open(event.id, maya);

  await press(/2 more dates/);
  await press(/Mar 8/);

  expect(await screen.findByText('1 more date')).toBeOnTheScreen();
});

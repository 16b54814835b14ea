import {createLocalPush} from '../../dev/fake/localPush';
import {createChannel} from '../../src/device/subscription';
import {at} from '../support/chicago';
import {openFakeBackend} from '../support/fakeBackend';
import {hostedGame} from '../support/scenes';
import {townOn} from '../support/Town';

const town = townOn(openFakeBackend);

function deviceOf(person) {
  const session = createChannel();
  const shown = [];
  const heard = [];
  const push = createLocalPush(
    town.backend.fake,
    {
      watchSession: session.subscribe,
      saveDeviceToken: pushToken =>
        person.call('updateMe', {body: {pushToken}}),
    },
    async notification => void shown.push(notification),
  );
  const stop = push.onReceive(notification => heard.push(notification));
  session.emit(person.token);
  return {push, heard, shown, stop, signInAs: session.emit};
}

test('the fake fires each of the user’s own notifications, as the list has them', async () => {
  const ana = await town.signUp('Ana');
  const {heard} = deviceOf(ana);
  const {host, event} = await hostedGame(town);

  await host.invite(event, [ana]);
  const invites = await ana.notifications();
  await ana.on(event, 'register');
  await town.moveTo(at('17:45'));
  const reminders = await ana.notifications('reminder');

  expect(heard).toMatchObject([{type: 'invite'}, {type: 'reminder'}]);
  expect(heard).toEqual([...invites, ...reminders]);
});

test('a device hears only whoever is signed in, and only while it listens', async () => {
  const people = await town.crowd(4);
  const [former, current, signedOut, deaf] = people;
  const devices = [former, signedOut, deaf].map(deviceOf);
  devices[0].signInAs(current.token);
  await signedOut.call('signOut');
  devices[2].stop();
  const {host, event} = await hostedGame(town);

  await host.invite(event, people);

  expect(devices.map(({heard}) => heard)).toEqual([
    await current.notifications(),
    [],
    [],
  ]);
});

test('it stores the device token, and shows through the display handed in', async () => {
  const ana = await town.signUp('Ana');
  const {push, shown} = deviceOf(ana);
  const notification = {
    id: '1',
    title: 'Level 2',
    body: 'Well played',
    path: '/progress',
  };

  await push.register('phone-1');
  await push.showLocal(notification);

  expect((await ana.call('getMe')).pushToken).toBe('phone-1');
  expect(shown).toEqual([notification]);
});

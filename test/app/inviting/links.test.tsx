import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {attemptLimits, endOf} from '@turnout/contract';
import {Linking} from 'react-native';
import {usePendingLink} from '../../../src/store/pendingLink';
import {outcome} from '../../support/Caller';
import {openFakeBackend} from '../../support/fakeBackend';
import {launchApp} from '../../support/phone/launchApp';
import {hostedGame, openLink, remove} from '../../support/scenes';
import {townOn} from '../../support/Town';

const town = townOn(openFakeBackend);

async function sharedLink() {
  const {host, event} = await hostedGame(town, {inviteOnly: true});
  const {code} = await host.on(event, 'createLink');
  const ana = await town.signUp('Ana');
  return {host, event, code, ana, link: `turnout://invite/${code}`};
}

const wakeWith = url =>
  act(async () => {
    const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall;
    listener({url});
  });
const button = name => screen.findByRole('button', {name});
const keptCode = () => usePendingLink.getState().inviteCode;

describe.each([
  ['the app’s scheme', code => `turnout://invite/${code}`],
  ['https', code => `https://turnout.test/i/${code.toLowerCase()}?from=chat`],
])('a link with %s', (_, linkTo) => {
  test('opens the event on a cold start, where Accept registers', async () => {
    const {event, code, ana} = await sharedLink();
    await launchApp(town.backend, {as: ana, link: linkTo(code)});

    fireEvent.press(await button('Accept'));

    await button('Unregister');
    expect(await ana.stateAt(event)).toBe('registered');
    expect(keptCode()).toBeNull();
  });

  test('opens the event on a warm start', async () => {
    const {code, ana} = await sharedLink();
    await launchApp(town.backend, {as: ana});
    await button('Your profile');

    await wakeWith(linkTo(code));

    expect(await screen.findByText(/Hana invited you/)).toBeVisible();
  });
});

test('a link outlives a session that the server has ended', async () => {
  const {link, ana} = await sharedLink();
  const body = {email: 'noor@example.org', password: 'a long password'};
  const {token} = await town.caller().call('signUp', {body});
  await town.caller(token).call('updateMe', {body: {displayName: 'Noor'}});
  await launchApp(town.backend, {as: ana});
  await button('Your profile');
  await ana.call('signOut');

  await wakeWith(link);
  await screen.findByText('Hana invited you to');
  fireEvent.changeText(screen.getByLabelText('E-mail'), body.email);
  fireEvent.changeText(screen.getByLabelText('Password'), body.password);
  fireEvent.press(await button('Sign in'));

  expect(await button('Accept')).toBeEnabled();
});

test('offline, a link waits and then goes on by itself', async () => {
  const {link, code, ana} = await sharedLink();
  let setOnline;
  const subscribe = listener => {
    setOnline = listener;
    return () => {};
  };
  await launchApp(town.backend, {as: ana, device: {network: {subscribe}}});
  await button('Your profile');
  act(() => setOnline(false));

  await wakeWith(link);
  await screen.findByText('Your invitation is waiting');
  expect(keptCode()).toBe(code);
  act(() => setOnline(true));

  expect(await button('Accept')).toBeEnabled();
});

test.each([
  [
    'We can’t find this invitation',
    ({code}) => town.backend.remove('inviteLinks', {code}),
  ],
  [
    'This link has been turned off',
    ({host, event}) => host.on(event, 'turnOffLink'),
  ],
  [
    'This event was cancelled',
    ({host, event}) => host.on(event, 'cancelEvent'),
  ],
  ['This event has ended', ({event}) => town.moveTo(endOf(event))],
  [
    'The host removed you from this event',
    async ({host, event, ana, code}) => {
      await ana.on(await openLink(ana, {code}), 'acceptInvitation');
      await remove(host, event, ana);
    },
  ],
])('a refused link says "%s" and leads on', async (reason, spoil) => {
  const scene = await sharedLink();
  await spoil(scene);
  await launchApp(town.backend, {as: scene.ana, link: scene.link});

  await screen.findByText(reason);
  expect(keptCode()).toBeNull();

  fireEvent.press(await button('Find games nearby'));
  expect(await button('Your profile')).toBeVisible();
});

test('after too many wrong codes a link is kept, and works later', async () => {
  const {link, code, ana, event} = await sharedLink();
  for (let left = attemptLimits.linkCodeByUser.points; left > 0; left -= 1) {
    await outcome(openLink(ana, {code: 'WRONG'}));
  }
  await launchApp(town.backend, {as: ana, link});

  await screen.findByText('Too many tries');
  expect(keptCode()).toBe(code);
  await town.moveTo(event.start);
  fireEvent.press(await button('Retry'));

  expect(await button('Accept')).toBeEnabled();
});

test('a link closes the sheet that was open when it came', async () => {
  const {ana, link} = await sharedLink();
  await launchApp(town.backend, {as: ana, link: 'turnout://activities'});
  fireEvent.press(await button('Enter a code'));
  await screen.findByLabelText('Invitation code');

  await wakeWith(link);

  await button('Accept');
  await waitFor(() =>
    expect(
      screen.queryByLabelText('Invitation code', {hidden: true}),
    ).toBeNull(),
  );
});

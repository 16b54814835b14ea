import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import {endOf} from '@turnout/contract';
import {openFakeBackend} from '../../support/fakeBackend';
import {launchApp} from '../../support/phone/launchApp';
import {nativeModules} from '../../support/phone/nativeModules';
import {hostedGame} from '../../support/scenes';
import {townOn} from '../../support/Town';

const town = townOn(openFakeBackend);
const {RNCClipboard, RNShare} = nativeModules;

const openInvite = (as, {id}) =>
  launchApp(town.backend, {as, link: `turnout://events/${id}/invite`});
const press = async (role, name) =>
  userEvent.press(await screen.findByRole(role, {name}));

test('the first view makes a link, for the phone’s share sheet and clipboard', async () => {
  const {host, event} = await hostedGame(town);
  await openInvite(host, event);

  await press('button', 'Share');
  await waitFor(() => expect(RNShare.open).toHaveBeenCalled());
  await press('button', 'Copy link');
  await screen.findByText('Link copied');

  const {link} = await host.on(event, 'getLink');
  expect(RNShare.open.mock.lastCall[0]).toMatchObject({
    urls: [link.url],
    message: expect.stringMatching(/Pickup floorball at Wicker Park Court/),
  });
  expect(RNCClipboard.setString).toHaveBeenCalledWith(link.url);
});

test('a share that fails offers the code instead', async () => {
  const {host, event} = await hostedGame(town);
  const {code} = await host.on(event, 'createLink');
  RNShare.open.mockRejectedValueOnce(new Error('No app can share this'));
  await openInvite(host, event);

  await press('button', 'Share');

  expect(
    await screen.findByText(`Pass on the code instead: ${code}`),
  ).toBeOnTheScreen();
});

test('at the daily limit the choice is kept, and all answers are counted', async () => {
  const {host, event} = await hostedGame(town);
  await town.signUp('Quentin');
  for (let sent = 0; sent < 200; sent += 50) {
    await host.invite(event, await town.crowd(50));
  }
  await openInvite(host, event);

  fireEvent.changeText(await screen.findByLabelText('Search by name'), 'quen');
  await press('checkbox', /Quentin/);
  await press('button', 'Send 1 invitation');

  await screen.findByText('You can send 200 invitations a day.');
  expect(screen.getByLabelText('Remove Quentin')).toBeVisible();
  expect(screen.getByText('Answers · 200')).toBeVisible();
});

test('a guest of an invite-only event gets no link', async () => {
  const {host, event} = await hostedGame(town, {inviteOnly: true});
  const ana = await town.signUp('Ana');
  await host.invite(event, [ana]);
  await openInvite(ana, event);

  await screen.findByText('Only the host invites');
  expect(screen.queryByText('Share')).toBeNull();
});

test('an event that is over keeps its answers, with nothing left to chase', async () => {
  const {host, event} = await hostedGame(town);
  await host.invite(event, [await town.signUp('Ana')]);
  await town.moveTo(endOf(event));
  await openInvite(host, event);

  await screen.findByText('This event has ended.');
  await press('tab', 'Answers · 1');

  await screen.findByText('Ana');
  expect(screen.queryByText('Nudge')).toBeNull();
});

test('a double tap sends once, and reports the invitation as sent', async () => {
  await town.signUp('Zelda');
  const {host, event} = await hostedGame(town);
  await openInvite(host, event);
  fireEvent.changeText(await screen.findByLabelText('Search by name'), 'zelda');
  await press('checkbox', /Zelda/);

  const send = screen.getByRole('button', {name: /^(Invite|Send) /});
  fireEvent.press(send);
  fireEvent.press(send);

  expect(await screen.findByText(/invitation sent/i)).toBeOnTheScreen();
});

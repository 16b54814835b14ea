import {screen, userEvent} from '@testing-library/react-native';
import {openFakeBackend} from '../../support/fakeBackend';
import {launchApp} from '../../support/phone/launchApp';
import {hostedGame} from '../../support/scenes';
import {townOn} from '../../support/Town';

const town = townOn(openFakeBackend);

const openInvitations = as =>
  launchApp(town.backend, {as, link: 'turnout://activities?show=invitations'});
const press = async label =>
  userEvent.press((await screen.findAllByText(label)).at(-1));

async function inviteTo(draft, person) {
  const {host, event} = await hostedGame(town, draft);
  await host.invite(event, [person], 'following');
  return event;
}

test('when the last seat has just gone, Accept says so and offers the waiting list', async () => {
  const [ana, ben] = await town.signUpAll('Ana', 'Ben');
  const event = await inviteTo({capacity: 2}, ana);
  await openInvitations(ana);
  await screen.findByText(/1 spot left/);
  await ben.on(event, 'register');

  await press('Accept');

  await screen.findByText('Event full');
  await screen.findByText('Join waiting list');
  expect((await ana.invitationTo(event)).state).toBe('pending');
});

test('a clash warns and does not block', async () => {
  const ana = await town.signUp('Ana');
  await hostedGame(town, {title: 'Futsal'}, [ana]);
  const event = await inviteTo({}, ana);
  await openInvitations(ana);

  await screen.findByText(/This overlaps Futsal/);
  await press('Accept');

  await screen.findByText('No invitations right now');
  expect(await ana.stateAt(event)).toBe('registered');
});

test('a declined event can be found again, to register after all', async () => {
  const ana = await town.signUp('Ana');
  const event = await inviteTo({title: 'Futsal', inviteOnly: true}, ana);
  await openInvitations(ana);

  await press('Decline');
  await screen.findByText('Declined');
  await press('Futsal');
  await press('Register');

  await screen.findByText('Unregister');
  expect(await ana.stateAt(event)).toBe('registered');
});

test('a whole series is declined after a question', async () => {
  const ana = await town.signUp('Ana');
  await inviteTo({repeatWeeks: 6}, ana);
  await openInvitations(ana);

  await press('Decline all');
  await screen.findByText('Decline all 6 dates?');
  await press('Decline all');

  await screen.findByText('No invitations right now');
  expect(await ana.list('listMyInvitations')).toEqual([]);
});

test('series whose dates span pages show whole', async () => {
  const ana = await town.signUp('Ana');
  for (let series = 0; series < 5; series += 1) {
    await inviteTo({repeatWeeks: 12}, ana);
  }
  await openInvitations(ana);

  expect(await screen.findAllByText(/12 weekly dates/)).toHaveLength(5);
});

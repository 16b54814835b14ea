import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {buildWorld} from '../../dev/demo/buildWorld';
import {demoPassword, host, manager, player} from '../../dev/demo/logins';
import {queryClient} from '../../src/store/queryCache';
import {openFakeBackend} from '../support/fakeBackend';
import {launchApp} from '../support/phone/launchApp';
import {expectQuietConsole} from '../support/phone/quietConsole';

// A browser forgives both faults looked for here. On a phone, a string outside
// <Text> is an error, and a screen reader cannot reach into an accessible view.

let backend;
beforeAll(async () => {
  backend = await openFakeBackend();
  backend.fake.load(buildWorld(backend.clock.now()));
});
expectQuietConsole();

function faultsIn(node, {inText = false, inAccessible = false} = {}) {
  if (typeof node === 'string') {
    return inText ? [] : [`"${node}" is outside <Text>`];
  }
  const {accessible, onClick, role} = node.props;
  const isControl = Boolean(onClick) || node.type === 'TextInput';
  const around = {
    inText: node.type === 'Text',
    inAccessible: node.type !== 'Modal' && (inAccessible || accessible),
  };
  return [
    ...(isControl && inAccessible ? [`a ${role} is out of reach`] : []),
    ...(node.children ?? []).flatMap(child => faultsIn(child, around)),
  ];
}

async function open(path, {email}) {
  const {db} = backend.fake;
  const body = {email, password: demoPassword};
  const session = await backend.api.call('signIn', {body});
  const [{id: hostUserId}] = db.users.all({email: host.email});
  const event = db.events
    .all({hostUserId, status: 'scheduled', inviteOnly: false})
    .at(-1);
  const ids = {
    event: event.id,
    past: db.events.all({hostUserId, status: 'finished'})[0].id,
    venue: event.venueId,
    club: db.clubManagers.all({
      userId: db.users.all({email: manager.email})[0].id,
    })[0].clubId,
  };
  const link = `turnout://${path.replace(/:(\w+)/, (_, name) => ids[name])}`;
  await launchApp(backend, {as: session, link});
}

test.each([
  ['', player, ['Next 7 days'], 'When?'],
  ['clubs', player, [], 'Lakeside FBC'],
  ['clubs/:club', manager, [], 'Upcoming events'],
  ['clubs/:club/new-event', manager, [/^Starts/], 'Done'],
  ['activities', player, [], 'Check in'],
  ['activities?show=invitations', player, ['Enter a code'], 'Invitation code'],
  ['activities?show=past', player, [], 'Play again'],
  ['progress', player, [], 'Trophy cabinet'],
  ['trophies', player, [], 'Superplayer'],
  ['points', player, [], /^\+\d+$/],
  ['notifications', player, [], 'Mark all read'],
  ['venues/:venue', player, [], 'Create event'],
  ['events/:event', player, [/Hosted by/, 'Report'], 'Send report'],
  ['events/:event', host, ['Cancel'], 'Keep it'],
  ['events/:event/people', host, [], 'Who’s going'],
  ['events/:event/edit', host, [], 'Save changes'],
  ['events/:event/invite', host, ['Enlarge QR code'], 'Scan to join'],
  ['events/:past/again', host, [], 'Repeat weekly'],
  ['profile', player, ['Sign out'], 'Sign out?'],
  ['profile/password', player, [], 'Current password'],
  ['profile/blocked', player, [], 'Blocked people'],
  ['profile/delete', player, [], 'Delete my account'],
])('/%s is fit for a phone', async (path, login, buttons, text) => {
  await open(path, login);
  for (const name of buttons) {
    fireEvent.press(await screen.findByRole('button', {name}));
  }
  await screen.findAllByText(text, {hidden: true});
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));

  expect([screen.toJSON()].flat().flatMap(root => faultsIn(root))).toEqual([]);
});

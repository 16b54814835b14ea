import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {at} from '../../support/chicago';
import {openFakeBackend} from '../../support/fakeBackend';
import {launchApp} from '../../support/phone/launchApp';
import {calendar, hostedGame} from '../../support/scenes';
import {townOn} from '../../support/Town';

const town = townOn(openFakeBackend);

async function openForm(as, path) {
  await launchApp(town.backend, {as, link: `turnout://${path}`});
  await screen.findByLabelText('Title');
}

const press = (role, name) => fireEvent.press(screen.getByRole(role, {name}));
const type = (label, text) =>
  fireEvent.changeText(screen.getAllByLabelText(label).at(-1), text);

test('an edit sends only the fields that changed', async () => {
  const {host, event} = await hostedGame(town, {capacity: 8});
  await openForm(host, `events/${event.id}/edit`);
  const call = jest.spyOn(town.backend.api, 'call');

  type('Title', '  Evening   game ');
  type('Spots', '');
  press('button', 'Save changes');

  await screen.findByText('Host tools');
  const [, input] = call.mock.calls.find(([name]) => name === 'editEvent');
  expect(input).toEqual({
    params: {id: event.id},
    body: {title: 'Evening game', capacity: null, scope: 'this'},
  });
});

test('spots below the head count are refused as one types, naming it', async () => {
  const {host, event} = await hostedGame(town, {}, await town.crowd(5));
  await openForm(host, `events/${event.id}/edit`);

  type('Spots', '4');

  expect(
    await screen.findByText('6 people are already registered.'),
  ).toBeOnTheScreen();
});

test('moving "this and following" shows a clash on a later date', async () => {
  const {host, venue, event} = await hostedGame(town, {repeatWeeks: 3});
  await host.host(venue, {title: 'Cup', start: at('19:00', '2027-03-15')});
  await openForm(host, `events/${event.id}/edit`);

  press('radio', '90 min');
  press('radio', /This and following/);
  expect(
    await screen.findByText(/^A later date overlaps Cup/),
  ).toBeOnTheScreen();

  press('radio', /This date only/);
  await waitFor(() => expect(screen.queryByText(/overlaps/i)).toBeNull());
});

test('after a check-in, time, duration and category are fixed and say why', async () => {
  const {host, event} = await hostedGame(town, {start: at('12:10')});
  await host.checkIn(event);
  await openForm(host, `events/${event.id}/edit`);

  expect(screen.getByText(/fixed once someone checks in/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: /^Starts/})).toBeDisabled();
  expect(screen.getByRole('radio', {name: '90 min'})).toBeDisabled();
  expect(screen.getByRole('radio', {name: 'Training'})).toBeDisabled();
  expect(screen.queryByText('Start now')).toBeNull();
});

test('each field past its limit says so, and nothing is saved', async () => {
  const [ana, venue] = [await town.signUp('Ana'), await town.addVenue()];
  await openForm(ana, `venues/${venue.id}/new-event`);

  type('Title', ' 🏑🏑 ');
  press('radio', 'Other');
  type('Length in minutes', '1e2');
  type('Spots', '51');
  type('Description', 'x'.repeat(501));
  press('button', 'Create event');

  await screen.findByText(/^Not saved yet/);
  expect(screen.getAllByRole('alert').map(line => line.props.children)).toEqual(
    [
      'Use 3 to 60 characters.',
      'Choose 15 to 240 minutes.',
      'Choose 2 to 50 spots, or no limit.',
      'Use at most 500 characters.',
    ],
  );
  expect(await calendar(ana, venue)).toEqual([]);
});

test('bad hints in an address fall back to the next free hour', async () => {
  const {host, venue} = await hostedGame(town, {start: at('12:30')});
  await openForm(
    host,
    `venues/${venue.id}/new-event?start=never&durationMin=9999`,
  );

  type('Title', 'Private lesson');
  press('switch', 'Invite only');
  press('switch', 'I’m playing too');
  press('button', 'Create event');

  await screen.findByText('Host tools');
  expect((await calendar(host, venue))[1]).toMatchObject({
    start: at('13:30'),
    durationMin: 60,
    inviteOnly: true,
    registeredCount: 0,
  });
});

test('a manager publishes any category at any of the club’s venues, open to all', async () => {
  const club = await town.addClub();
  const hall = await town.addVenue({name: 'Winter Hall', clubId: club.id});
  const manager = await town.addManager(club);
  await town.moveTo(at('12:07:30'));
  await openForm(manager, `clubs/${club.id}/new-event`);
  expect(screen.queryByText('Invite only')).toBeNull();
  expect(screen.queryByText('I’m playing too')).toBeNull();

  press('radio', /Winter Hall/);
  type('Title', 'Rink set-up');
  press('radio', 'Volunteer');
  press('button', 'Start now');
  press('button', 'Publish event');

  await screen.findByText('Host tools');
  expect(await calendar(manager, hall)).toMatchObject([
    {category: 'volunteer', start: at('12:07'), hostClubName: club.name},
  ]);
});

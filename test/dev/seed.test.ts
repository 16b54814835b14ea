import {isCheckInOpen} from '@turnout/contract';
import {buildWorld} from '../../dev/demo/buildWorld';
import {
  demoPassword,
  host,
  logins,
  manager,
  player,
} from '../../dev/demo/logins';
import {venueId} from '../../dev/demo/venues';
import {seedDatabase} from '../../dev/server/seed/seedDatabase';
import {expectInvariants} from '../faults/support/invariants';
import {at, fixNear} from '../support/chicago';
import {openPostgresBackend} from '../support/postgresBackend';
import {Town} from '../support/Town';

let town;

beforeEach(async () => {
  town = new Town(await openPostgresBackend());
});
afterEach(() => town.backend.close());

async function startAt(instant) {
  await seedDatabase(town.backend.server.databaseUrl, new Date(instant));
  await town.moveTo(instant);
}

async function signIn({email}) {
  const body = {email, password: demoPassword};
  return town.caller((await town.caller().call('signIn', {body})).token);
}

async function openAtCourt(caller) {
  const now = town.backend.clock.now();
  const events = await town.backend.select('events', {
    venueId: venueId('Oz Park Court'),
  });
  return caller.on(
    events.find(event => isCheckInOpen(event, now)),
    'getEvent',
  );
}

function expectSoundData() {
  const {clock, server} = town.backend;
  const query = async (text, values) =>
    (await server.resources.pool.query(text, values)).rows;
  return expectInvariants({query, clock});
}

it('seeds a city that each login can use, and adds nothing on a second start', async () => {
  const countRows = () =>
    Promise.all(
      ['users', 'events', 'registrations', 'invitations', 'notifications'].map(
        async table => (await town.backend.select(table, {})).length,
      ),
    );
  await startAt(at('12:00'));
  const before = await countRows();
  await startAt(at('12:20'));

  expect(await countRows()).toEqual(before);
  await expectSoundData();
  for (const login of logins) {
    const caller = await signIn(login);
    expect((await caller.call('getProgress')).trophies).not.toEqual([]);
    expect(await caller.list('listMyInvitations')).not.toEqual([]);
    expect(await caller.list('listNotifications')).not.toEqual([]);
    expect(await caller.list('listCelebrations')).toEqual([]);
  }
});

it('tops up to a later date around what a developer did', async () => {
  await startAt(at('12:00'));
  const maya = await signIn(player);
  const game = await openAtCourt(maya);
  await maya.on(game, 'checkIn', fixNear(game.venue));
  const {playPoints} = await maya.call('getProgress');
  const developer = await town.signUp('Dev');
  const regularSlot = at('18:00', '2027-03-18');
  const own = await developer.host(game.venue, {start: regularSlot});

  const later = at('09:00', '2027-03-05');
  await startAt(later);

  const stored = await town.backend.select('events', {});
  const leftOut = buildWorld(new Date(later)).events.filter(
    event => !stored.some(({id}) => id === event.id),
  );
  expect(leftOut).toMatchObject([
    {title: 'After-work floorball', start: new Date(regularSlot)},
  ]);
  expect(await developer.on(own, 'getEvent')).toEqual(own);
  expect((await openAtCourt(maya)).myRegistration.state).toBe('registered');
  // Her regular games went on while the server was down.
  expect((await maya.call('getProgress')).playPoints).toBeGreaterThan(
    playPoints + game.durationMin,
  );
  await expectSoundData();
});

it('brings a deleted login back, unless its address has a new owner', async () => {
  await startAt(at('12:00'));
  for (const login of [manager, host]) {
    await (
      await signIn(login)
    ).call('deleteMe', {body: {password: demoPassword}});
  }
  const newOwner = await town.signUp('New Jo', {email: host.email});

  await startAt(at('09:00', '2027-03-02'));

  const {id, level} = await (await signIn(manager)).call('getMe');
  expect(level).toBe(1);
  expect(await town.backend.select('clubManagers', {userId: id})).toHaveLength(
    1,
  );
  expect((await newOwner.call('getMe')).displayName).toBe('New Jo');
  await expectSoundData();
});

it('leaves a database alone that holds data from elsewhere', async () => {
  await town.addVenue();

  await expect(startAt(at('12:00'))).rejects.toThrow('did not seed');
  expect(await town.backend.select('users', {})).toEqual([]);
  expect(await town.backend.select('venues', {})).toHaveLength(1);
});

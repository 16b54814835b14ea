import {randomUUID} from 'node:crypto';
import {addHours} from 'date-fns/addHours';
import {password} from '../support/Backend';
import {outcome} from '../support/Caller';
import {at} from '../support/chicago';
import {eventually} from './support/eventually';
import {expectInvariants} from './support/invariants';
import {townOnTwoServers} from './support/twoServers';

const town = townOnTwoServers({throughLine: true});

const health = () =>
  town.backend.onBoth(async ({url}) => (await fetch(`${url}/health`)).status);

/** People who publish events and register, retrying as the app does. */
function startLoad(teams) {
  const load = {endings: [], events: [], seats: []};
  let isOn = true;

  function untilAcknowledged(send) {
    const options = {requestId: randomUUID()};
    return eventually(async () => {
      const call = send(options);
      load.endings.push(await outcome(call));
      return call;
    });
  }

  async function work({club, manager, fan}) {
    for (let hour = 0; isOn && hour < 2000; hour += 1) {
      const start = addHours(at('18:00'), hour).toISOString();
      const event = await untilAcknowledged(options =>
        manager.host(club.ground, {hostClubId: club.id, start}, options),
      );
      load.events.push(event.id);
      await untilAcknowledged(options =>
        fan.on(event, 'register', {}, options),
      );
      load.seats.push(`${event.id} ${fan.id}`);
    }
  }

  const working = Promise.allSettled(teams.map(work));
  return Object.assign(load, {
    /** Waits until `count` more calls have ended this way. */
    see(count, ending) {
      const from = load.endings.length;
      return eventually(() => {
        const seen = load.endings.slice(from).filter(one => one === ending);
        expect(seen.length).toBeGreaterThanOrEqual(count);
      });
    },
    stop() {
      isOn = false;
      return working;
    },
  });
}

async function addTeam() {
  const club = await town.addClub();
  const manager = await town.addManager(club);
  return {club, manager, fan: await town.signUp('Fan')};
}

test('connections cut under load: clear 503s, recovery with no restart, no acknowledged write lost', async () => {
  const {line, terminateConnections, select} = town.backend;
  const load = startLoad(await Promise.all(Array.from({length: 12}, addTeam)));

  try {
    for (let round = 0; round < 3; round += 1) {
      await load.see(25, 'ok');
      await terminateConnections();
      await load.see(25, 'ok');
      line.cut();
      await load.see(25, '503 unavailable');
      expect(await health()).toEqual([503, 503]);
      line.mend();
    }
    await load.see(25, 'ok');
  } finally {
    await load.stop();
  }

  expect(new Set(load.endings)).toEqual(new Set(['ok', '503 unavailable']));
  expect(await health()).toEqual([200, 200]);
  const events = await select('events', {});
  expect(events.map(({id}) => id).sort()).toEqual(load.events.sort());
  const seats = await select('registrations', {state: 'registered'});
  expect(seats.map(seat => `${seat.eventId} ${seat.userId}`).sort()).toEqual(
    load.seats.sort(),
  );
  await expectInvariants(town.backend);
});

test('the 503 is in the API’s own words, for visitors too', async () => {
  const {email, token} = await town.signUp('Ana');
  const {url} = town.backend.nextServer();
  town.backend.line.cut();

  for (const response of [
    await fetch(`${url}/api/v1/me`, {
      headers: {authorization: `Bearer ${token}`},
    }),
    await fetch(`${url}/api/v1/auth/sign-in`, {
      method: 'POST',
      headers: {'content-type': 'application/json'},
      body: JSON.stringify({email, password}),
    }),
  ]) {
    expect(response.status).toBe(503);
    expect(await response.json()).toEqual({
      code: 'unavailable',
      message: 'Turnout is unavailable. Try again shortly.',
    });
  }
});

test('a write cut off halfway leaves nothing, and its retry happens once', async () => {
  const {line, select} = town.backend;
  const host = await town.signUp('Ana');
  const venue = await town.addVenue();
  const create = () => host.host(venue, {}, {requestId: 'halfway'});

  line.cutAt(/insert into request_results/);
  expect(await outcome(create())).toBe('503 unavailable');
  expect(await select('events', {venueId: venue.id})).toEqual([]);
  line.mend();

  const {id} = await eventually(create);
  expect(await select('events', {venueId: venue.id})).toMatchObject([{id}]);
});

test('a cut just as a job is marked done stops no server', async () => {
  const {line} = town.backend;
  const {club, manager} = await addTeam();

  const cut = line.cutAt(/state = 'completed',\s+output/);
  await outcome(manager.host(club.ground, {hostClubId: club.id}));
  await cut;
  expect(await health()).toEqual([503, 503]);
  line.mend();

  await eventually(async () => expect(await health()).toEqual([200, 200]));
});

test('servers stop gracefully while the database is away', async () => {
  town.backend.line.cut();
  expect(await health()).toEqual([503, 503]);

  expect(await town.backend.onBoth(server => server.stop())).toEqual([0, 0]);
});

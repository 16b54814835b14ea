import {outcome, tally} from '../support/Caller';
import {at} from '../support/chicago';
import {Person} from '../support/Person';
import {eventually} from './support/eventually';
import {expectInvariants} from './support/invariants';
import {townOnTwoServers} from './support/twoServers';

const town = townOnTwoServers();

test('500 registrations at once for 10 seats give 10', async () => {
  const [host, ...players] = await town.crowd(501);
  const draft = {capacity: 10, hostPlays: false};
  const event = await host.host(await town.addVenue(), draft);

  // On a slow machine some time out, and tap Retry.
  const endings = await Promise.all(
    players.map(player =>
      eventually(async () => {
        const ending = await outcome(player.on(event, 'register'));
        expect(ending).not.toMatch(/timed_out|unavailable/);
        return ending;
      }),
    ),
  );

  expect(endings.filter(ending => ending !== '409 event_full')).toEqual(
    Array(10).fill('ok'),
  );
  const admitted = players.flatMap(({id}, i) =>
    endings[i] === 'ok' ? id : [],
  );
  const {attendees} = await host.on(event, 'getEvent');
  expect(attendees.map(({id}) => id).sort()).toEqual(admitted.sort());
  await expectInvariants(town.backend);
});

test('seats freed and added at once go to the front of the line, each with one notice', async () => {
  const [host, ...players] = await town.crowd(41);
  const draft = {capacity: 10, hostPlays: false};
  const event = await host.host(await town.addVenue(), draft);
  const leavers = players.slice(0, 10);
  const queue = players.slice(10, 30);
  const latecomers = players.slice(30);
  await Promise.all(leavers.map(player => player.on(event, 'register')));
  for (const player of queue) {
    await player.on(event, 'joinWaitingList');
  }

  expect(
    await tally([
      ...leavers.map(player => player.on(event, 'unregister')),
      host.on(event, 'editEvent', {capacity: 15}),
      ...latecomers.map(player => player.on(event, 'register')),
    ]),
  ).toEqual({ok: 11, '409 event_full': 10});

  const front = queue.slice(0, 15).map(({id}) => id);
  const {attendees} = await host.on(event, 'getEvent');
  expect(attendees.map(({id}) => id)).toEqual(front);
  const notices = await town.backend.select('notifications', {
    targetId: event.id,
  });
  expect(notices.map(({userId}) => userId).sort()).toEqual(front.sort());
  await expectInvariants(town.backend);
});

test('a request sent to both servers at once under one id happens once', async () => {
  const host = await town.signUp('Ana');
  const venue = await town.addVenue();

  const answers = await Promise.all(
    Array.from({length: 10}, () => host.host(venue, {}, {requestId: 'once'})),
  );

  const events = await town.backend.select('events', {venueId: venue.id});
  expect(events).toHaveLength(1);
  expect(new Set(answers.map(({id}) => id))).toEqual(new Set([events[0].id]));
});

test('no minute pays twice when one server’s clock lags the other’s', async () => {
  const {
    servers: [ahead, behind],
    clock,
  } = town.backend;
  const ana = new Person(behind.api, await town.signUp('Ana'));
  const first = await ana.host(await town.addVenue());
  const second = await ana.host(await town.addVenue(), {start: at('18:30')});
  await town.moveTo(at('18:58'));
  await ana.checkIn(first);

  clock.set(at('19:00'), true);
  await ahead.followClock();

  expect(await ana.stateAt(first)).toBe('completed');
  expect(await outcome(ana.checkIn(second))).toBe('409 checked_in_elsewhere');
  await behind.followClock();
  expect(await outcome(ana.checkIn(second))).toBe('ok');
});

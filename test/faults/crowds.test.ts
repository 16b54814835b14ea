import {tally} from '../support/Caller';
import {expectInvariants} from './support/invariants';
import {townOnTwoServers} from './support/twoServers';

const town = townOnTwoServers();

test('500 registrations at once for 10 seats give 10', async () => {
  const [host, ...players] = await town.crowd(501);
  const draft = {capacity: 10, hostPlays: false};
  const event = await host.host(await town.addVenue(), draft);

  const admitted = [];
  const registrations = players.map(async player => {
    await player.on(event, 'register');
    admitted.push(player.id);
  });

  expect(await tally(registrations)).toEqual({ok: 10, '409 event_full': 490});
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

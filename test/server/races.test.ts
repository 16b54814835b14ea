import {addMinutes} from 'date-fns/addMinutes';
import {tally} from '../support/Caller';
import {at} from '../support/chicago';
import {openPostgresBackend} from '../support/postgresBackend';
import {townOn} from '../support/Town';

const town = townOn(openPostgresBackend);

test('twenty people at once for the last seat → one', async () => {
  const [host, ...players] = await town.crowd(21);
  const event = await host.host(await town.addVenue(), {capacity: 2});

  expect(
    await tally(players.map(player => player.on(event, 'register'))),
  ).toEqual({ok: 1, '409 event_full': 19});
  const {registeredCount, attendees} = await host.on(event, 'getEvent');
  expect([registeredCount, attendees.length]).toEqual([2, 2]);
});

test('100 overlapping creations at once leave one event, with no deadlock', async () => {
  const venue = await town.addVenue();
  const hosts = await town.crowd(100);

  const creations = hosts.map((host, i) =>
    host.host(venue, {start: addMinutes(at('18:00'), i % 50).toISOString()}),
  );

  expect(await tally(creations)).toEqual({ok: 1, '409 overlap': 99});
  expect(await town.backend.select('events', {venueId: venue.id})).toHaveLength(
    1,
  );
});

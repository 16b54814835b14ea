import {setTimeout as pause} from 'node:timers/promises';
import {addMinutes} from 'date-fns/addMinutes';
import {sql} from 'kysely';
import {hashPassword} from '../../server/src/accounts/passwords';
import {password} from '../support/Backend';
import {outcome, tally} from '../support/Caller';
import {at} from '../support/chicago';
import {openPostgresBackend} from '../support/postgresBackend';
import {hostedGame, openLink} from '../support/scenes';
import {startTestServer} from '../support/testServer';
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

test('accepting can never overfill an event, however people race for it', async () => {
  const early = await town.crowd(3);
  const {host, event} = await hostedGame(town, {capacity: 8}, early);
  const [byName, byLink, walkIns] = await Promise.all(
    [12, 6, 6].map(size => town.crowd(size)),
  );
  await host.invite(event, byName);
  const link = await host.on(event, 'createLink');
  const invitees = [...byName, ...byLink];
  const invitations = await Promise.all(
    invitees.map(person => openLink(person, link)),
  );

  const joining = tally([
    ...invitees.map((person, i) =>
      person.on(invitations[i], 'acceptInvitation'),
    ),
    ...walkIns.map(person => person.on(event, 'register')),
  ]);
  await Promise.all([
    host.on(event, 'editEvent', {capacity: 10}),
    ...early.map(person => person.on(event, 'unregister')),
  ]);

  const {ok: seated, ...refusals} = await joining;
  const {registeredCount, attendees} = await host.on(event, 'getEvent');
  expect(refusals).toEqual({'409 event_full': 24 - seated});
  expect([registeredCount, attendees.length]).toEqual([seated + 1, seated + 1]);
  expect(registeredCount).toBeLessThanOrEqual(10);
  for (const {state, answer} of (await host.on(event, 'listAnswers')).items) {
    expect(state).toBe(answer === 'going' ? 'accepted' : 'pending');
  }
});

test('two check-ins at once at overlapping events → one', async () => {
  const ana = await town.signUp('Ana');
  const live = () => hostedGame(town, {start: at('12:00')}, [ana]);
  const games = [await live(), await live()];

  expect(await tally(games.map(({event}) => ana.checkIn(event)))).toEqual({
    ok: 1,
    '409 checked_in_elsewhere': 1,
  });
});

test('a sign-in that is under way when the password changes gets no session', async () => {
  const {id, email} = await town.signUp('Ana');
  const {db} = town.backend.server;
  const blocked = sql`select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`;
  let ending;

  const {signIn} = await db.transaction().execute(async change => {
    const passwordHash = await hashPassword('battery staple');
    await change
      .updateTable('users')
      .set({passwordHash})
      .where('id', '=', id)
      .execute();
    const call = town.caller().call('signIn', {body: {email, password}});
    const pending = outcome(call).then(result => (ending = result));
    while (!ending && (await blocked.execute(db)).rows.length === 0) {
      await pause(10);
    }
    return {signIn: pending};
  });

  expect(await signIn).toBe('401 wrong_credentials');
});

test('the reminder sweep runs three times on two servers → one reminder', async () => {
  const {server} = town.backend;
  const servers = [
    server,
    await startTestServer({DATABASE_URL: server.databaseUrl}),
  ];
  const games = await Promise.all([1, 2, 3, 4, 5].map(() => hostedGame(town)));
  servers.forEach(({clock}) => clock.set(at('17:45'), true));

  for (let sweep = 0; sweep < 3; sweep += 1) {
    await Promise.all(servers.map(({runDueWork}) => runDueWork()));
  }
  await servers[1].close();

  for (const {host} of games) {
    expect(await host.notifications()).toMatchObject([{type: 'reminder'}]);
  }
});

import {execFileSync} from 'node:child_process';
import {password} from '../support/Backend';
import {at} from '../support/chicago';
import {openPostgresBackend} from '../support/postgresBackend';
import {around, hostedGame, playThrough, publish} from '../support/scenes';
import {townOn} from '../support/Town';

const town = townOn(openPostgresBackend);

/** The tables, of every schema, in which some row holds the text. */
async function tablesHolding(text) {
  const {pool} = town.backend.server.resources;
  const {rows} = await pool.query(`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')`);
  const searches = rows.map(
    ({name}) =>
      `select '${name}' as name from ${name} whole where strpos(lower(whole::text), lower($1)) > 0`,
  );
  const found = await pool.query(searches.join(' union '), [text]);
  return found.rows.map(({name}) => name);
}

test('passwords, sign-in tokens and reset codes are stored only as hashes', async () => {
  const account = {email: 'hashes@example.org', password: 'a plain password'};
  const {token} = await town.caller().call('signUp', {body: account});
  await town.caller().call('requestReset', {body: account});
  const code = await town.latestResetCode(account);

  const [user] = await town.backend.select('users', {email: account.email});
  const [stored] = await town.backend.select('resetCodes', {userId: user.id});
  expect(user.passwordHash).toMatch(/^\$argon2id\$/);
  expect(stored.codeHash).not.toContain(code);
  expect(await tablesHolding(account.password)).toEqual([]);
  expect(await tablesHolding(token)).toEqual([]);
});

test('a check-in stores no position', async () => {
  const {host, event} = await hostedGame(town, {start: at('12:00')});
  const fix = {lat: 41.90771234, lng: -87.67665678, accuracy: 5};

  await host.on(event, 'checkIn', fix, {requestId: 'check-in'});

  expect(await tablesHolding('41.9077123')).toEqual([]);
  expect(await tablesHolding('87.6766567')).toEqual([]);
});

test('venues loaded by psql’s \\copy are served by the map with no restart', async () => {
  const ana = await town.signUp('Ana');
  const query = around({lat: 60.18, lng: 24.93}, 0.05);
  expect((await ana.call('getMap', {query})).venues).toEqual([]);
  const columns = 'name,type,lat,lng,address_text,allows_user_events,time_zone';
  const csv = [
    columns,
    'Töölön kenttä,street_pitch,60.18,24.92,"Mäkitie 1, Helsinki",true,Europe/Helsinki',
    'Åvägens hall,hall,60.19,24.95,Åvägen 2,false,Europe/Helsinki',
  ].join('\n');

  const copy = `\\copy venues(${columns}) from pstdin csv header`;
  execFileSync('psql', ['-X', '-c', copy, town.backend.server.databaseUrl], {
    input: csv,
  });

  const {venues} = await ana.call('getMap', {query});
  const [pitch, hall] = venues.sort((a, b) => a.lat - b.lat);
  expect([pitch.name, hall.name]).toEqual(['Töölön kenttä', 'Åvägens hall']);
  expect((await ana.host(pitch)).venue).toMatchObject({
    addressText: 'Mäkitie 1, Helsinki',
    timeZone: 'Europe/Helsinki',
  });
});

/** Touches every part of Turnout that could keep something of a person. */
async function leadABusyLife(person, friend) {
  const {displayName, email} = person;
  const signed = `Regards, ${displayName}`;
  const venue = await town.addVenue();
  await town.caller().call('signIn', {body: {email, password}});
  await person.call('updateMe', {body: {displayName}}, {requestId: 'profile'});

  const past = await person.host(venue, {
    start: at('13:00'),
    title: `${displayName}’s game`,
    description: signed,
  });
  await person.invite(past, [friend]);
  await friend.on(past, 'register', undefined, {requestId: 'register'});
  await person.on(past, 'announce', {text: signed});
  await playThrough(town, past, [person, friend]);

  const future = await person.host(venue, {repeatWeeks: 2});
  await person.invite(future, [friend], 'following');
  await person.on(future, 'createLink');
  await person.on(future, 'cancelEvent', {reason: signed});

  const theirs = await friend.host(venue, {start: at('20:00')});
  await friend.invite(theirs, [person]);
  await person.on(theirs, 'register');
  await person.on(theirs, 'reportEvent', {reason: 'other', note: signed});
  await friend.on(person, 'reportPerson', {reason: 'spam', note: displayName});

  const club = await town.addClub();
  await town.backend.insert('clubManagers', {
    clubId: club.id,
    userId: person.id,
  });
  await person.on(club, 'followClub');
  const match = await publish(person, club);
  await friend.on(match, 'register');
  await person.on(match, 'announce', {text: signed});
}

// Last in the file, as it leaves the inbox closed.
test('no trace of a deleted user’s e-mail or name is left in any table, queued mail included', async () => {
  const email = 'wilhelmina.q@example.org';
  const person = await town.signUp('Wilhelmina Quist', {
    email,
    emailConfirmed: true,
  });
  const friend = await town.signUp('Ana', {emailConfirmed: true});
  await person.call('resendConfirmation');
  await town.backend.mailTo(email);
  await town.backend.server.inbox.close();
  await town.caller().call('requestReset', {body: {email}});
  await leadABusyLife(person, friend);
  expect(await tablesHolding('Wilhelmina')).toContain('public.notifications');
  expect(await tablesHolding(person.id)).toContain('pgboss.job');

  await person.call('deleteMe', {body: {password}}, {requestId: 'delete'});

  expect(await tablesHolding('Wilhelmina')).toEqual([]);
});

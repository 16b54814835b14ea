import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {dropDatabase} from '../../dev/server/databases';
import {outcome} from '../support/Caller';
import {codeBlocks, psql, shell} from '../support/manual';
import {Person} from '../support/Person';
import {openPostgresBackend} from '../support/postgresBackend';
import {createTestDatabase} from '../support/testServer';
import {townOn} from '../support/Town';

const manual = 'docs/operations.md';
const recipes = codeBlocks(manual, 'sql');
const files = codeBlocks(manual, 'csv');
const cwd = mkdtempSync(path.join(tmpdir(), 'turnout-manual-'));
const town = townOn(openPostgresBackend);
afterAll(() => rmSync(cwd, {recursive: true}));

const tested = [];

/** Runs a section's SQL, with the test's values for the manual's examples. */
function recipe(heading) {
  tested.push(heading);
  return (values = {}) => {
    const script = Object.entries(values).reduce(
      (text, [example, value]) => text.replaceAll(example, value),
      recipes[heading],
    );
    return psql(town.backend.server.databaseUrl, script, {cwd});
  };
}

const addVenue = recipe('Add a venue');
const loadVenues = recipe('Load venues from a file');
const archiveVenue = recipe('Archive a venue');
const addClub = recipe('Add a club');
const addManager = recipe('Add a manager');
const removeManager = recipe('Remove a manager');
const setReward = recipe('Set a reward');
const checkVoucher = recipe('Check a voucher');
const readReports = recipe('Read reports');
const closeReport = recipe('Close a report');
const suspendUser = recipe('Suspend a user');
const loadPostalCodes = recipe('Another country');
const countMail = recipe('Mail');

const save = (name, text) => writeFileSync(path.join(cwd, name), text);
const whoIs = ({email}) => ({'ana@example.org': email.toUpperCase()});

async function gameAt(venueName) {
  const [host, player] = await town.signUpAll('Maya', 'Sam');
  const event = await host.host(await town.addVenue({name: venueName}));
  await player.on(event, 'register');
  return {host, player, event};
}

test('no SQL in the manual goes untested', () => {
  expect(tested).toEqual(Object.keys(recipes));
});

test('a new club’s manager publishes at its new venue, until removed', async () => {
  const ana = await town.signUp('Ana');
  await addVenue();
  await addClub();
  await addManager(whoIs(ana));
  const [venue] = await town.backend.select('venues', {name: 'Oz Park Court'});

  const event = await ana.host(venue, {hostClubId: venue.clubId});
  await removeManager(whoIs(ana));

  expect(await outcome(ana.on(event, 'cancelEvent'))).toMatch(/^403/);
  await expect(addManager()).rejects.toThrow('null value in column "user_id"');
});

describe('a file of venues', () => {
  const good = files['Load venues from a file'];
  const query = {south: 60, west: 24, north: 61, east: 25};

  test.each([
    ['60.1768', '95', /line 2, column lat: "95"/],
    ['60.1768', '"60,1768"', /invalid input syntax for type double precision/],
    [
      'Europe/Helsinki',
      'Europe/Helsinky',
      /\(Europe\/Helsinky\) is not present/,
    ],
    [',park,', ',beach,', /venues_type_check/],
    ['lat,lng', 'lng,lat', /column name mismatch/],
    [/^/, '\uFEFF', /column name mismatch/],
    [/,/g, ';', /wrong number of fields in header line/],
    [/$/, '\n', /missing data for column/],
  ])('is refused with %s mistyped as %j', async (right, wrong, message) => {
    save('venues.csv', good.replace(right, wrong));
    await expect(loadVenues()).rejects.toThrow(message);
  });

  test('is on the map at once, less a spreadsheet’s empty rows', async () => {
    save('venues.csv', `${good},,,,,,\n`.replaceAll('\n', '\r\n'));
    await loadVenues();

    const {venues} = await (await town.signUp('Ana')).call('getMap', {query});
    expect(venues).toMatchObject([{name: 'Töölönlahti Park', lat: 60.1768}]);
  });
});

test.each([
  ['archiving a venue', () => archiveVenue({'Oz Park Court': 'Old Hall'})],
  ['suspending a host', host => suspendUser(whoIs(host))],
])('%s cancels its events, with a notice', async (_, operate) => {
  const {host, player, event} = await gameAt('Old Hall');

  await operate(host);
  await town.backend.runDueWork();

  expect((await player.on(event, 'getEvent')).status).toBe('cancelled');
  expect(await player.notifications()).toMatchObject([{change: 'cancelled'}]);
});

test('a new reward’s voucher is redeemed once', async () => {
  const ana = await town.signUp('Ana');
  await town.givePoints(ana, 'play', 250);
  await setReward();
  const {reference} = await ana.call('claimReward', {params: {level: 2}});
  const typed = {'K7M2Q-X9TBD': reference.toLowerCase()};

  expect(await checkVoucher(typed)).toContain('Ana|Home game ticket|Hand it');
  expect(await checkVoucher(typed)).toContain('Ana|Home game ticket|Already');
  expect(await checkVoucher()).toBe('');
});

test('a report names whom it is about, until it is closed', async () => {
  const {host, player, event} = await gameAt('Loud Park');
  await player.on(host, 'reportPerson', {reason: 'abuse', note: 'Rude'});
  await player.on(event, 'reportEvent', {reason: 'spam'});
  const ofPerson = `abuse|Rude|${player.email}||Maya|${host.email}`;
  const ofEvent = `spam||${player.email}|${event.title}|Maya|${host.email}`;
  expect(await readReports()).toContain(ofPerson);

  const [{id}] = await town.backend.select('reports', {userId: host.id});
  await closeReport({'0b5f6a1e-3c47-4d0a-9a55-7d1f2c8e9b30': id});

  const open = (await readReports()).trim().split('\n');
  expect(open).toEqual([expect.stringContaining(ofEvent)]);
});

test('postal codes are replaced whole or not at all', async () => {
  const ana = await town.signUp('Ana');
  const placeOf = async code =>
    (await ana.call('findPostalCode', {query: {code}})).match?.place;

  // At its prompt, psql carries on after a file that it cannot find.
  await loadPostalCodes({'create temp': '\\unset ON_ERROR_STOP\ncreate temp'});
  expect(await placeOf('60614')).toBe('Chicago');

  save('postal-codes.csv', `${files['Another country']}99999,Nowhere,95,0\n`);
  await expect(loadPostalCodes()).rejects.toThrow('line 3');
  expect(await placeOf('60614')).toBe('Chicago');

  save('postal-codes.csv', files['Another country']);
  await loadPostalCodes();
  expect(await placeOf('00100')).toBe('Helsinki');
  expect(await placeOf('60614')).toBeUndefined();
});

test('sent mail does not count as waiting', async () => {
  const ana = await town.signUp('Ana');
  await ana.call('resendConfirmation');

  expect(await town.backend.mailTo(ana.email)).toHaveLength(1);
  expect(await countMail()).toBe('0|\n');
});

test('a server carries on from a restored backup', async () => {
  const {player, event} = await gameAt('Backed-up Hall');
  const DATABASE_URL = town.backend.server.databaseUrl;
  const NEW_DATABASE_URL = await createTestDatabase();
  await shell(codeBlocks(manual, 'sh')['Back up and restore'], {
    cwd,
    env: {...process.env, DATABASE_URL, NEW_DATABASE_URL},
  });

  const restored = await openPostgresBackend({DATABASE_URL: NEW_DATABASE_URL});
  try {
    const samePlayer = new Person(restored.api, player);
    expect(await samePlayer.on(event, 'getEvent')).toEqual(
      await player.on(event, 'getEvent'),
    );
    await samePlayer.call('resendConfirmation');
    expect(await restored.mailTo(player.email)).toHaveLength(1);
  } finally {
    await restored.close();
    await dropDatabase(NEW_DATABASE_URL);
  }
});

import {randomUUID} from 'node:crypto';
import {addHours} from 'date-fns/addHours';
import {createTransport} from 'nodemailer';
import {startingPosition} from '../../dev/demo/chicago';
import {createDevServer} from '../../dev/server/createDevServer';
import {dropDatabase, siblingUrl} from '../../dev/server/databases';

const databaseUrl = siblingUrl(`turnout_test_${randomUUID().slice(0, 8)}`);
let server;

const get = async url => (await server.app.inject(url)).json();
const moveClock = payload =>
  server.app.inject({method: 'POST', url: '/dev/clock', payload});

beforeAll(async () => {
  server = await createDevServer(databaseUrl);
});
afterAll(async () => {
  await server.app.close();
  await dropDatabase(databaseUrl);
});

it('creates its database and centres on Chicago', async () => {
  expect((await get('/api/v1/config')).defaultCentre).toEqual(startingPosition);
});

it('answers a move of the clock once the events then over have ended', async () => {
  const now = addHours(new Date(), 5);
  const overdue = server.resources.db
    .selectFrom('events')
    .select('id')
    .where('status', '=', 'scheduled')
    .where('endsAt', '<=', now);
  expect(await overdue.execute()).not.toEqual([]);

  await moveClock({now, frozen: true});

  expect(await overdue.execute()).toEqual([]);
  expect(server.resources.clock.now()).toEqual(now);
});

it('refuses a time that is none', async () => {
  expect((await moveClock({now: 'soon'})).statusCode).toBe(422);
});

it('keeps the mail that goes to its SMTP address', async () => {
  const {SMTP_URL, MAIL_FROM} = server.resources.settings;
  const mail = {to: 'maya@example.org', subject: 'Hello'};

  await createTransport(SMTP_URL).sendMail({...mail, from: MAIL_FROM});

  expect((await get('/dev/mail')).items).toMatchObject([mail]);
});

it('says what to set, in two lines, when PostgreSQL will not connect', async () => {
  const url = new URL(databaseUrl);
  url.username = 'no_such_role';

  await expect(createDevServer(url.href)).rejects.toThrow(
    /^Cannot connect to PostgreSQL.*\n.*DATABASE_URL.*$/,
  );
});

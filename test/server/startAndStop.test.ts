import {once} from 'node:events';
import {Agent, request} from 'node:http';
import {apiPrefix} from '@turnout/contract';
import {io} from 'socket.io-client';
import {dropDatabase, siblingUrl} from '../../dev/server/databases';
import {openInbox} from '../../dev/server/inbox';
import {createHttpApi} from '../../src/services/httpApi';
import {password} from '../support/Backend';
import {Caller, outcome} from '../support/Caller';
import {spawnRelease} from '../support/spawnRelease';
import {
  createTestDatabase,
  startTestServer,
  testEnvironment,
} from '../support/testServer';

let DATABASE_URL, inbox, running;

beforeEach(async () => {
  DATABASE_URL = await createTestDatabase();
  inbox = await openInbox();
});

afterEach(async () => {
  running?.kill('SIGKILL');
  await inbox.close();
  await dropDatabase(DATABASE_URL);
});

function serve(settings = {}) {
  running = spawnRelease(['--import=tsx', 'server/src/main.ts'], {
    ...testEnvironment(DATABASE_URL, inbox),
    ...settings,
  });
  return running;
}

async function signUpAt(server) {
  const url = await server.untilListening();
  const api = createHttpApi({serverUrl: url});
  const body = {email: 'ana@example.org', password};
  const {token} = await new Caller(api).call('signUp', {body});
  return {url, token, ana: new Caller(api, token)};
}

test('servers that start together on an empty database all come up', async () => {
  const starts = await Promise.allSettled(
    [1, 2, 3].map(() => startTestServer({DATABASE_URL})),
  );

  const healths = await Promise.all(
    starts.map(async ({value: server, reason}) => {
      const health = await server?.app.inject('/health');
      await server?.close();
      return reason ?? health.json();
    }),
  );
  expect(healths).toEqual(Array(3).fill({status: 'ok'}));
});

test('bad settings are all named, and their values are not', async () => {
  const {code, output} = await serve({
    PUBLIC_URL: '',
    SMTP_URL: 'me:hunter2@mail',
  }).ended;

  expect(code).toBe(1);
  expect(output).toMatch(
    /^Turnout cannot start.*\n {2}PUBLIC_URL: .*\n {2}SMTP_URL: .*\n$/,
  );
  expect(output).not.toContain('hunter2');
});

test('a database that cannot be used is named as the cause', async () => {
  const {code, output} = await serve({
    DATABASE_URL: siblingUrl('turnout_never_made'),
  }).ended;

  expect(code).toBe(1);
  expect(output).toMatch(
    /^Turnout cannot start.*DATABASE_URL.*turnout_never_made/,
  );
});

test('on SIGTERM it lets sockets go, finishes a request under way, and exits', async () => {
  const server = serve();
  const {url, token} = await signUpAt(server);
  const socket = io(url, {
    auth: {token},
    transports: ['websocket'],
    reconnection: false,
  });
  await once(socket, 'connect');
  const underWay = request(`${url}${apiPrefix}/me`, {
    method: 'PATCH',
    agent: new Agent({keepAlive: true}),
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(underWay, 'continue');

  server.kill('SIGTERM');
  await once(socket, 'disconnect');
  underWay.end(JSON.stringify({displayName: 'Ana'}));

  const [response] = await once(underWay, 'response');
  expect(response.resume().statusCode).toBe(200);
  expect((await server.ended).code).toBe(0);
});

test('at its most talkative, the log holds no secret, address or position', async () => {
  const server = serve();
  await inbox.close();
  const {url, token, ana} = await signUpAt(server);
  await ana.call('listClubs', {query: {lat: 41.90761, lng: -87.67662}});
  await outcome(ana.call('openLink', {params: {code: 'K7M2Q-X9TBD'}}));
  for (const path of ['i', 'invite', 'mail/confirm', 'mail/unsubscribe', '%']) {
    await fetch(`${url}/${path}/K7M2Q-X9TBD`);
  }
  await server.untilPrinted(/will be retried/);
  server.kill('SIGTERM');

  const {output} = await server.ended;
  expect(output).toContain('"route":"/api/v1/links/:code/open","status":404');
  for (const secret of [token, password, 'ana@', '41.907', '87.676', 'K7M2Q']) {
    expect(output).not.toContain(secret);
  }
});

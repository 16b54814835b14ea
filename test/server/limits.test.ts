import {apiPrefix, attemptLimits, limits} from '@turnout/contract';
import {addHours} from 'date-fns/addHours';
import {password} from '../support/Backend';
import {at} from '../support/chicago';
import {openPostgresBackend} from '../support/postgresBackend';
import {startTestServer} from '../support/testServer';
import {townOn} from '../support/Town';

const actionsPerMinute = 40;
const settings = {
  TRUSTED_PROXIES: '127.0.0.1',
  ACTIONS_PER_MINUTE: `${actionsPerMinute}`,
};
const town = townOn(async () => {
  const backend = await openPostgresBackend(settings);
  const DATABASE_URL = backend.server.databaseUrl;
  const twin = await startTestServer({...settings, DATABASE_URL});
  servers = [backend.server, twin];
  return {...backend, close: () => twin.close().then(backend.close)};
});

let servers, ana, address;
let serial = 0;
const newAddress = () => `2001:db8:${++serial}::1`;
const newEmail = () => `player${++serial}@example.org`;

beforeEach(async () => {
  ana = await town.signUp('Ana');
  address = newAddress();
});

/** Ana's request through the proxy, to each of two servers in turn. */
function send(line, payload?, {forwardedFor = address, remoteAddress} = {}) {
  const [method, path] = line.split(' ');
  return servers.reverse()[0].app.inject({
    method,
    url: apiPrefix + path,
    payload,
    remoteAddress,
    headers: {
      authorization: `Bearer ${ana.token}`,
      'x-forwarded-for': forwardedFor,
    },
  });
}

const statusOf = async (...request) => (await send(...request)).statusCode;

describe('sizes', () => {
  test('body', async () => {
    const bodyOf = bytes => ({x: 'x'.repeat(bytes - '{"x":""}'.length)});

    expect(await statusOf('PATCH /me', bodyOf(limits.bodyBytes))).toBe(200);
    const refusal = await send('PATCH /me', bodyOf(limits.bodyBytes + 1));
    expect(refusal.statusCode).toBe(413);
    expect(refusal.json().message).toContain(`${limits.bodyBytes} bytes`);
  });

  test('date range', async () => {
    const venue = await town.addVenue();
    const range = hours =>
      `from=${at('12:00')}&to=${addHours(at('12:00'), hours).toISOString()}`;

    for (const path of [
      '/map?south=0&west=0&north=1&east=1&',
      `/venues/${venue.id}/events?`,
    ]) {
      const most = limits.rangeDays * 24;
      expect(await statusOf(`GET ${path}${range(most)}`)).toBe(200);
      const refusal = await send(`GET ${path}${range(most + 1)}`);
      expect(refusal.statusCode).toBe(422);
      expect(refusal.json().message).toContain(`${limits.rangeDays} days`);
    }
  });

  test('page', async () => {
    const {max} = limits.pageSize;

    expect(await statusOf(`GET /me/notifications?limit=${max}`)).toBe(200);
    const refusal = await send(`GET /me/notifications?limit=${max + 1}`);
    expect(refusal.statusCode).toBe(422);
    expect(refusal.json().fields.limit).toContain(`${max}`);
  });
});

const signIn = (email, options?) =>
  send('POST /auth/sign-in', {email, password: 'not the one'}, options);

/** One more try of each kind, made so that no other limit is neared. */
const tries = {
  signInByAccountAndAddress: () => signIn(ana.email),
  signInByAccount: () => signIn(ana.email, {forwardedFor: newAddress()}),
  signInByAddress: () => signIn(newEmail()),
  signUpByAddress: () =>
    send('POST /auth/sign-up', {email: newEmail(), password}),
  passwordCheck: () => send('DELETE /me', {password: 'not the one'}),
  resetMailByAccount: () =>
    send('POST /auth/reset-request', {email: ana.email}),
  resetByAddress: () =>
    send('POST /auth/reset', {email: newEmail(), code: '123456', password}),
  confirmationMail: () => send('POST /me/confirmation'),
  linkCodeByUser: () => send('POST /links/AAAAA-AAAAA/open'),
  linkCodeByAddress: options =>
    send('GET /links/AAAAA-AAAAA', undefined, options),
  report: async () =>
    send(`POST /users/${(await town.signUp('Bo')).id}/report`, {
      reason: 'spam',
    }),
};

/** Makes one try, then counts it as all that the limit allows but `left`. */
async function useUp(kind, left, options?) {
  const {pool} = servers[0].resources;
  await pool.query('delete from attempts');
  await tries[kind](options);
  await pool.query(
    'update attempts set points = points * $1 where key like $2',
    [attemptLimits[kind].points - left, `${kind}:%`],
  );
}

describe('rates', () => {
  test.each(Object.keys(attemptLimits))(
    '%s holds across servers',
    async kind => {
      await useUp(kind, 1);

      const last = await tries[kind]();
      const refusal = await tries[kind]();

      expect(last.statusCode).toBeLessThan(429);
      expect(refusal.statusCode).toBe(429);
      const seconds = refusal.json().details.retryAfterSeconds;
      expect(refusal.headers['retry-after']).toBe(`${seconds}`);
      expect(seconds).toBeCloseTo(attemptLimits[kind].duration, -2);
    },
  );

  test('of guesses made at once, no more than the limit are checked', async () => {
    const {points} = attemptLimits.signInByAccountAndAddress;
    const guesses = Array.from({length: 3 * points}, () => signIn(ana.email));

    const checked = (await Promise.all(guesses)).filter(
      ({statusCode}) => statusCode !== 429,
    );
    expect(checked).toHaveLength(points);
  });

  test('100 people sign up on one Wi-Fi', async () => {
    const answers = await Promise.all(
      Array.from({length: 100}, tries.signUpByAddress),
    );
    expect(new Set(answers.map(answer => answer.statusCode))).toEqual(
      new Set([201]),
    );
  });

  test('each server limits a user’s writes, and still answers reads', async () => {
    for (let write = 0; write < servers.length * actionsPerMinute; write++) {
      expect(await statusOf('PATCH /me', {})).toBe(200);
    }

    expect(await statusOf('PATCH /me', {})).toBe(429);
    expect(await statusOf('GET /me')).toBe(200);
  });
});

describe('X-Forwarded-For', () => {
  async function statusAfterLimit(sender) {
    await useUp('linkCodeByAddress', 0, sender());
    return (await tries.linkCodeByAddress(sender())).statusCode;
  }

  test('tells apart the people behind a trusted proxy', async () => {
    const sender = () => ({forwardedFor: newAddress()});
    expect(await statusAfterLimit(sender)).toBe(404);
  });

  test('is believed only as far as that proxy wrote it', async () => {
    const sender = () => ({forwardedFor: `${newAddress()}, ${address}`});
    expect(await statusAfterLimit(sender)).toBe(429);
  });

  test('is ignored from anyone else', async () => {
    const sender = () => ({forwardedFor: newAddress(), remoteAddress: address});
    expect(await statusAfterLimit(sender)).toBe(429);
  });
});

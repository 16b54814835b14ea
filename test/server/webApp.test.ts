import {mkdirSync, mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {brotliCompressSync, gzipSync} from 'node:zlib';
import {startTestServer} from '../support/testServer';

const webRoot = mkdtempSync(path.join(tmpdir(), 'turnout-web-'));
const script = 'assets/main.0a1b2c3d.js';
let server;

beforeAll(async () => {
  mkdirSync(path.join(webRoot, 'assets'));
  // Each file holds its own name.
  for (const name of ['index.html', 'service-worker.js', script]) {
    const file = path.join(webRoot, name);
    writeFileSync(file, name);
    writeFileSync(`${file}.gz`, gzipSync(name));
    writeFileSync(`${file}.br`, brotliCompressSync(name));
  }
  const settings = {
    PUBLIC_URL: 'http://localhost:3000',
    MAP_STYLE_URL: 'http://localhost:8080/style.json?key=secret',
  };
  server = await startTestServer(settings, webRoot);
});

afterAll(async () => {
  await server.close();
  rmSync(webRoot, {recursive: true});
});

const get = (url, headers = {}) =>
  server.app.inject({url, headers: {accept: 'text/html,*/*', ...headers}});

test.each([
  ['gzip, br', 'br', brotliCompressSync],
  ['gzip', 'gzip', gzipSync],
  ['identity', undefined, Buffer.from],
])(
  'a hashed file is cached for good, for a reader of %s',
  async (accepted, encoding, pack) => {
    const {headers, rawPayload} = await get(`/${script}`, {
      'accept-encoding': accepted,
    });

    expect(rawPayload).toEqual(pack(script));
    expect(headers['content-encoding']).toBe(encoding);
    expect(headers['cache-control']).toContain('immutable');
    expect(headers.vary).toMatch(/accept-encoding/i);
  },
);

test.each([
  ['/', 'index.html'],
  ['/events/42?from=a.b', 'index.html'],
  ['/invite/K7M2Q-X9TBD', 'index.html'],
  ['/devices', 'index.html'],
  ['/service-worker.js', 'service-worker.js'],
])('%s is %s, revalidated each time', async (url, file) => {
  const {body, headers} = await get(url);

  expect([body, headers['cache-control']]).toEqual([file, 'no-cache']);
  expect((await get(url, {'if-none-match': headers.etag})).statusCode).toBe(
    304,
  );
});

test.each([
  '/api',
  '/api/v1/nothing',
  '/assets/main.00000000.js',
  '/favicon.ico',
  '/pages/nothing',
  '/.well-known/nothing',
  '/dev',
  '/dev/mail',
])('%s is 404, even to a browser', async url => {
  const response = await get(url);
  expect([response.statusCode, response.json().code]).toEqual([
    404,
    'not_found',
  ]);
});

test('only a request for HTML falls back to the app', async () => {
  expect((await get('/events/42', {accept: '*/*'})).statusCode).toBe(404);
});

test('the policy allows the socket and the map, and no script but ours', async () => {
  const {headers} = await get('/');
  const policy = headers['content-security-policy'];

  expect(policy.split(';')).toEqual(
    expect.arrayContaining([
      "default-src 'self'",
      "frame-ancestors 'none'",
      "worker-src 'self' blob:",
      "connect-src 'self' ws://localhost:3000 http://localhost:8080 https:",
    ]),
  );
  expect(policy).not.toMatch(/script-src|upgrade-insecure-requests/);
  expect(headers['x-content-type-options']).toBe('nosniff');
});

import {readFileSync} from 'node:fs';
import path from 'node:path';
import {dropDatabase} from '../dev/server/databases';
import {openInbox} from '../dev/server/inbox';
import {password} from '../test/support/Backend';
import {spawnRelease} from '../test/support/spawnRelease';
import {createTestDatabase, testEnvironment} from '../test/support/testServer';
import {linkIn} from '../test/support/web';
import {expect, test as base} from './support/test';

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern.
  async inbox({}, use) {
    const inbox = await openInbox();
    await use(inbox);
    await inbox.close();
  },

  /** The built server, on an empty database. */
  async baseURL({inbox}, use) {
    const databaseUrl = await createTestDatabase();
    const settings = testEnvironment(databaseUrl, inbox);
    const server = spawnRelease(['dist/server/main.js'], settings);
    await use(await server.untilListening());
    server.kill('SIGTERM');
    const {code} = await server.ended;
    await dropDatabase(databaseUrl);
    expect(code).toBe(0);
  },
});

test.skip(Boolean(process.env.E2E_WEB_DIR), 'These need the release build.');

function sourcesIn(list: string) {
  return JSON.parse(readFileSync(list, 'utf8')).sources.map(source =>
    path.relative('.', path.resolve(path.dirname(list), source)),
  );
}

test('neither bundle holds anything from dev/', () => {
  const server = sourcesIn('dist/server/main.js.map');
  const browser = sourcesIn('dist/web.sources.json');

  expect(server).toContain(path.normalize('server/src/main.ts'));
  expect(browser).toContain('App.tsx');
  const tooling = /^(dev|test|e2e|bench)[\\/]/;
  expect([...server, ...browser].filter(file => tooling.test(file))).toEqual(
    [],
  );
});

test('/dev/* is 404', async ({request}) => {
  const answers = await Promise.all([
    request.get('/dev/mail'),
    request.get('/dev/mail', {headers: {accept: 'text/html'}}),
    request.post('/dev/clock', {data: {now: '2030-01-01T00:00:00Z'}}),
  ]);

  expect(answers.map(answer => answer.status())).toEqual([404, 404, 404]);
});

test('the built server sends mail, and serves its pages and the app', async ({
  page,
  request,
  inbox,
}) => {
  const data = {email: 'ana@example.org', password};
  await request.post('/api/v1/auth/sign-up', {data});
  await expect.poll(() => inbox.mails).toHaveLength(1);

  await page.goto(new URL(linkIn(inbox.mails[0], '/mail/confirm/')).pathname);
  await expect(page.getByRole('heading')).toHaveText(
    'Your e-mail is confirmed',
  );

  const script = page.waitForResponse(/assets\/main.*\.js$/);
  await page.getByRole('link', {name: 'Open Turnout'}).click();
  await expect(page.locator('#root > *').first()).toBeVisible();
  expect((await script).headers()).toMatchObject({
    'content-encoding': 'br',
    'cache-control': expect.stringContaining('immutable'),
  });
});

import {randomBytes} from 'node:crypto';
import {MovableClock} from '../../dev/MovableClock';
import {
  createDatabaseIfMissing,
  dropDatabase,
  siblingUrl,
} from '../../dev/server/databases';
import {openInbox} from '../../dev/server/inbox';
import {createServer} from '../../server/src/createServer';
import {readSettings} from '../../server/src/settings';
import {createHttpApi} from '../../src/services/httpApi';

export async function createTestDatabase(copyOfUrl?) {
  const url = siblingUrl(`turnout_test_${randomBytes(6).toString('hex')}`);
  await createDatabaseIfMissing(url, copyOfUrl);
  return url;
}

export function testEnvironment(databaseUrl, inbox) {
  return {
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: 'https://turnout.example',
    SMTP_URL: inbox.smtpUrl,
    MAIL_FROM: 'Turnout <hello@turnout.example>',
    LOG_LEVEL: 'error',
  };
}

/** The real server in this process, on a database of its own unless given one. */
export async function startTestServer(environment = {}, webRoot?) {
  const databaseUrl = environment.DATABASE_URL ?? (await createTestDatabase());
  const inbox = await openInbox();
  const clock = new MovableClock();
  clock.set('2027-03-01T18:00:00Z', true);
  const settings = readSettings({
    ...testEnvironment(databaseUrl, inbox),
    ...environment,
  });
  const server = await createServer({settings, clock, webRoot});
  const port = Number(environment.PORT ?? 0);
  const url = await server.app.listen({host: '127.0.0.1', port});

  return {
    ...server,
    url,
    databaseUrl,
    clock,
    inbox,
    db: server.resources.db,
    api: createHttpApi({serverUrl: url}),
    async close() {
      await server.app.close();
      await inbox.close();
      if (!environment.DATABASE_URL) {
        await dropDatabase(databaseUrl);
      }
    },
  };
}

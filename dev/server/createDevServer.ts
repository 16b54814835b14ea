import {instantSchema, parseInput} from '@turnout/contract';
import * as z from 'zod';
import {createServer, type Server} from '../../server/src/createServer';
import {readSettings} from '../../server/src/settings';
import {startingPosition} from '../demo/chicago';
import {MovableClock} from '../MovableClock';
import {createDatabaseIfMissing} from './databases';
import {devDatabaseUrl, devUrl} from './environment';
import {openInbox} from './inbox';
import {seedDatabase} from './seed/seedDatabase';

const clockMoveSchema = z.object({
  now: instantSchema,
  frozen: z.boolean().default(false),
});

const devDefaults = {
  MAIL_FROM: 'Turnout <hello@turnout.example>',
  LOG_LEVEL: 'warn',
  ACTIONS_PER_MINUTE: '1000000',
  DEFAULT_LAT: String(startingPosition.lat),
  DEFAULT_LNG: String(startingPosition.lng),
};

/** The real server on demo Chicago, with a movable clock and a local inbox. */
export async function createDevServer(
  databaseUrl = devDatabaseUrl,
): Promise<Server> {
  const clock = new MovableClock();
  await createDatabaseIfMissing(databaseUrl);
  await seedDatabase(databaseUrl, clock.now());

  const inbox = await openInbox();
  const settings = readSettings({
    ...devDefaults,
    ...process.env,
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: devUrl,
    SMTP_URL: inbox.smtpUrl,
  });
  const server = await createServer({settings, clock});

  server.app.post('/dev/clock', async (request, reply) => {
    const {now, frozen} = parseInput(clockMoveSchema, request.body);
    clock.set(now, frozen);
    await server.runDueWork();
    reply.header('date', clock.now().toUTCString());
    return {now: clock.now(), frozen};
  });
  server.app.get('/dev/mail', async () => ({items: inbox.mails}));
  server.app.addHook('onClose', inbox.close);
  return server;
}

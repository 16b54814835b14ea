import {refuse} from '@turnout/contract';
import type {FastifyInstance} from 'fastify';
import {sessionFinder} from './accounts/sessions';
import {tellFollowers} from './clubs/tellFollowers';
import {openContext, type Clock, type Resources} from './context';
import {openDb, openPool} from './db/connection';
import {migrate} from './db/migrate';
import {Attempts} from './http/attempts';
import {createHttpServer} from './http/createHttpServer';
import {serveApi} from './http/serveApi';
import {serveWebApp} from './http/serveWebApp';
import {Mailer} from './mail/Mailer';
import {copyNotice} from './notifications/copyNotice';
import {openSockets} from './notifications/sockets';
import {assetSources} from './pages/assetSources';
import {servePages} from './pages/servePages';
import {routes} from './routes';
import type {Settings} from './settings';
import {startDueWork} from './work/dueWork';
import {JobQueue} from './work/JobQueue';

interface ServerServices {
  settings: Settings;
  clock: Clock;
  /** The folder of the built browser app, if this server is to serve it. */
  webRoot?: string;
  /** The folders of the pages' pictures, fonts and styles. */
  pageAssets?: string[];
}

export interface Server {
  /** Not yet listening. Closing it stops everything. */
  app: FastifyInstance;
  resources: Resources;
  runDueWork(): Promise<void>;
}

function blameDatabase(cause: NodeJS.ErrnoException): never {
  // A refusal by both of localhost's addresses has a code but no message.
  const reason = cause.message || cause.code;
  throw new Error(`The database at DATABASE_URL failed: ${reason}`, {cause});
}

export async function createServer({
  settings,
  clock,
  webRoot,
  pageAssets = assetSources,
}: ServerServices): Promise<Server> {
  const pool = openPool(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE);
  const db = openDb(pool);
  await migrate(db).catch(blameDatabase);

  // Attempts are counted from inside transactions. On the same pool, a burst of
  // those would hold every connection while waiting for one more.
  const sidePool = openPool(settings.DATABASE_URL, 4);
  const app = createHttpServer(settings, clock);
  const sockets = openSockets(app, db, sidePool);
  const jobs = new JobQueue(sidePool, app.log);
  const mailer = new Mailer(settings);
  const resources: Resources = {
    settings,
    clock,
    log: app.log,
    pool,
    db,
    jobs,
    attempts: new Attempts(sidePool),
    findSession: sessionFinder(db),
    push: sockets.push,
  };

  await jobs.start();
  jobs.work('clubNews', job => tellFollowers(openContext(resources), job));
  jobs.work('crowdNews', job => copyNotice(openContext(resources), job));
  jobs.work('mail', job => mailer.deliver(openContext(resources), job));
  const dueWork = startDueWork(resources);

  serveApi(app, resources, routes);
  app.get('/health', async () => {
    await pool.query('select 1');
    return {status: 'ok'};
  });
  await servePages(app, resources, pageAssets);
  if (webRoot) {
    await serveWebApp(app, webRoot);
  }
  app.setNotFoundHandler(() => refuse('not_found'));

  app.addHook('preClose', sockets.close);
  app.addHook('onClose', async () => {
    await Promise.all([dueWork.stop(), jobs.stop()]);
    mailer.close();
    await Promise.all([db.destroy(), sidePool.end()]);
  });
  return {app, resources, runDueWork: dueWork.run};
}

import {MovableClock} from '../../../dev/MovableClock';
import {dropDatabase} from '../../../dev/server/databases';
import {openInbox} from '../../../dev/server/inbox';
import {openDb, openPool} from '../../../server/src/db/connection';
import {at} from '../../support/chicago';
import {accessTables} from '../../support/postgresBackend';
import {createTestDatabase, testEnvironment} from '../../support/testServer';
import {townOn} from '../../support/Town';
import {DatabaseLine} from './DatabaseLine';
import {eventually} from './eventually';
import {ServerProcess} from './ServerProcess';

/** The test's own connections have another name, so that no fault hits them. */
function openOwnPool(databaseUrl) {
  const url = new URL(databaseUrl);
  url.searchParams.set('application_name', 'fault tests');
  return openPool(url.href, 4);
}

async function openTwoServers({throughLine}) {
  const databaseUrl = await createTestDatabase();
  const pool = openOwnPool(databaseUrl);
  const inbox = await openInbox();
  const line = new DatabaseLine(databaseUrl);
  const lineUrl = await line.open();
  const environment = {
    ...testEnvironment(throughLine ? lineUrl : databaseUrl, inbox),
    LOG_LEVEL: 'warn',
    // PostgreSQL itself never crashes here, so commits need not wait for the disk.
    PGOPTIONS: '-c synchronous_commit=off',
  };
  const clock = new MovableClock();
  clock.set(at('12:00'), true);

  const servers = [1, 2].map(() => new ServerProcess(environment, clock));
  const onBoth = act => Promise.all(servers.map(act));

  let calls = 0;
  const nextServer = () => servers[calls++ % servers.length];
  const query = async (text, values?) => (await pool.query(text, values)).rows;

  return {
    ...(await accessTables(openDb(pool), clock)),
    /** Calls go to each server in turn. */
    api: {call: (...request) => nextServer().api.call(...request)},
    clock,
    servers,
    nextServer,
    onBoth,
    line,
    inbox,
    pool,
    query,
    runDueWork: () => onBoth(server => server.followClock()),
    /** The warnings and errors of both servers. */
    logs: () => servers.map(({log}) => log).join(''),
    /** Waits until a statement that holds this text is waiting for a lock. */
    untilBlocked: text =>
      eventually(async () => {
        const blocked = `select from pg_stat_activity where datname = current_database()
          and wait_event_type = 'Lock' and strpos(query, $1) > 0`;
        expect(await query(blocked, [text])).toHaveLength(1);
      }),
    /** Ends the servers' connections as a restart of PostgreSQL would. */
    terminateConnections: () =>
      query(`select pg_terminate_backend(pid) from pg_stat_activity
        where datname = current_database() and application_name = 'turnout'`),
    async close() {
      await onBoth(server => server.kill());
      await Promise.all([line.close(), inbox.close(), pool.end()]);
      await dropDatabase(databaseUrl);
    },
  };
}

/**
 * Two server processes on one new database, for the enclosing file. Each test
 * finds both running, at noon. `throughLine` lets it cut them off.
 */
export function townOnTwoServers({throughLine = false} = {}) {
  jest.setTimeout(180_000);
  const town = townOn(() => openTwoServers({throughLine}));
  beforeEach(async () => {
    town.backend.line.mend();
    await town.backend.onBoth(server => server.isRunning || server.start());
    await town.backend.runDueWork();
  });
  return town;
}

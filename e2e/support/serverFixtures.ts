import {test as base, expect} from '@playwright/test';
import getPort from 'get-port';
import {dropDatabase} from '../../dev/server/databases';
import {openDb, openPool} from '../../server/src/db/connection';
import {migrate} from '../../server/src/db/migrate';
import {openPostgresBackend} from '../../test/support/postgresBackend';
import {createTestDatabase} from '../../test/support/testServer';
import {Town} from '../../test/support/Town';
import {startMapServer} from './mapServer';
import {webRoot} from './webBuild';

// A town's people check each answer with the `expect` that Jest makes global.
Object.assign(globalThis, {expect});

interface ServerFixtures {
  /** An option: further settings for the server. */
  settings: Record<string, string>;
  /** An option: draw the demo map, which is slow without a graphics card. */
  withMap: boolean;
  mapSettings: Record<string, string> | undefined;
  backend: Awaited<ReturnType<typeof openPostgresBackend>>;
  town: Town;
}

/** Each test gets a server and an empty database of its own. */
export const test = base.extend<ServerFixtures, {migratedDatabaseUrl: string}>({
  settings: [{}, {option: true}],
  withMap: [false, {option: true}],

  // Copying a database is far quicker than migrating one.
  migratedDatabaseUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern.
    async ({}, use) => {
      const url = await createTestDatabase();
      const db = openDb(openPool(url, 1));
      await migrate(db).finally(() => db.destroy());
      await use(url);
      await dropDatabase(url);
    },
    {scope: 'worker'},
  ],

  async mapSettings({withMap}, use) {
    const mapServer = withMap ? await startMapServer() : undefined;
    await use(mapServer?.settings);
    mapServer?.close();
  },

  async backend({migratedDatabaseUrl, mapSettings, settings}, use) {
    const port = await getPort({host: '127.0.0.1'});
    const environment = {
      DATABASE_URL: await createTestDatabase(migratedDatabaseUrl),
      PORT: String(port),
      PUBLIC_URL: `http://127.0.0.1:${port}`,
      ...mapSettings,
      ...settings,
    };
    const backend = await openPostgresBackend(environment, webRoot);
    await use(backend);
    await backend.close();
    await dropDatabase(environment.DATABASE_URL);
  },

  baseURL: ({backend}, use) => use(backend.server.url),
  town: ({backend}, use) => use(new Town(backend)),
});

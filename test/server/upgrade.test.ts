import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {Migrator} from 'kysely';
import {dropDatabase} from '../../dev/server/databases';
import {openDb, openPool} from '../../server/src/db/connection';
import {migrations} from '../../server/src/db/migrate';
import {Caller} from '../support/Caller';
import {psql} from '../support/manual';
import {createTestDatabase, startTestServer} from '../support/testServer';

const folder = path.join(__dirname, 'releases');
const releases = readdirSync(folder).map(file => path.parse(file).name);

describe.each(releases)('a database that was filled at %s', lastMigration => {
  let DATABASE_URL, db, tables, before, server;

  /** Every row, in the columns that the release had. */
  async function readAll() {
    const content = {};
    for (const {name, columns} of tables) {
      const names = columns.map(column => column.name);
      const rows = await db.selectFrom(name).select(names).execute();
      content[name] = new Set(rows);
    }
    return content;
  }

  beforeAll(async () => {
    DATABASE_URL = await createTestDatabase();
    db = openDb(openPool(DATABASE_URL, 1)).withoutPlugins();
    const provider = {getMigrations: async () => migrations};
    await new Migrator({db, provider}).migrateTo(lastMigration);
    await psql(DATABASE_URL, readFileSync(`${folder}/${lastMigration}.sql`));
    tables = await db.introspection.getTables();
    before = await readAll();

    server = await startTestServer({DATABASE_URL});
    await server.runDueWork();
  });

  afterAll(async () => {
    await Promise.all([server?.close(), db.destroy()]);
    await dropDatabase(DATABASE_URL);
  });

  test('keeps every row through the latest migration', async () => {
    const run = await db
      .selectFrom('kysely_migration')
      .select('name')
      .execute();

    expect(run.map(({name}) => name).sort()).toEqual(Object.keys(migrations));
    expect(before.users.size).toBe(3);
    expect(await readAll()).toEqual(before);
  });

  test('still honours its passwords, tokens, links and vouchers', async () => {
    const visitor = new Caller(server.api);
    const ana = new Caller(server.api, 'released-token');
    const body = {email: 'ana@example.org', password: 'released password'};
    const params = {code: 'K7M2Q-X9TBD'};

    expect(await visitor.call('signIn', {body})).toHaveProperty('token');
    const {event} = await visitor.call('previewLink', {params});
    expect(event.title).toBe('Friends only');
    expect(await ana.call('getProgress')).toMatchObject({
      level: 3,
      rewards: expect.arrayContaining([
        expect.objectContaining({reference: 'H4R8N-2W6ZC'}),
      ]),
      trophies: [{kind: 'player', tier: 'bronze'}],
    });
    expect(await ana.list('listNotifications')).toMatchObject([{level: 2}]);

    const [invitation] = await ana.list('listMyInvitations');
    await ana.on(invitation, 'acceptInvitation');
    const joined = await ana.on(invitation.event, 'getEvent');
    expect(joined.registeredCount).toBe(2);
  });
});

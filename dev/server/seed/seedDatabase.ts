import {sql} from 'kysely';
import {hashPassword} from '../../../server/src/accounts/passwords';
import {openDb, openPool, type Db} from '../../../server/src/db/connection';
import {migrate} from '../../../server/src/db/migrate';
import {buildWorld} from '../../demo/buildWorld';
import {demoPassword} from '../../demo/logins';
import type {World} from '../../demo/World';
import {insertRows} from './insertRows';
import {topUp} from './topUp';

/** An empty table that marks a database as the demo's. */
const marker = 'demo_seeded';

/** Each comes after the tables that it refers to. */
const firstSeedTables = [
  'clubManagers',
  'follows',
  'events',
  'registrations',
  'announcements',
  'invitations',
  'pointEntries',
  'rewards',
  'earnedRewards',
  'trophies',
  'notifications',
] as const;

async function hasTable(db: Db, name: string): Promise<boolean> {
  const {rows} =
    await sql`select where to_regclass(${name}) is not null`.execute(db);
  return rows.length > 0;
}

async function holdsData(db: Db): Promise<boolean> {
  for (const table of ['users', 'venues', 'clubs'] as const) {
    const anyRow = db.selectFrom(table).selectAll().limit(1);
    if ((await hasTable(db, table)) && (await anyRow.executeTakeFirst())) {
      return true;
    }
  }
  return false;
}

/** On every start, so that a deleted login comes back as a new account. */
async function insertPeopleAndPlaces(db: Db, world: World): Promise<void> {
  // They all share one password, and hashing is slow.
  const passwordHash = await hashPassword(demoPassword);
  const users = world.users.map(({password, ...user}) => ({
    ...user,
    passwordHash,
  }));
  await insertRows(db, 'users', users);
  await insertRows(db, 'clubs', world.clubs);
  await insertRows(db, 'venues', world.venues);
}

async function seed(db: Db, world: World): Promise<void> {
  // Dev servers that start together take turns.
  await sql`select pg_advisory_xact_lock(hashtext(${marker}))`.execute(db);
  await insertPeopleAndPlaces(db, world);
  if (await hasTable(db, marker)) {
    return topUp(db, world);
  }
  await db.schema.createTable(marker).execute();
  await db.deleteFrom('rewards').execute();
  for (const table of firstSeedTables) {
    await insertRows(db, table, world[table]);
  }
}

/** Migrates, then loads demo Chicago or brings it up to `now`. */
export async function seedDatabase(
  databaseUrl: string,
  now: Date,
): Promise<void> {
  const db = openDb(openPool(databaseUrl, 1));
  try {
    if ((await holdsData(db)) && !(await hasTable(db, marker))) {
      throw new Error(
        'This database holds data that the dev commands did not seed, so it was left alone.\n' +
          'Set DATABASE_URL to a new or empty database.',
      );
    }
    await migrate(db);
    await db
      .transaction()
      .execute(transaction => seed(transaction, buildWorld(now)));
  } finally {
    await db.destroy();
  }
}

import {sql} from 'kysely';
import {openDb, openPool, type Db} from '../../../server/src/db/connection';
import {migrate} from '../../../server/src/db/migrate';
import {buildWorld} from '../../demo/buildWorld';
import {people} from '../../demo/people';
import type {World} from '../../demo/World';
import {insertPeople} from './insertPeople';
import {insertRows} from './insertRows';
import {topUp} from './topUp';

/** An empty table that marks a database as the demo's. */
const marker = 'demo_seeded';

/** Each comes after the tables that it refers to. */
const firstSeedTables = [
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

async function seed(db: Db, world: World): Promise<void> {
  // Dev servers that start together take turns.
  await sql`select pg_advisory_xact_lock(hashtext(${marker}))`.execute(db);
  await insertRows(db, 'clubs', world.clubs);
  await insertRows(db, 'venues', world.venues);

  if (await hasTable(db, marker)) {
    // Whoever was deleted comes back, without their points.
    await insertPeople(db, people);
    return topUp(db, world);
  }

  await db.schema.createTable(marker).execute();
  await insertPeople(db, world.users);
  await db.deleteFrom('rewards').execute();
  for (const table of firstSeedTables) {
    await insertRows(db, table, world[table]);
  }
}

/** Migrates, then loads demo Chicago or brings it up to `now`. */
export async function seedDatabase(
  databaseUrl: string,
  now: Date,
  world: World = buildWorld(now),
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
    await db.transaction().execute(transaction => seed(transaction, world));
  } finally {
    await db.destroy();
  }
}

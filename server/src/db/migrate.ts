import {Migrator, type Migration} from 'kysely';
import type {Db} from './connection';
import * as accounts from './migrations/0001-accounts';
import * as places from './migrations/0002-places';
import * as events from './migrations/0003-events';
import * as invitations from './migrations/0004-invitations';
import * as progress from './migrations/0005-progress';
import * as usPostalCodes from './migrations/0006-us-postal-codes';

/** A released migration never changes: add a new one. */
export const migrations: Record<string, Migration> = {
  '0001-accounts': accounts,
  '0002-places': places,
  '0003-events': events,
  '0004-invitations': invitations,
  '0005-progress': progress,
  '0006-us-postal-codes': usPostalCodes,
};

/** Kysely holds a lock meanwhile, so servers may start together. */
export async function migrate(db: Db): Promise<void> {
  const {error} = await new Migrator({
    db: db.withoutPlugins(),
    provider: {getMigrations: async () => migrations},
  }).migrateToLatest();
  if (error) {
    throw error;
  }
}

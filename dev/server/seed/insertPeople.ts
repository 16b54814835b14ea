import {hashPassword} from '../../../server/src/accounts/passwords';
import type {Db} from '../../../server/src/db/connection';
import {clubManagers} from '../../demo/clubs';
import {demoPassword} from '../../demo/logins';
import type {WorldUser} from '../../demo/World';
import {insertRows} from './insertRows';

/** Adds those who are missing, in charge of their clubs. */
export async function insertPeople(db: Db, users: WorldUser[]): Promise<void> {
  // They all share one password, and hashing is slow.
  const passwordHash = await hashPassword(demoPassword);
  const added = await db
    .insertInto('users')
    .values(users.map(({password, ...user}) => ({...user, passwordHash})))
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .execute();
  await insertRows(
    db,
    'clubManagers',
    clubManagers.filter(({userId}) => added.some(({id}) => id === userId)),
  );
}

import type {Insertable} from 'kysely';
import type {Tables} from '../../server/src/db/tables';

export type Row<Table extends keyof Tables> = Insertable<Tables[Table]>;

/** A row whose id is the same each time that the world is built. */
export type Keyed<Table extends keyof Tables> = Row<Table> & {id: string};

export type WorldUser = Omit<Keyed<'users'>, 'passwordHash'> & {
  password: string;
};

/**
 * Plain rows under the server's table names. A column that is left out takes
 * its default. No row has a `seq`: each list is in that order.
 */
export interface World {
  users: WorldUser[];
  clubs: Keyed<'clubs'>[];
  clubManagers: Row<'clubManagers'>[];
  follows: Row<'follows'>[];
  venues: Keyed<'venues'>[];
  events: Keyed<'events'>[];
  registrations: Keyed<'registrations'>[];
  announcements: Keyed<'announcements'>[];
  invitations: Keyed<'invitations'>[];
  pointEntries: Keyed<'pointEntries'>[];
  /** The whole catalog, in place of the one that the migrations load. */
  rewards: Row<'rewards'>[];
  earnedRewards: Row<'earnedRewards'>[];
  trophies: Row<'trophies'>[];
  notifications: Keyed<'notifications'>[];
  /** For the fake only: PostgreSQL has the whole country's. */
  postalCodes: Row<'postalCodes'>[];
}

import type {Insertable, Selectable} from 'kysely';
import {v4 as uuid} from 'uuid';
import type {Tables} from '../../server/src/db/tables';
import type {World} from '../demo/World';
import {Table, type Stored} from './Table';

type Computed = 'seq' | 'searchName' | 'endsAt' | 'lookupKey';

/** Nothing leaves the process, so secrets are kept as they are, not hashed. */
interface OwnTables {
  users: Omit<Tables['users'], 'passwordHash'> & {password: string};
  sessions: {token: string; userId: string};
  resetCodes: Omit<Tables['resetCodes'], 'codeHash'> & {code: string};
  requestResults: {
    userId: string;
    key: string;
    request: string;
    result: unknown;
    expiresAt: Date;
  };
  attempts: {kind: string; key: string; expiresAt: Date};
  notifications: Omit<Tables['notifications'], 'type'>;
}

type Schema = OwnTables & Omit<Tables, keyof OwnTables | 'emailConfirmations'>;
type Columns<Name extends keyof Schema> = Omit<Schema[Name], Computed>;

export type Row<Name extends keyof Schema> = Stored<Selectable<Columns<Name>>>;

export type Store = {
  [Name in keyof Schema]: Table<
    Selectable<Columns<Name>>,
    Insertable<Columns<Name>>
  >;
};

/** The server's tables, with the defaults that its migrations give them. */
function emptyStore(now: () => Date): Store {
  return {
    users: new Table(() => ({
      id: uuid(),
      emailConfirmed: false,
      eventMail: true,
      displayName: '',
      avatarId: 0,
      homePostalCode: null,
      homeLat: null,
      homeLng: null,
      playPoints: 0,
      influencePoints: 0,
      supportPoints: 0,
      level: 1,
      pushToken: null,
      suspended: false,
      createdAt: now(),
    })),
    sessions: new Table(),
    resetCodes: new Table(() => ({tries: 0})),
    requestResults: new Table(),
    attempts: new Table(),
    postalCodes: new Table(),
    blocks: new Table(),
    reports: new Table(() => ({userId: null, eventId: null, handled: false})),
    venues: new Table(() => ({
      id: uuid(),
      allowsUserEvents: false,
      clubId: null,
      archived: false,
    })),
    clubs: new Table(() => ({id: uuid(), description: ''})),
    clubManagers: new Table(),
    follows: new Table(() => ({createdAt: now()})),
    events: new Table(() => ({
      id: uuid(),
      hostUserId: null,
      hostClubId: null,
      seriesId: null,
      capacity: null,
      registeredCount: 0,
      description: '',
      inviteOnly: false,
      status: 'scheduled',
      cancelReason: null,
      reminded: false,
    })),
    registrations: new Table(() => ({
      checkInAt: null,
      checkOutAt: null,
      minutes: null,
    })),
    announcements: new Table(() => ({id: uuid()})),
    invitations: new Table(() => ({
      id: uuid(),
      batchId: uuid(),
      state: 'pending',
      nudged: false,
    })),
    invitationSends: new Table(),
    inviteLinks: new Table(() => ({turnedOff: false})),
    pointEntries: new Table(() => ({id: uuid()})),
    rewards: new Table(() => ({description: '', imageId: 'gift'})),
    earnedRewards: new Table(() => ({
      claimedAt: null,
      reference: null,
      title: null,
      description: null,
      imageId: null,
    })),
    trophies: new Table(),
    notifications: new Table(() => ({
      id: uuid(),
      actorId: null,
      read: false,
      celebrated: false,
    })),
  };
}

export function createStore(world: Partial<World>, now: () => Date): Store {
  const store = emptyStore(now);
  for (const [name, rows] of Object.entries(world)) {
    const table: {insert(row: unknown): unknown} = store[name as keyof World];
    rows.forEach(row => table.insert(row));
  }
  return store;
}

import type {FastifyBaseLogger} from 'fastify';
import {DatabaseError, type Pool} from 'pg';
import type {Db} from './db/connection';
import type {Attempts} from './http/attempts';
import type {Settings} from './settings';
import type {JobQueue} from './work/JobQueue';

export interface Clock {
  now(): Date;
}

export interface Session {
  userId: string;
  sessionHash: string;
}

export type FindSession = (token: string) => Promise<Session | undefined>;

/** What one server process holds for as long as it runs. */
export interface Resources {
  settings: Settings;
  clock: Clock;
  log: FastifyBaseLogger;
  pool: Pool;
  db: Db;
  jobs: JobQueue;
  attempts: Attempts;
  findSession: FindSession;
  /** Sends a batch of stored notifications to the sockets of every server. */
  push(batchId: string): void;
}

/** What a use case works with. The clock is read once, into `now`. */
export interface Context extends Omit<Resources, 'clock'> {
  now: Date;
  afterCommit(effect: () => void): void;
}

export interface VisitorContext extends Context {
  address: string;
}

export type UserContext = VisitorContext & Session;

export function openContext({clock, ...resources}: Resources): Context {
  return {...resources, now: clock.now(), afterCommit: effect => effect()};
}

const deadlockDetected = '40P01';

/**
 * Locks are taken in one order, or they deadlock: the acting user's turn, the
 * venue, events by id, then users by id. Cascades and operators keep no order,
 * so a transaction that deadlocks all the same is tried again.
 */
export async function inTransaction<Outer extends Context, Result>(
  context: Outer,
  work: (context: Outer) => Promise<Result>,
  retries = 2,
): Promise<Result> {
  const effects: (() => void)[] = [];
  const afterCommit = (effect: () => void): void => void effects.push(effect);
  try {
    const result = await context.db
      .transaction()
      .execute(db => work({...context, db, afterCommit}));
    effects.forEach(effect => effect());
    return result;
  } catch (err) {
    const isDeadlock =
      err instanceof DatabaseError && err.code === deadlockDetected;
    if (!isDeadlock || retries === 0) {
      throw err;
    }
    context.log.warn({err}, 'trying again after a deadlock');
    return inTransaction(context, work, retries - 1);
  }
}

import {setTimeout as pause} from 'node:timers/promises';
import {secondsInDay} from 'date-fns/constants';
import type {FastifyBaseLogger} from 'fastify';
import {CompiledQuery} from 'kysely';
import type {Pool} from 'pg';
import PgBoss from 'pg-boss';
import type {Db} from '../db/connection';
import {repeat, type Routine} from './repeat';

/** Jobs hold ids only: never an address, a name or a code. */
export interface Jobs {
  mail:
    | {kind: 'confirmation' | 'reset'; userId: string}
    | {kind: 'notice'; userId: string; notificationId: string};
  clubNews: {eventId: string; authorId: string; dates: number};
  crowdNews: {batchId: string; userIds: string[]};
}
type JobName = keyof Jobs;

const jobNames: JobName[] = ['mail', 'clubNews', 'crowdNews'];

// A killed worker's jobs come back when they expire, so expiry is short.
export const jobExpirySeconds = 60;
// The wait between tries doubles from 2 seconds to a minute, and they go on for
// three days: a short outage costs seconds, and a weekend's is outlasted.
const longestRetrySeconds = 60;
const policy = {
  expireInSeconds: jobExpirySeconds,
  retryDelay: 1,
  retryLimit: (3 * secondsInDay) / longestRetrySeconds,
};
const batchSize = 20;
const pollMs = 2000;
const stopWaitMs = 5000;

export class JobQueue {
  private readonly boss: PgBoss;
  private readonly workers = new Map<JobName, Routine>();

  constructor(
    private readonly pool: Pool,
    private readonly log: FastifyBaseLogger,
  ) {
    this.boss = new PgBoss({
      db: {executeSql: (text, values) => pool.query(text, values)},
      schedule: false,
      maintenanceIntervalSeconds: 10,
    }).on('error', err => log.error({err}, 'job queue failed'));
  }

  /** Servers take turns: two that create a queue at once can deadlock. */
  async start(): Promise<void> {
    const turn = await this.pool.connect();
    try {
      await turn.query(`select pg_advisory_lock(hashtext('job queue'))`);
      await this.boss.start();
      for (const name of jobNames) {
        await this.boss.createQueue(name, {name, ...policy});
      }
    } finally {
      // Closing the connection frees its lock.
      turn.release(true);
    }
  }

  /**
   * pg-boss 10's own `work` does not await the statement that settles a job, so
   * a connection lost just then would end the process.
   */
  work<Name extends JobName>(
    name: Name,
    run: (job: Jobs[Name]) => Promise<void>,
  ): void {
    const attempt = ({id, data}: PgBoss.Job<Jobs[Name]>): Promise<void> =>
      run(data)
        .then(
          () => this.boss.complete(name, id),
          (err: unknown) => {
            this.log.warn({err, job: name}, 'job failed and will be retried');
            return this.retryLater(name, id);
          },
        )
        .catch((err: unknown) =>
          this.log.warn({err, job: name}, 'job is left to expire'),
        );

    const worker = repeat(async () => {
      // A fetch that fails yields no jobs.
      const jobs = await this.boss.fetch<Jobs[Name]>(name, {batchSize});
      await Promise.all(jobs.map(attempt));
      if (jobs.length > 0) {
        this.wake(name);
      }
    }, pollMs);
    this.workers.set(name, worker);
  }

  /** Adds jobs in the caller's transaction, so they exist only if it commits. */
  async add<Name extends JobName>(
    {db, afterCommit}: {db: Db; afterCommit(effect: () => void): void},
    name: Name,
    jobs: Jobs[Name][],
  ): Promise<void> {
    const executeSql: PgBoss.Db['executeSql'] = (text, values) =>
      db.executeQuery(CompiledQuery.raw(text, values));
    await this.boss.insert(
      jobs.map(data => ({name, data})),
      {db: {executeSql}},
    );
    afterCommit(() => this.wake(name));
  }

  /** A job that outlasts the wait expires, and another server takes it. */
  async stop(): Promise<void> {
    await Promise.race([
      Promise.all([...this.workers.values()].map(worker => worker.stop())),
      pause(stopWaitMs, null, {ref: false}),
    ]);
    await this.boss.stop();
  }

  private async retryLater(name: JobName, id: string): Promise<void> {
    // pg-boss 10's own backoff has no ceiling, and would soon wait for hours.
    await this.pool.query(
      `update pgboss.job set retry_delay = least(retry_delay * 2, $3)
       where name = $1 and id = $2`,
      [name, id, longestRetrySeconds],
    );
    // The error is not stored with the job: it may quote an address.
    await this.boss.fail(name, id);
  }

  private wake(name: JobName): void {
    void this.workers.get(name)?.run();
  }
}

import type {FastifyBaseLogger} from 'fastify';
import {CompiledQuery} from 'kysely';
import type {Pool} from 'pg';
import PgBoss from 'pg-boss';
import type {Db} from '../db/connection';

/** Jobs hold ids only: never an address, a name or a code. */
export interface Jobs {
  mail:
    | {kind: 'confirmation' | 'reset'; userId: string}
    | {kind: 'notice'; userId: string; notificationId: string};
  clubNews: {eventId: string; authorId: string; dates: number};
}
export type JobName = keyof Jobs;

// A killed worker's jobs come back when they expire, so expiry is short.
// Retries every 30 seconds outlast an outage of a day.
const policy = {expireInSeconds: 60, retryDelay: 30, retryLimit: 2880};
const batchSize = 20;

export class JobQueue {
  private readonly boss: PgBoss;
  private readonly workerIds = new Map<JobName, string>();

  constructor(
    pool: Pool,
    private readonly log: FastifyBaseLogger,
  ) {
    this.boss = new PgBoss({
      db: {executeSql: (text, values) => pool.query(text, values)},
      schedule: false,
      maintenanceIntervalSeconds: 10,
    }).on('error', err => log.error({err}, 'job queue failed'));
  }

  async start(): Promise<void> {
    await this.boss.start();
  }

  async work<Name extends JobName>(
    name: Name,
    run: (job: Jobs[Name]) => Promise<void>,
  ): Promise<void> {
    const attempt = ({id, data}: PgBoss.Job<Jobs[Name]>): Promise<void> =>
      run(data).catch((err: unknown) => {
        this.log.warn({err, job: name}, 'job failed and will be retried');
        // The error is not stored with the job: it may quote an address.
        return this.boss.fail(name, id);
      });

    await this.boss.createQueue(name, {name, ...policy});
    const workerId = await this.boss.work<Jobs[Name]>(
      name,
      {batchSize},
      async jobs => {
        await Promise.all(jobs.map(attempt));
        this.wake(name);
      },
    );
    this.workerIds.set(name, workerId);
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

  stop(): Promise<void> {
    return this.boss.stop({timeout: 5000});
  }

  private wake(name: JobName): void {
    const workerId = this.workerIds.get(name);
    if (workerId) {
      this.boss.notifyWorker(workerId);
    }
  }
}

import {CamelCasePlugin, Kysely, PostgresDialect} from 'kysely';
import {Client, Pool, type PoolClient} from 'pg';
import type {Tables} from './tables';

export type Db = Kysely<Tables>;

// A lost connection also fails the query that needed it, which is reported
// there. Unheard, the same error would end the process.
function leaveToQueries(): void {}

export function openPool(databaseUrl: string, size: number): Pool {
  return new Pool({
    connectionString: databaseUrl,
    max: size,
    application_name: 'turnout',
    connectionTimeoutMillis: 10_000,
    // Without probes, a database that vanishes with no goodbye is awaited forever.
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  })
    .on('error', leaveToQueries)
    .on('connect', client => client.on('error', leaveToQueries));
}

/**
 * The pool, for a library that borrows a client to LISTEN on and never returns
 * one that has died. Such clients would fill the real pool and keep it from
 * ending, so each is a connection apart.
 */
export function withOwnListener(pool: Pool, onListening: () => void): Pool {
  async function connect(): Promise<PoolClient> {
    const client = new Client(pool.options).on('error', leaveToQueries);
    await client.connect();
    client.once('drain', onListening);
    return Object.assign(client, {release: () => void client.end()});
  }
  return {query: pool.query.bind(pool), connect} as Pool;
}

/** Destroying the result ends the pool. */
export function openDb(pool: Pool): Db {
  return new Kysely<Tables>({
    dialect: new PostgresDialect({pool}),
    plugins: [new CamelCasePlugin({maintainNestedObjectKeys: true})],
  });
}

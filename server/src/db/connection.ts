import {CamelCasePlugin, Kysely, PostgresDialect} from 'kysely';
import {Client, Pool, type PoolClient} from 'pg';
import type {Tables} from './tables';

export type Db = Kysely<Tables>;

// A lost connection also fails the query that needed it, which is reported
// there. Unheard, the same error would end the process.
function leaveToQueries(): void {}

/** The statements to prepare, by their SQL. */
export const statementNames = new Map<string, string>();

/** pg prepares a statement that has a name, and Kysely cannot give it one. */
class PreparingClient extends Client {
  override query(query: unknown, ...rest: unknown[]): never {
    const name = typeof query === 'string' && statementNames.get(query);
    const named = name ? {name, text: query} : query;
    // `never` stands for the result of whichever overload was called.
    return Reflect.apply(super.query, this, [named, ...rest]) as never;
  }
}

export function openPool(databaseUrl: string, size: number): Pool {
  return new Pool({
    Client: PreparingClient,
    connectionString: databaseUrl,
    max: size,
    application_name: 'turnout',
    connectionTimeoutMillis: 10_000,
    // A connection's plans and caches make it several times quicker than a new one.
    idleTimeoutMillis: 0,
    // Without probes, a database that vanishes with no goodbye is awaited forever.
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    // Compiling a query takes far longer than running any of ours.
    onConnect: client => client.query('set jit = off'),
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

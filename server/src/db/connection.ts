import {CamelCasePlugin, Kysely, PostgresDialect} from 'kysely';
import {Pool} from 'pg';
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
  })
    .on('error', leaveToQueries)
    .on('connect', client => client.on('error', leaveToQueries));
}

/** Destroying the result ends the pool. */
export function openDb(pool: Pool): Db {
  return new Kysely<Tables>({
    dialect: new PostgresDialect({pool}),
    plugins: [new CamelCasePlugin({maintainNestedObjectKeys: true})],
  });
}

import {config} from 'dotenv';
import {Client, escapeIdentifier} from 'pg';

config({quiet: true});

export const devDatabaseUrl =
  process.env.DATABASE_URL ||
  'postgres://postgres:postgres@localhost:5432/turnout_dev';

/** Another database on the same PostgreSQL server. */
export function siblingUrl(name: string, of = devDatabaseUrl): string {
  const url = new URL(of);
  url.pathname = name;
  return url.href;
}

function nameIn(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

async function administer(
  databaseUrl: string,
  act: (client: Client) => Promise<unknown>,
): Promise<void> {
  const client = new Client({
    connectionString: siblingUrl('postgres', databaseUrl),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect();
  await act(client).finally(() => client.end());
}

export function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = nameIn(databaseUrl);
  return administer(databaseUrl, async client => {
    const {rowCount} = await client.query(
      'select from pg_database where datname = $1',
      [name],
    );
    if (!rowCount) {
      await client.query(
        `create database ${escapeIdentifier(name)} template template0 encoding 'UTF8'`,
      );
    }
  });
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  const name = escapeIdentifier(nameIn(databaseUrl));
  return administer(databaseUrl, client =>
    client.query(`drop database if exists ${name} with (force)`),
  );
}

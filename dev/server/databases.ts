import {Client, escapeIdentifier} from 'pg';
import {devDatabaseUrl} from './environment';

/** Another database on the same PostgreSQL server. */
export function siblingUrl(name: string, of = devDatabaseUrl): string {
  const url = new URL(of);
  url.pathname = name;
  return url.href;
}

function nameIn(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

async function connectToServerOf(databaseUrl: string): Promise<Client> {
  const client = new Client({
    connectionString: siblingUrl('postgres', databaseUrl),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect();
  return client;
}

function sayWhatToSet({message, code}: NodeJS.ErrnoException): never {
  throw new Error(
    `Cannot connect to PostgreSQL: ${message || code}.\n` +
      'Start it, or set DATABASE_URL=postgres://user:password@host:5432/turnout_dev in the environment or in .env.',
  );
}

async function administer(
  databaseUrl: string,
  act: (client: Client) => Promise<unknown>,
): Promise<void> {
  const client = await connectToServerOf(databaseUrl).catch(sayWhatToSet);
  await act(client).finally(() => client.end());
}

export function createDatabaseIfMissing(
  databaseUrl: string,
  copyOfUrl?: string,
): Promise<void> {
  return administer(databaseUrl, async client => {
    const name = nameIn(databaseUrl);
    const template = escapeIdentifier(
      copyOfUrl ? nameIn(copyOfUrl) : 'template0',
    );
    // Commands that start together take turns, until they disconnect.
    await client.query('select pg_advisory_lock(hashtext($1))', [name]);
    const {rowCount} = await client.query(
      'select from pg_database where datname = $1',
      [name],
    );
    if (!rowCount) {
      await client.query(
        `create database ${escapeIdentifier(name)} template ${template} encoding 'UTF8'`,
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

import {setTimeout as pause} from 'node:timers/promises';
import {hashPassword} from '../../server/src/accounts/passwords';
import {openSession} from '../../server/src/accounts/sessions';
import {password, type Backend} from './Backend';
import {startTestServer} from './testServer';

async function untilDrained(pool, queue) {
  const unfinished = `select from pgboss.job where name = $1 and state in ('created', 'active')`;
  while ((await pool.query(unfinished, [queue])).rowCount) {
    await pause(10);
  }
}

/** The part of a backend that needs only its database. */
export async function accessTables(db, clock) {
  const passwordHash = await hashPassword(password);
  const matching = (query, where) => query.where(eb => eb.and(where)).execute();
  const insert = (table, row) =>
    db.insertInto(table).values(row).returningAll().executeTakeFirstOrThrow();

  return {
    async addAccount(user) {
      const {id} = await insert('users', {...user, passwordHash});
      return {id, ...(await openSession({db, now: clock.now()}, id))};
    },
    insert,
    select: (table, where) => matching(db.selectFrom(table).selectAll(), where),
    update: (table, where, changes) =>
      matching(db.updateTable(table).set(changes), where),
    remove: (table, where) => matching(db.deleteFrom(table), where),
  };
}

/** The real server, over HTTP. `server` is what `startTestServer` gave. */
export async function openPostgresBackend(environment = {}, webRoot?) {
  const server = await startTestServer(environment, webRoot);
  const {api, clock, db, inbox, resources} = server;

  const backend: Backend = {
    api,
    clock,
    ...(await accessTables(db, clock)),
    async runDueWork() {
      await server.runDueWork();
      await untilDrained(resources.pool, 'clubNews');
      await untilDrained(resources.pool, 'crowdNews');
    },
    async mailTo(email) {
      await untilDrained(resources.pool, 'mail');
      return inbox.mails.filter(mail => mail.to === email);
    },
    close: server.close,
  };
  return {...backend, server};
}

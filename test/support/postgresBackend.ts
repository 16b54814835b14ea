import {setTimeout as pause} from 'node:timers/promises';
import {hashPassword} from '../../server/src/accounts/passwords';
import {openSession} from '../../server/src/accounts/sessions';
import {openContext} from '../../server/src/context';
import {password, type Backend} from './Backend';
import {startTestServer} from './testServer';

async function untilDrained(pool, queue) {
  const unfinished = `select from pgboss.job where name = $1 and state in ('created', 'active')`;
  while ((await pool.query(unfinished, [queue])).rowCount) {
    await pause(10);
  }
}

/** The real server, over HTTP. `server` is what `startTestServer` gave. */
export async function openPostgresBackend(environment = {}) {
  const server = await startTestServer(environment);
  const {api, clock, db, inbox, resources} = server;
  const passwordHash = await hashPassword(password);
  const matching = (query, where) => query.where(eb => eb.and(where)).execute();

  const backend: Backend = {
    api,
    clock,
    async addAccount(user) {
      const {id} = await backend.insert('users', {...user, passwordHash});
      return {id, ...(await openSession(openContext(resources), id))};
    },
    insert: (table, row) =>
      db.insertInto(table).values(row).returningAll().executeTakeFirstOrThrow(),
    select: (table, where) => matching(db.selectFrom(table).selectAll(), where),
    update: (table, where, changes) =>
      matching(db.updateTable(table).set(changes), where),
    remove: (table, where) => matching(db.deleteFrom(table), where),
    async runDueWork() {
      await server.runDueWork();
      await untilDrained(resources.pool, 'clubNews');
    },
    async mailTo(email) {
      await untilDrained(resources.pool, 'mail');
      return inbox.mails.filter(mail => mail.to === email);
    },
    close: server.close,
  };
  return {...backend, server};
}

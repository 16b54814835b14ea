import {randomUUID} from 'node:crypto';
import {createFakeBackend} from '../../dev/fake/createFakeBackend';
import {MovableClock} from '../../dev/MovableClock';
import {password, type Backend} from './Backend';
import {at} from './chicago';

// As in the table that the migrations load.
const postalCodes = [
  {code: '60622', place: 'Chicago', lat: 41.9019, lng: -87.6779},
  {code: '02134', place: 'Allston', lat: 42.3535, lng: -71.1329},
];

/** The in-memory API. `fake` is what `createFakeBackend` gave. */
export async function openFakeBackend() {
  const clock = new MovableClock();
  clock.set(at('12:00'), true);
  const fake = createFakeBackend({clock, world: {postalCodes}});
  const {db} = fake;

  const backend: Backend = {
    api: fake.api,
    clock,
    async addAccount(user) {
      const {id} = db.users.insert({...user, password});
      const {token} = db.sessions.insert({token: randomUUID(), userId: id});
      return {id, token};
    },
    insert: async (table, row) => ({...db[table].insert(row)}),
    select: async (table, where) => db[table].all(where).map(row => ({...row})),
    update: async (table, where, changes) => db[table].update(where, changes),
    remove: async (table, where) => db[table].remove(where),
    runDueWork: async () => fake.runDueWork(),
    mailTo: async email => fake.mails.filter(mail => mail.to === email),
    close: async () => {},
  };
  return {...backend, fake};
}

import {buildWorld} from '../../dev/demo/buildWorld';
import {startingPosition} from '../../dev/demo/chicago';
import {demoPassword, logins} from '../../dev/demo/logins';
import {seedDatabase} from '../../dev/server/seed/seedDatabase';
import {at, timeZone} from '../support/chicago';
import {openFakeBackend} from '../support/fakeBackend';
import {openPostgresBackend} from '../support/postgresBackend';
import {around} from '../support/scenes';
import {townOn} from '../support/Town';

const real = townOn(openPostgresBackend);
const fake = townOn(openFakeBackend);

beforeAll(async () => {
  const now = new Date(at('12:00'));
  await seedDatabase(real.backend.server.databaseUrl, now);
  await real.moveTo(now);
  fake.backend.fake.load(buildWorld(now));
});

const byId = rows => Object.fromEntries(rows.map(row => [row.id, row]));
const withoutCursor = ({nextCursor, ...answer}) => answer;

/** Reads from both backends as one user, and fails where they differ. */
async function readerOnBoth({email}) {
  const body = {email, password: demoPassword};
  const callers = await Promise.all(
    [real, fake].map(async town =>
      town.caller((await town.caller().call('signIn', {body})).token),
    ),
  );
  return async (name, input = {}, essence = withoutCursor) => {
    const [expected, actual] = await Promise.all(
      callers.map(async caller => essence(await caller.call(name, input))),
    );
    expect({[name]: actual}).toEqual({[name]: expected});
    return expected;
  };
}

test.each(logins)(
  '$role sees the same demo on the fake as on PostgreSQL',
  async login => {
    const read = await readerOnBoth(login);
    const readEach = (name, rows) =>
      Promise.all(rows.map(({id}) => read(name, {params: {id}})));

    for (const name of [
      'getMe',
      'getProgress',
      'listPointEntries',
      'listMyInvitations',
      'listCelebrations',
      'listPastGames',
    ]) {
      await read(name);
    }
    await read('listActiveWeeks', {query: {timeZone}});
    // Each backend gives its own id to the reminders that it sends.
    await read('listNotifications', {}, ({items}) =>
      items.map(({id, ...item}) => item),
    );
    await readEach(
      'getPerson',
      (await read('listTeammates')).items.slice(0, 5),
    );
    await readEach(
      'getClub',
      (await read('listClubs', {query: startingPosition})).items,
    );

    const query = around(startingPosition, 0.01);
    const pins = await read('getMap', {query}, ({venues}) => byId(venues));
    expect(pins).not.toEqual({});
    await readEach('getVenueCalendar', Object.values(pins));

    for (const when of ['upcoming', 'past']) {
      const {items} = await read('listActivities', {query: {when, limit: 100}});
      const events = items.slice(0, 10).map(({event}) => event);
      await readEach('getEvent', events);
      await readEach('listAnswers', events);
    }
  },
);

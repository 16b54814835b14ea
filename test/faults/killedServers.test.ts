import {addHours} from 'date-fns/addHours';
import {at} from '../support/chicago';
import {eventually} from './support/eventually';
import {expectInvariants} from './support/invariants';
import {townOnTwoServers} from './support/twoServers';

const town = townOnTwoServers();

async function count(rows, values?) {
  const text = `select count(*)::int from ${rows}`;
  return (await town.backend.query(text, values))[0].count;
}

/**
 * Back-to-back hours from 13:00. People take turns to host one, with the next
 * two checked in and a third who will not turn up.
 */
async function addGames(games, people) {
  const venue = await town.addVenue();
  await town.backend.query(
    `with game as (
      select gen_random_uuid() id, n, $2::timestamptz + n * interval '1 hour' as start
      from generate_series(0, $3 - 1) n),
    hosted as (
      insert into events
        (id, venue_id, host_user_id, title, category, start, duration_min, registered_count)
      select id, $1, ($4::uuid[])[1 + n % $5], 'Pickup', 'play', start, 60, 3 from game)
    insert into registrations (event_id, user_id, state, check_in_at)
    select id, ($4::uuid[])[1 + (n + seat) % $5], state,
      case when state = 'checked_in' then start end
    from game, (values (1, 'checked_in'), (2, 'checked_in'), (3, 'registered')) seats (seat, state)`,
    [venue.id, at('13:00'), games, people.map(({id}) => id), people.length],
  );
  return venue;
}

function addFollowers(club, followers) {
  return town.backend.query(
    `with fan as (
      insert into users (email, password_hash)
      select 'fan' || n || '@example.org', '' from generate_series(1, $2) n returning id)
    insert into follows (club_id, user_id) select $1, id from fan returning user_id as id`,
    [club.id, followers],
  );
}

/** Holds a fan-out up at this follower, so that kills are sure to land in it. */
async function holdUp(follower) {
  const client = await town.backend.pool.connect();
  await client.query('begin');
  await client.query('select from users where id = $1 for update', [
    follower.id,
  ]);
  return () => client.release(true);
}

/** Spares the test the minute until a dead worker's job is retried. */
function ageJobsStartedBefore(instant) {
  return town.backend.query(
    `update pgboss.job set started_on = started_on - expire_in, start_after = now()
    where started_on < $1 and state in ('active', 'retry')`,
    [instant],
  );
}

test('servers killed ten times while 1,000 events end and a fan-out runs: every point and notice exists once', async () => {
  const {clock, query, onBoth, untilBlocked} = town.backend;
  const people = await town.crowd(50);
  await addGames(1000, people);
  const club = await town.addClub();
  const manager = await town.addManager(club);
  const followers = await addFollowers(club, 2000);
  const finished = () => count(`events where status = 'finished'`);
  const afterLastGame = addHours(at('13:00'), 1000);

  const letGo = await holdUp(followers[1000]);
  try {
    const start = addHours(afterLastGame, 24).toISOString();
    await manager.host(club.ground, {hostClubId: club.id, start});
    await untilBlocked('from follows');
    await onBoth(server => server.kill());

    clock.set(afterLastGame, true);
    // A server sweeps as it starts. Each round lets both get some way in.
    for (let round = 0; round < 5; round += 1) {
      const before = await finished();
      await onBoth(server => server.start());
      await eventually(async () =>
        expect(await finished()).toBeGreaterThan(before + 10),
      );
      await onBoth(server => server.kill());
    }
    expect(await finished()).toBeLessThan(1000);
  } finally {
    letGo();
  }

  const [{now: lastKill}] = await query('select now()');
  await onBoth(server => server.start());
  await eventually(async () => {
    await ageJobsStartedBefore(lastKill);
    expect(await query('select state from pgboss.job')).toEqual([
      {state: 'completed'},
    ]);
  });
  await town.backend.runDueWork();

  expect(await finished()).toBe(1000);
  // Each person hosted 20 hours and played 40: level 5, and two bronzes.
  expect(
    await count(
      `users where (play_points, influence_points, level) = (2400, 1200, 5)`,
    ),
  ).toBe(50);
  expect(await count('point_entries')).toBe(3000);
  expect(
    await query(`select type, count(*)::int as notices, count(distinct user_id)::int as people
      from notifications group by type order by type`),
  ).toEqual([
    {type: 'club_event', notices: 2000, people: 2000},
    {type: 'level_up', notices: 200, people: 50},
    {type: 'trophy', notices: 100, people: 50},
  ]);
  await expectInvariants(town.backend);
});

test('an event whose ending keeps failing holds up no other, and is paid once it can be', async () => {
  const {update, select, logs} = town.backend;
  const people = await town.crowd(8);
  const venue = await addGames(4, people);
  const statuses = async () =>
    (await select('events', {venueId: venue.id}))
      .sort((a, b) => a.start - b.start)
      .map(({status}) => status);
  // One more point overflows the column of the first game's host.
  const firstHost = {id: people[0].id};
  await update('users', firstHost, {influencePoints: 2 ** 31 - 1});

  await town.moveTo(at('17:00'));
  expect(await statuses()).toEqual(['scheduled', ...Array(3).fill('finished')]);
  expect(logs()).toContain('out of range');

  await update('users', firstHost, {influencePoints: 0});
  await town.moveTo(at('17:01'));
  expect(await statuses()).toEqual(Array(4).fill('finished'));
  await expectInvariants(town.backend);
});

test('the reminder sweep runs three times on two servers → one reminder', async () => {
  const host = await town.signUp('Ana');
  await host.host(await town.addVenue());

  for (const time of ['17:45', '17:45', '17:50']) {
    await town.moveTo(at(time));
  }

  expect(await host.notifications('reminder')).toHaveLength(1);
});

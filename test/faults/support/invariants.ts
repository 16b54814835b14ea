// Each query finds the rows that break a rule. The rules are spelled out again
// here, with their own figures, so that they share no fault with the server.

const seated = `('registered', 'checked_in', 'completed')`;
const total = 'play_points + influence_points + support_points';

const entered = kind => `(select coalesce(sum(amount), 0) from point_entries
  where user_id = users.id and kind = '${kind}')`;

const differences = (a, b) =>
  `((${a}) except all (${b})) union all ((${b}) except all (${a}))`;

const levelsDue = 'select id, generate_series(2, level)::text from users';
const trophiesDue = `select id, kind || ':' || tier from users,
  lateral (values ('player', play_points), ('influencer', influence_points),
    ('supporter', support_points)) kinds (kind, points),
  (values ('bronze', 1000), ('silver', 5000), ('gold', 20000)) tiers (tier, needed)
  where points >= needed`;
const told = type =>
  `select user_id, target_id from notifications where type = '${type}'`;

const invariants = {
  'the counter equals the seats held, within the capacity': `
    select id from events, lateral (select count(*) held from registrations
      where event_id = events.id and state in ${seated}) seats
    where held <> registered_count or held > capacity`,

  'no seat is free while someone waits before the start': `
    select events.id from clock, events join registrations on event_id = events.id
    where state = 'waiting' and status = 'scheduled' and start > clock.now
      and (capacity is null or registered_count < capacity)`,

  'events at a venue do not overlap': `
    select a.id from events a join events b on a.venue_id = b.venue_id and a.id < b.id
    where 'cancelled' not in (a.status, b.status)
      and a.start < b.ends_at and b.start < a.ends_at`,

  'an event that is over leaves nobody unsettled': `
    select events.id from events join registrations on event_id = events.id
    where (status = 'finished' and state in ('registered', 'checked_in', 'waiting'))
      or (status = 'cancelled' and state in ('checked_in', 'completed'))`,

  'no minute is paid twice': `
    with stays as (
      select user_id, event_id, greatest(check_in_at, start) since, check_out_at
      from registrations join events on events.id = event_id where minutes > 0)
    select a.user_id from stays a join stays b using (user_id)
    where a.event_id < b.event_id and a.since < b.check_out_at and b.since < a.check_out_at`,

  'each stay is paid its minutes once, in its kind': differences(
    `select event_id, user_id, minutes,
      case when category in ('play', 'training') then 'play' else 'support' end
    from registrations join events on events.id = event_id where minutes > 0`,
    `select event_id, user_id, amount, kind from point_entries where kind <> 'influence'`,
  ),

  'Influence goes to the host alone, once two others have completed': `
    select events.id from events
    left join point_entries paid on event_id = events.id and kind = 'influence'
    where (paid.user_id, amount) is distinct from (host_user_id, duration_min)
      and (amount is not null or 2 <= (select count(*) from registrations
        where event_id = events.id and state = 'completed' and user_id <> host_user_id))`,

  'totals equal entries': `
    select id from users where (play_points, influence_points, support_points)
      <> (${entered('play')}, ${entered('influence')}, ${entered('support')})`,

  'the level fits the total': `
    select id from users where ${total} not between
      125 * level * (level - 1) and 125 * level * (level + 1) - 1`,

  'each level has one reward': differences(
    levelsDue,
    'select user_id, level::text from earned_rewards',
  ),
  'each level has one notice': differences(levelsDue, told('level_up')),
  'trophies fit the totals': differences(
    trophiesDue,
    `select user_id, kind || ':' || tier from trophies`,
  ),
  'each trophy has one notice': differences(trophiesDue, told('trophy')),
};

// One statement sees one moment, so it may run while the servers work.
const findBreaches = `with clock as (select $1::timestamptz as now) ${Object.entries(
  invariants,
)
  .map(
    ([rule, breaches]) =>
      `(select '${rule}' as rule, breach::text from (${breaches}) breach limit 3)`,
  )
  .join(' union all ')}`;

export async function expectInvariants({query, clock}) {
  const prepared = {name: 'invariants', text: findBreaches};
  expect(await query(prepared, [clock.now()])).toEqual([]);
}

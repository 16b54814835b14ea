import {io} from 'socket.io-client';
import {createSocketPush} from '../../src/device/socketPush';
import {password} from '../support/Backend';
import {Person} from '../support/Person';
import {eventually} from './support/eventually';
import {townOnTwoServers} from './support/twoServers';

const town = townOnTwoServers({throughLine: true});
const stops = [];
afterEach(() => stops.splice(0).forEach(stop => stop()));

/** A socket on the first server. `opening` is `connected`, or the refusal. */
function listen(token) {
  const socket = io(town.backend.servers[0].url, {
    auth: {token},
    transports: ['websocket'],
    forceNew: true,
    reconnectionDelay: 50,
  });
  stops.push(() => socket.disconnect());
  const heard = [];
  socket.on('notification', notification => heard.push(notification));
  const opening = new Promise(resolve => {
    socket.on('connect', () => resolve('connected'));
    socket.on('connect_error', error => resolve(error.message));
  });
  return {socket, heard, opening};
}

/** A follower, and a `publish` by a manager who is on the second server. */
async function followedClub() {
  const club = await town.addClub();
  const {api} = town.backend.servers[1];
  const manager = new Person(api, await town.addManager(club));
  const follower = await town.signUp('Fran');
  await follower.on(club, 'followClub');
  const publish = async () =>
    manager.host(await town.addVenue({clubId: club.id}), {
      hostClubId: club.id,
      category: 'home_game',
    });
  return {follower, publish};
}

const targets = notifications => notifications.map(({targetId}) => targetId);

/** Waits until each server listens on one connection that is not among `old`. */
function listeners(old = []) {
  return eventually(async () => {
    const rows = await town.backend.query(
      `select pid from pg_stat_activity where datname = current_database()
        and query like 'LISTEN%' and state = 'idle' and pid <> all($1)`,
      [old],
    );
    expect(rows).toHaveLength(2);
    return rows.map(({pid}) => pid);
  });
}

beforeEach(() => listeners());

test('a follower on one server hears of an event published on the other', async () => {
  const {follower, publish} = await followedClub();
  const own = listen(follower.token);
  const strangers = listen((await town.signUp('Sam')).token);
  await Promise.all([own.opening, strangers.opening]);

  const event = await publish();

  await eventually(() => expect(targets(own.heard)).toEqual([event.id]));
  expect(own.heard).toEqual(await follower.notifications('club_event'));
  expect(strangers.heard).toEqual([]);
});

test.each([
  [undefined],
  [''],
  ['not-a-token'],
  ['\0'],
  [42],
  [['a', 'list']],
  [{toString: 'not a function'}],
])('a socket whose token is %j is refused', async token => {
  expect(await listen(token).opening).toBe('signed_out');
});

test('a socket whose session has signed out hears nothing', async () => {
  const {follower, publish} = await followedClub();
  const body = {email: follower.email, password};
  const {token} = await town.caller().call('signIn', {body});
  const [leaving, staying] = [listen(follower.token), listen(token)];
  expect(await leaving.opening).toBe('connected');
  expect(await staying.opening).toBe('connected');

  await follower.call('signOut');
  // The second push leaves only after the first has been to every socket.
  for (const count of [1, 2]) {
    await publish();
    await eventually(() => expect(staying.heard).toHaveLength(count));
  }

  expect(leaving.heard).toEqual([]);
  expect(await listen(follower.token).opening).toBe('signed_out');
});

test('the app catches up on a push that its server missed while cut off', async () => {
  const {follower} = await followedClub();
  const heard = [];
  let listings = 0;
  const push = createSocketPush({
    serverUrl: town.backend.servers[0].url,
    watchSession: listener => (listener(follower.token), () => {}),
    listNotifications: () => follower.notifications().finally(() => listings++),
  });
  stops.push(push.onReceive(notification => heard.push(notification)));
  // It lists once at the start, and once more when its socket has connected.
  await eventually(() => expect(listings).toBe(2));

  town.backend.line.cut();
  const missed = await town.backend.insert('notifications', {
    userId: follower.id,
    batchId: follower.id,
    targetId: '2',
    notice: {type: 'level_up', level: 2},
    createdAt: town.backend.clock.now(),
  });
  town.backend.line.mend();

  await eventually(() => expect(heard).toMatchObject([{id: missed.id}]));
});

test('after four cuts, pushes flow by themselves and the servers still stop gracefully', async () => {
  const {follower, publish} = await followedClub();
  for (let cut = 0; cut < 4; cut += 1) {
    const old = await listeners();
    await town.backend.terminateConnections();
    await listeners(old);
  }
  // Sign-ins, jobs and pushes share a pool that four dead clients would fill.
  const body = {email: follower.email, password};
  await town.backend.onBoth(({api}) => api.call('signIn', {body}));
  const {heard, opening} = listen(follower.token);
  await opening;

  const event = await publish();

  await eventually(() => expect(targets(heard)).toEqual([event.id]));
  expect(await town.backend.onBoth(server => server.stop())).toEqual([0, 0]);
});

import {once} from 'node:events';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import {waitFor} from '@testing-library/react-native';
import type {Notification} from '@turnout/contract';
import {Server} from 'socket.io';
import {createSocketPush} from '../../src/device/socketPush';
import {createChannel} from '../../src/device/subscription';

const eventually = (check: () => void) =>
  waitFor(check, {timeout: 10_000, interval: 10});

const notification = (id: string, read = false): Notification => ({
  id,
  read,
  type: 'level_up',
  level: 2,
  targetId: '2',
  actor: null,
  createdAt: '2027-03-09T18:00:00.000Z',
});

let stopAll: () => Promise<void>;

async function start() {
  const http = createServer().listen(0, '127.0.0.1');
  await once(http, 'listening');
  const admit = jest.fn((_socket, next) => next());
  const server = new Server(http, {
    transports: ['websocket'],
    serveClient: false,
  }).use(admit);

  const session = createChannel<string | null>();
  const backend = {
    serverUrl: `http://127.0.0.1:${(http.address() as AddressInfo).port}`,
    watchSession: session.subscribe,
    saveDeviceToken: jest.fn(),
    listNotifications: jest.fn().mockResolvedValue([notification('old')]),
  };
  const push = createSocketPush(backend, jest.fn());
  const heard: string[] = [];
  const stop = push.onReceive(({id}) => heard.push(id));
  stopAll = () => {
    stop();
    return server.close();
  };

  const sockets = () => [...server.sockets.sockets.values()];
  const connected = (...tokens: string[]) =>
    eventually(() =>
      expect(sockets().map(({handshake}) => handshake.auth.token)).toEqual(
        tokens,
      ),
    );
  return {
    admit,
    backend,
    push,
    sockets,
    stop,
    connected,
    signIn(token: string) {
      session.emit(token);
      return connected(token);
    },
    signOut: () => session.emit(null),
    send: (id: string) => server.emit('notification', notification(id)),
    hears: (...ids: string[]) => eventually(() => expect(heard).toEqual(ids)),
  };
}

afterEach(() => stopAll());

test('stores the device token', async () => {
  const {push, backend} = await start();
  await push.register('device-1');
  expect(backend.saveDeviceToken).toHaveBeenCalledWith('device-1');
});

test('hears each new notification once, and none from before', async () => {
  const {signIn, send, hears} = await start();
  await signIn('ana');
  ['a', 'a', 'b'].forEach(send);
  await hears('a', 'b');
});

test('is connected only while signed in, as whoever that is', async () => {
  const {signIn, signOut, connected, admit} = await start();
  signOut();
  await signIn('ana');
  await signIn('ana');
  await signIn('ben');
  signOut();
  await connected();
  expect(admit).toHaveBeenCalledTimes(2);
});

test('listeners share one socket, which closes with the last', async () => {
  const {push, signIn, stop, send, connected} = await start();
  const second = jest.fn();
  const stopSecond = push.onReceive(second);
  await signIn('ana');
  stop();
  send('a');
  await eventually(() => expect(second).toHaveBeenCalledTimes(1));
  stopSecond();
  await connected();
});

test.each([
  ['is lost', socket => socket.conn.close()],
  ['is ended by the server', socket => socket.disconnect()],
])('catches up in order after the connection %s', async (_, drop) => {
  const {backend, signIn, send, sockets, hears} = await start();
  await signIn('ana');
  send('a');
  await hears('a');

  sockets().forEach(drop);
  backend.listNotifications.mockResolvedValue([
    notification('read elsewhere', true),
    ...['c', 'b', 'a', 'old'].map(id => notification(id)),
  ]);
  await hears('a', 'b', 'c');
});

test('tries again after a refusal, and needs no list to deliver', async () => {
  const {admit, backend, signIn, send, hears} = await start();
  admit.mockImplementationOnce((_, next) => next(new Error('unavailable')));
  backend.listNotifications.mockRejectedValue(new Error('unavailable'));
  await signIn('ana');
  send('a');
  await hears('a');
});

test('a list that arrives after sign-out never reaches the next user', async () => {
  const {backend, signIn, send, hears} = await start();
  let answer = (items: Notification[]) => void items;
  backend.listNotifications
    .mockResolvedValueOnce([])
    .mockReturnValueOnce(new Promise(resolve => (answer = resolve)));
  await signIn('ana');
  await eventually(() =>
    expect(backend.listNotifications).toHaveBeenCalledTimes(2),
  );

  await signIn('ben');
  answer([notification('for ana')]);
  send('for ben');
  await hears('for ben');
});

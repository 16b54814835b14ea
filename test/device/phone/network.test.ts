import {DeviceEventEmitter} from 'react-native';
import {createPhoneNetwork} from '../../../src/device/phone/phoneNetwork';

const health = jest.spyOn(globalThis, 'fetch');
const heard = jest.fn();
let stop: () => void;

async function listen() {
  stop = createPhoneNetwork('https://turnout.test').subscribe(heard);
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  jest.useFakeTimers();
  health.mockResolvedValue(new Response('{}'));
});
afterEach(() => stop());

test('probes our own server and nothing else', async () => {
  await listen();
  expect(new Set(health.mock.calls.map(([url]) => url))).toEqual(
    new Set(['https://turnout.test/health']),
  );
  expect(heard).toHaveBeenLastCalledWith(true);
});

test('is not offline while the first probe is under way', async () => {
  health.mockReturnValue(new Promise(() => {}));
  await listen();
  expect(heard).toHaveBeenCalledWith(true);
  expect(heard).not.toHaveBeenCalledWith(false);
});

test('is offline in airplane mode', async () => {
  await listen();
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', {
    type: 'none',
    isConnected: false,
  });
  expect(heard).toHaveBeenLastCalledWith(false);
});

test('is offline while the server fails, and recovers by itself', async () => {
  health.mockResolvedValue(new Response('{}', {status: 503}));
  await listen();
  expect(heard).toHaveBeenLastCalledWith(false);

  health.mockResolvedValue(new Response('{}'));
  await jest.advanceTimersByTimeAsync(5_000);
  expect(heard).toHaveBeenLastCalledWith(true);
});

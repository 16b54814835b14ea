import type {PushService} from '../../src/device/push';
import type {PushBackend} from '../../src/device/socketPush';
import type {Unsubscribe} from '../../src/device/subscription';
import type {FakeBackend} from './createFakeBackend';

/** Push fired by the fake API, and shown by the device's own `showLocal`. */
export function createLocalPush(
  fake: Pick<FakeBackend, 'watch'>,
  app: Pick<PushBackend, 'watchSession' | 'saveDeviceToken'>,
  showLocal: PushService['showLocal'],
): PushService {
  return {
    showLocal,
    register: async token => void (await app.saveDeviceToken(token)),
    onReceive(handler) {
      let stopHearing: Unsubscribe | undefined;
      const stopWatching = app.watchSession(token => {
        stopHearing?.();
        stopHearing = token ? fake.watch(token, handler) : undefined;
      });
      return () => {
        stopWatching();
        stopHearing?.();
      };
    },
  };
}

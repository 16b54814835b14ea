import {timeoutManager} from '@tanstack/react-query';
import {act, render} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {App} from '../../../App';
import {createLocalPush} from '../../../dev/fake/localPush';
import {connectToServer} from '../../../src/connectToServer';
import {createPhoneDevice} from '../../../src/device/phone/createPhoneDevice';
// Loaded here, so that no test's time goes on compiling it.
import '../../../src/navigation/MemberApp';
import {setPendingLink} from '../../../src/store/pendingLink';
import {queryClient} from '../../../src/store/queryCache';
import {setSessionToken} from '../../../src/store/session';

const settings = {apiUrl: 'https://turnout.test', hasMap: true};

// The cache's clean-up timers would keep Jest from exiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout: timer => clearTimeout(timer),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearInterval: timer => clearInterval(timer),
});

function phoneOn({fake}) {
  const pushBackend = {
    ...connectToServer(settings.apiUrl).pushBackend,
    saveDeviceToken: jest.fn(),
  };
  const phone = createPhoneDevice({settings, pushBackend});
  return {
    ...phone,
    push: createLocalPush(fake, pushBackend, phone.push.showLocal),
    network: {
      subscribe(listener) {
        listener(true);
        return () => {};
      },
    },
  };
}

/**
 * Starts the whole app on the phone's own services and the in-memory API,
 * signed in `as` a person and opened by a `link`, if they are given.
 */
export async function launchApp(
  backend,
  {as = null, link = null, device = {}} = {},
) {
  setSessionToken(as?.token ?? null);
  queryClient.clear();
  setPendingLink(null);
  jest.mocked(Linking.getInitialURL).mockResolvedValue(link);

  const {api, clock} = backend;
  render(
    <App services={{api, clock, device: {...phoneOn(backend), ...device}}} />,
  );
  await act(async () => {});
}

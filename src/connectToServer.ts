import type {PushBackend} from './device/socketPush';
import {callAsUser} from './hooks/api/callAsUser';
import type {Api} from './services/Api';
import {createServerClock, type Clock} from './services/Clock';
import {createHttpApi} from './services/httpApi';
import {useClockOffset} from './store/clockOffset';
import {useSession} from './store/session';

interface ServerConnection {
  api: Api;
  clock: Clock;
  pushBackend: PushBackend;
}

export function createPushBackend(api: Api, serverUrl: string): PushBackend {
  return {
    serverUrl,
    watchSession(listener) {
      listener(useSession.getState().token);
      return useSession.subscribe(({token}) => listener(token));
    },
    saveDeviceToken: pushToken =>
      callAsUser(api, 'updateMe', {body: {pushToken}}),
    listNotifications: async () =>
      (await callAsUser(api, 'listNotifications', {query: {}})).items,
  };
}

/** The services that come from our server, for an entry point to hand in. */
export function connectToServer(serverUrl: string): ServerConnection {
  const clock = createServerClock(useClockOffset);
  const api = createHttpApi({
    serverUrl,
    onResponse: ({headers}) => clock.setBy(String(headers.date)),
  });
  return {api, clock, pushBackend: createPushBackend(api, serverUrl)};
}

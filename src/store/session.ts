import {useAlertSetup} from './alertSetup';
import {createStoredStore} from './deviceStorage';
import {queryClient} from './queryCache';

export const useSession = createStoredStore<{token: string | null}>('session', {
  token: null,
});

/** Hears of every change of session, whether made here or in another tab. */
export function onSessionChange(listener: () => void): void {
  useSession.subscribe(
    ({token}, before) => token !== before.token && listener(),
  );
}

onSessionChange(() => queryClient.clear());

/** Starts a session or, with null, ends one. Nothing cached carries over. */
export function setSessionToken(token: string | null): void {
  useSession.setState({token});
  useAlertSetup.setState({deviceToken: null});
}

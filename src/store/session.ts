import {createStoredStore} from './deviceStorage';
import {clearCache} from './queryCache';

export const useSession = createStoredStore<{token: string | null}>('session', {
  token: null,
});

/** Starts a session or, with null, ends one. Nothing cached carries over. */
export function setSessionToken(token: string | null): void {
  clearCache();
  useSession.setState({token});
}

import {focusManager, onlineManager} from '@tanstack/react-query';
import {useEffect} from 'react';
import {AppState} from 'react-native';
import {useConnection, useIsOffline} from '../store/connection';
import {useSession} from '../store/session';
import {callAsUser} from './api/callAsUser';
import {useServices} from './useServices';

const PROBE_EVERY_MS = 3000;

/** Keeps the offline state true, and has reads recover by themselves. */
export function useConnectionWatch(): void {
  const {api, device} = useServices();
  const isOffline = useIsOffline();
  const isServerLost = useConnection(
    state => state.hasNetwork && !state.serverAnswers,
  );

  useEffect(
    // A network that comes back gives the server a fresh chance too.
    () =>
      device.network.subscribe(hasNetwork =>
        useConnection.setState({hasNetwork, serverAnswers: true}),
      ),
    [device],
  );

  useEffect(() => {
    if (!isServerLost) {
      return;
    }
    // The profile needs the database, so it tells more than the settings do.
    const name = useSession.getState().token ? 'getMe' : 'getConfig';
    const probe = (): Promise<unknown> =>
      callAsUser(api, name, {}).catch(() => null);
    const timer = setInterval(probe, PROBE_EVERY_MS);
    return () => clearInterval(timer);
  }, [api, isServerLost]);

  useEffect(() => onlineManager.setOnline(!isOffline), [isOffline]);

  useEffect(() => {
    const watch = AppState.addEventListener('change', state =>
      focusManager.setFocused(state === 'active'),
    );
    return () => watch.remove();
  }, []);
}

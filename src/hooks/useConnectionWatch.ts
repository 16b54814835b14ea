import {focusManager, onlineManager} from '@tanstack/react-query';
import {useEffect} from 'react';
import {AppState} from 'react-native';
import {useThrottledCallback} from 'use-debounce';
import type {Api} from '../services/Api';
import {useConnection, useIsOffline} from '../store/connection';
import {useSession} from '../store/session';
import {callAsUser} from './api/callAsUser';
import {useServices} from './useServices';

const PROBE_EVERY_MS = 3000;

function probe(api: Api): void {
  // The profile needs the database, so it tells more than the settings do.
  const name = useSession.getState().token ? 'getMe' : 'getConfig';
  callAsUser(api, name, {}).catch(() => null);
}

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
    const timer = setInterval(() => probe(api), PROBE_EVERY_MS);
    return () => clearInterval(timer);
  }, [api, isServerLost]);

  // Coming back refetches every read. Unthrottled, a server that fails just one
  // of them would be lost and found as fast as it can answer.
  const recover = useThrottledCallback(
    () => onlineManager.setOnline(!isOffline),
    PROBE_EVERY_MS,
  );
  useEffect(() => {
    if (isOffline) {
      onlineManager.setOnline(false);
    } else if (!onlineManager.isOnline()) {
      recover();
    }
  }, [isOffline, recover]);

  useEffect(() => {
    const watch = AppState.addEventListener('change', state =>
      focusManager.setFocused(state === 'active'),
    );
    return () => watch.remove();
  }, []);
}

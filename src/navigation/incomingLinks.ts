import {
  getActionFromState,
  getStateFromPath,
  type NavigationAction,
} from '@react-navigation/native';
import {useEffect} from 'react';
import {Linking} from 'react-native';
import {useServices} from '../hooks/useServices';
import {setPendingLink, usePendingLink} from '../store/pendingLink';
import {memberLinks} from './links';

function actionFor(path: string): NavigationAction | undefined {
  const state = getStateFromPath(path, memberLinks.config);
  return state && getActionFromState(state, memberLinks.config);
}

function keep(link: string | null): void {
  const path = link?.replace(/^(turnout:\/|https?:\/\/[^/]+)/, '');
  if (path && path !== '/' && actionFor(path)) {
    setPendingLink(path);
  }
}

/** Keeps the link or tapped notification that opened or woke the app. */
export function useKeepIncomingLinks(): void {
  const {alerts} = useServices().device;
  useEffect(() => alerts.onOpen(keep), [alerts]);
  useEffect(() => {
    void Linking.getInitialURL().then(keep);
    const watch = Linking.addEventListener('url', ({url}) => keep(url));
    return () => watch.remove();
  }, []);
}

/** Opens the kept link as soon as there is a navigator to open it in. */
export function useOpenPendingLink(
  dispatch: ((action: NavigationAction) => void) | null,
): void {
  const path = usePendingLink(link => link.path);
  useEffect(() => {
    const action = path && actionFor(path);
    if (dispatch && action) {
      setPendingLink(null);
      dispatch(action);
    }
  }, [dispatch, path]);
}

import {
  findFocusedRoute,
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

function inviteCodeIn(path: string): string | null {
  const state = getStateFromPath(path, memberLinks.config);
  const {name, params = {}} = (state && findFocusedRoute(state)) ?? {};
  return name === 'InviteLink' && 'code' in params ? String(params.code) : null;
}

function keep(link: string | null): void {
  const path = link?.replace(/^(turnout:\/|https?:\/\/[^/]+)/, '');
  if (path && path !== '/' && actionFor(path)) {
    setPendingLink(path, inviteCodeIn(path));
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
  const link = usePendingLink();
  useEffect(() => {
    const action = link.path && actionFor(link.path);
    if (dispatch && action) {
      // An invite link's own screen lets go of it.
      if (link.inviteCode === null) {
        setPendingLink(null);
      }
      dispatch(action);
    }
  }, [dispatch, link]);
}

import {useEffect} from 'react';
import {setSessionToken, useSession} from '../../store/session';
import {useWrite, type BodyWrite} from '../api/useWrite';
import {useServices} from '../useServices';

/** The device forgets the session at once, so this works offline too. */
export function useSignOut(): () => void {
  const {api} = useServices();
  return () => {
    const {token} = useSession.getState();
    setSessionToken(null);
    api.call('signOut', {}, {token}).catch(() => null);
  };
}

export function useDeleteAccount(onDeleted: () => void): BodyWrite<'deleteMe'> {
  return useWrite('deleteMe', body => ({body}), {
    refreshes: [],
    onSuccess() {
      setSessionToken(null);
      onDeleted();
    },
  });
}

/** However a session ended, its reminders and alerts go with it. */
export function useClearAlertsWhenSignedOut(): void {
  const {alerts} = useServices().device;
  const isSignedOut = useSession(({token}) => token === null);
  useEffect(() => {
    if (isSignedOut) {
      void alerts.clear();
    }
  }, [alerts, isSignedOut]);
}

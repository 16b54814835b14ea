import {useMutation} from '@tanstack/react-query';
import {useEffect} from 'react';
import {v4 as uuid} from 'uuid';
import {useAlertSetup} from '../../store/alertSetup';
import {useIsOffline} from '../../store/connection';
import {useServices} from '../useServices';

/** With no push vendor to issue one, the token is a random id. */
async function deviceToken(): Promise<string> {
  await useAlertSetup.restored;
  const token = useAlertSetup.getState().deviceToken ?? uuid();
  useAlertSetup.setState({deviceToken: token});
  return token;
}

/** Tells the server of this device, as soon as it can be reached. */
export function useDeviceToken(): void {
  const {push} = useServices().device;
  const isOffline = useIsOffline();
  const {mutate: register, isSuccess} = useMutation({
    mutationFn: async () => push.register(await deviceToken()),
  });

  useEffect(() => {
    if (!isOffline && !isSuccess) {
      register();
    }
  }, [isOffline, isSuccess, register]);
}

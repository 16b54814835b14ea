import {createStoredStore} from './deviceStorage';

interface AlertSetup {
  /** Ends with the session, so that no two people ever share one. */
  deviceToken: string | null;
  hasAskedForPermission: boolean;
}

export const useAlertSetup = createStoredStore<AlertSetup>('alerts', {
  deviceToken: null,
  hasAskedForPermission: false,
});

import type {Fix} from '@turnout/contract';
import {Linking, Platform} from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import {
  checkMultiple,
  type Permission,
  PERMISSIONS,
  type PermissionStatus,
  requestMultiple,
  RESULTS,
} from 'react-native-permissions';
import {LocationError, type LocationService} from '../location';
import {readFix} from '../position';

// Android wants both asked together, and lets the user grant only the coarse
// one. That is enough for the map; check-in then says that it is too vague.
const LOCATION: Permission[] =
  Platform.OS === 'ios'
    ? [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]
    : [
        PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
        PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
      ];

function isGranted(answers: Record<string, PermissionStatus>): boolean {
  return Object.values(answers).includes(RESULTS.GRANTED);
}

/** The dialog is Android's offer to switch location on. */
function readPhoneFix(dialog: {showLocationDialog: boolean}): Promise<Fix> {
  return readFix((onPosition, onError, options) =>
    Geolocation.getCurrentPosition(onPosition, onError, {
      ...options,
      ...dialog,
      // Goes on with GPS alone if the user declines Google's location help.
      forceRequestLocation: true,
    }),
  );
}

export const phoneLocation: LocationService = {
  async getFix() {
    if (!isGranted(await requestMultiple(LOCATION))) {
      throw new LocationError('denied');
    }
    return readPhoneFix({showLocationDialog: true});
  },

  async getFixQuietly() {
    return isGranted(await checkMultiple(LOCATION))
      ? readPhoneFix({showLocationDialog: false})
      : null;
  },
  openSettings: () => Linking.openSettings(),
};

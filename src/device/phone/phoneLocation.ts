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
import {
  LocationError,
  type LocationPermission,
  type LocationService,
} from '../location';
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

function summarise(
  answers: Record<string, PermissionStatus>,
): LocationPermission {
  const statuses = Object.values(answers);
  if (statuses.includes(RESULTS.GRANTED)) {
    return 'granted';
  }
  // The library's DENIED means that the user can still be asked.
  return statuses.includes(RESULTS.DENIED) ? 'undecided' : 'denied';
}

export const phoneLocation: LocationService = {
  async getFix() {
    if (summarise(await requestMultiple(LOCATION)) !== 'granted') {
      throw new LocationError('denied');
    }
    return readFix((onPosition, onError, options) =>
      Geolocation.getCurrentPosition(onPosition, onError, {
        ...options,
        // Goes on with GPS alone if the user declines Google's location help.
        forceRequestLocation: true,
      }),
    );
  },
  getPermission: async () => summarise(await checkMultiple(LOCATION)),
  openSettings: () => Linking.openSettings(),
};

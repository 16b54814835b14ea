import NetInfo from '@react-native-community/netinfo';
import type {NetworkService} from '../network';

export function createPhoneNetwork(serverUrl: string): NetworkService {
  // What counts is whether our server answers, not the library's default host.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async response => response.ok,
    useNativeReachability: false,
  });

  return {
    subscribe: listener =>
      // Both are null until they are known, which is no reason for a banner.
      NetInfo.addEventListener(({isConnected, isInternetReachable}) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}

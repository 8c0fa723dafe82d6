import NetInfo from '@react-native-community/netinfo';
import { baseUrl } from '@/lib/api';
import { SERVER_TIME_HEADER } from '@/lib/api/client';
import { addresses } from '@/shared/contract/addresses';

// Left alone, NetInfo asks a Google host on iOS, and calls a private network unreachable on Android.
NetInfo.configure({
  reachabilityUrl: baseUrl + addresses.getHealth.path,
  reachabilityMethod: 'GET',
  reachabilityTest: (response) => Promise.resolve(response.headers.has(SERVER_TIME_HEADER)),
  useNativeReachability: false,
  shouldFetchWiFiSSID: false,
});

/** Tells whether the server seems reachable, each time the device's view of that changes. */
export function watchNetwork(listener: (seemsReachable: boolean) => void): () => void {
  return NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    listener(isConnected !== false && isInternetReachable !== false),
  );
}

import { addEventListener, configure } from '@react-native-community/netinfo';
import type { Connectivity } from '../Device';

export function createNativeConnectivity(apiUrl: string): Connectivity {
  // `configure` drops listeners, so it precedes every subscription. The default URL is a third party's.
  configure({ reachabilityUrl: `${apiUrl}/reachability`, useNativeReachability: false });
  return {
    // Null means unknown, which counts as online.
    subscribe: (listener) =>
      addEventListener((state) =>
        listener(state.isConnected !== false && state.isInternetReachable !== false),
      ),
  };
}

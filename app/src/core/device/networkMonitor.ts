import NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor } from '../services';

export function createNetworkMonitor(serverUrl: string): NetworkMonitor {
  // On iOS the library polls a Google address unless it is given ours.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health`,
    // Any response means online. A 5xx is then reported as a server problem.
    reachabilityTest: async () => true,
  });
  return {
    // Both fields are null until they are known.
    subscribe: (listener) =>
      NetInfo.addEventListener((state) =>
        listener(state.isConnected !== false && state.isInternetReachable !== false),
      ),
  };
}

import { createStore } from 'zustand/vanilla';
import type { NetworkMonitor, Unsubscribe } from '../core/services';

/**
 * `isOnline` follows the latest evidence, whether from the device or from a request: a phone can
 * have a signal and still not reach the server.
 */
export function createConnectivityStore() {
  return createStore(() => ({ isOnline: true }));
}

export type ConnectivityStore = ReturnType<typeof createConnectivityStore>;

export function trackNetwork(
  store: ConnectivityStore,
  monitor: NetworkMonitor,
  onReconnect: () => void,
): Unsubscribe {
  return monitor.subscribe((isOnline) => {
    const wasOnline = store.getState().isOnline;
    store.setState({ isOnline });
    if (isOnline && !wasOnline) onReconnect();
  });
}

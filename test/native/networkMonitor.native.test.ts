import { createNetworkMonitor } from '@carryfolio/app/src/core/device/networkMonitor';
import NetInfo from '@react-native-community/netinfo';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test('reachability is checked against our server', () => {
  createNetworkMonitor('https://books.example');
  expect(NetInfo.configure.mock.calls[0][0].reachabilityUrl).toBe('https://books.example/health');
});

test.each([
  [null, null, true],
  [true, false, false],
  [false, null, false],
])(
  'isConnected=%s and isInternetReachable=%s give isOnline=%s',
  (isConnected, isInternetReachable, isOnline) => {
    const listener = jest.fn();
    createNetworkMonitor('https://books.example').subscribe(listener);
    NetInfo.addEventListener.mock.calls[0][0]({ isConnected, isInternetReachable });
    expect(listener).toHaveBeenCalledWith(isOnline);
  },
);

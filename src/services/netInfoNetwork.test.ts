import NetInfo from '@react-native-community/netinfo';

import { createNetInfoNetwork } from './netInfoNetwork';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

test.each([
  [{ isConnected: true, isInternetReachable: false }, true],
  [{ isConnected: null, isInternetReachable: null }, true],
  [{ isConnected: false, isInternetReachable: false }, false],
])('the state %j reports isOnline %s', (state, expected) => {
  const listener = jest.fn();
  createNetInfoNetwork().subscribeToStatus(listener);
  NetInfo.addEventListener.mock.lastCall[0](state);
  expect(listener).toHaveBeenLastCalledWith(expected);
});

test('unsubscribing removes the native listener', () => {
  const removeListener = jest.fn();
  NetInfo.addEventListener.mockReturnValueOnce(removeListener);
  createNetInfoNetwork().subscribeToStatus(jest.fn())();
  expect(removeListener).toHaveBeenCalledTimes(1);
});

test('the reachability probe of a third-party host is disabled', () => {
  createNetInfoNetwork();
  const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;
  expect(reachabilityShouldRun()).toBe(false);
});

import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { subscribeToConnection } from '@/shared/platform/native/native-connection';

jest.mock('@react-native-community/netinfo', () => ({ addEventListener: jest.fn(), refresh: jest.fn() }));

beforeEach(() => jest.mocked(NetInfo.refresh).mockClear());

test.each([
  [true, true],
  [null, true],
  [false, false],
])('reports isConnected %s as online %s', (isConnected, isOnline) => {
  const listener = jest.fn();
  subscribeToConnection(listener);

  (NetInfo.addEventListener as jest.Mock).mock.lastCall[0]({ isConnected });

  expect(listener).toHaveBeenCalledWith(isOnline);
});

test.each([
  ['active', 1],
  ['background', 0],
])('when the app becomes %s, reads the connection %i times', (appState, expectedCount) => {
  subscribeToConnection(jest.fn());

  (AppState.addEventListener as jest.Mock).mock.lastCall[1](appState);

  expect(NetInfo.refresh).toHaveBeenCalledTimes(expectedCount);
});

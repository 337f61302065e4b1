import NetInfo from '@react-native-community/netinfo';

import {createNetworkService} from './network';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

test('turns off the reachability requests to a third party', () => {
  createNetworkService();

  const [{reachabilityShouldRun}] = NetInfo.configure.mock.lastCall;
  expect(reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %s as %s', (isConnected, expected) => {
  const listener = jest.fn();
  createNetworkService().watchConnection(listener);

  NetInfo.addEventListener.mock.lastCall[0]({isConnected});

  expect(listener).toHaveBeenCalledWith(expected);
});

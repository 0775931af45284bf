import NetInfo from '@react-native-community/netinfo';

import {createNetworkStatus} from './network';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

function emitState(state) {
  NetInfo.addEventListener.mock.lastCall[0](state);
}

test('turns off the third-party reachability request', () => {
  createNetworkStatus();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(
    false,
  );
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('maps isConnected %s to isOnline %s', (isConnected, expected) => {
  const network = createNetworkStatus();

  emitState({isConnected, isInternetReachable: false});

  expect(network.isOnline()).toBe(expected);
});

test('notifies only when connectivity changes', () => {
  const listener = jest.fn();
  createNetworkStatus().subscribe(listener);

  emitState({type: 'wifi', isConnected: true});
  emitState({type: 'none', isConnected: false});
  emitState({type: 'cellular', isConnected: true});
  emitState({type: 'wifi', isConnected: true});

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

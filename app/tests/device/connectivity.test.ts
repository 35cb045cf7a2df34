import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { connectivity } from '../../device/connectivity';

function emitAppState(state) {
  AppState.addEventListener.mock.lastCall[1](state);
}

test("NetInfo does not probe a third party's address", () => {
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('the NetInfo state %s is reported as %s', (isConnected, expected) => {
  const listener = jest.fn();
  connectivity.watchNetwork(listener);
  NetInfo.addEventListener.mock.lastCall[0]({ isConnected, isInternetReachable: false });

  expect(listener).toHaveBeenLastCalledWith(expected);
});

test('a return to the foreground refreshes the network state', () => {
  connectivity.watchNetwork(jest.fn());
  emitAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

test('only the active state counts as the foreground', () => {
  const listener = jest.fn();
  connectivity.watchForeground(listener);
  ['inactive', 'background', 'active'].forEach(emitAppState);

  expect(listener.mock.calls.flat()).toEqual([false, false, true]);
});

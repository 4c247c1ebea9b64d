import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { createForegroundSignal, createOnlineSignal } from './signals';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
  refresh: jest.fn(async () => undefined),
}));

function emitConnection(isConnected: boolean | null): void {
  jest.mocked(NetInfo.addEventListener).mock.lastCall![0]({ isConnected } as NetInfoState);
}

test('reports each change of connection once, with unknown as online', () => {
  const listener = jest.fn();
  createOnlineSignal().subscribe(listener);

  [null, false, false, true, true].forEach(emitConnection);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test("turns off NetInfo's reachability polling", () => {
  createOnlineSignal();

  expect(jest.mocked(NetInfo.configure).mock.lastCall![0].reachabilityShouldRun?.()).toBe(false);
});

test('reads the connection again when the app becomes active', () => {
  createOnlineSignal();

  jest.mocked(AppState.addEventListener).mock.lastCall![1]('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

test('starts as false on a background launch', () => {
  AppState.currentState = 'background';

  expect(createForegroundSignal().getValue()).toBe(false);
});

test('stays in the foreground while iOS is inactive', () => {
  AppState.currentState = 'active';
  const signal = createForegroundSignal();
  const emitAppState = jest.mocked(AppState.addEventListener).mock.lastCall![1];

  emitAppState('inactive');
  expect(signal.getValue()).toBe(true);

  emitAppState('background');
  expect(signal.getValue()).toBe(false);
});

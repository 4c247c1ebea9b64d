import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { logFailure } from '../../logFailure';
import { createSignal, type Signal } from '../signal';

/** Whether the phone has any connection, Wi-Fi or cellular. Unknown counts as online. */
export function createOnlineSignal(): Signal {
  const signal = createSignal(true);
  // The reachability test would poll a third party's server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => signal.setValue(isConnected !== false));
  // iOS sends no event for a change that happened in the background.
  AppState.addEventListener('change', (state) => {
    if (state === 'active') NetInfo.refresh().catch(logFailure('Reading the connection'));
  });
  return signal;
}

/** iOS is `inactive` under a permission prompt or Control Centre, which must not pause a run. */
export function createForegroundSignal(): Signal {
  const signal = createSignal(AppState.currentState !== 'background');
  AppState.addEventListener('change', (state) => signal.setValue(state !== 'background'));
  return signal;
}

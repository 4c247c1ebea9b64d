import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { createSignal, type Signal } from '../signal';

/** Whether the phone has any connection, Wi-Fi or cellular. Unknown counts as online. */
export function createOnlineSignal(): Signal {
  const signal = createSignal(true);
  // The reachability test would poll a third party's server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => signal.setValue(isConnected !== false));
  return signal;
}

/** iOS is `inactive` under a permission prompt or Control Centre, which must not pause a run. */
export function createForegroundSignal(): Signal {
  const signal = createSignal(AppState.currentState !== 'background');
  AppState.addEventListener('change', (state) => signal.setValue(state !== 'background'));
  return signal;
}

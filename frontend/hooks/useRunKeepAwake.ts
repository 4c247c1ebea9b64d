import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';

import { logFailure } from '../services/logFailure';
import { useIsForegroundOnly } from './useIsForegroundOnly';
import { useRecorderState } from './useRecorderState';

const KEEP_AWAKE_TAG = 'run';

/** Keeps the screen on, whichever screen shows, while locking the phone would pause the run. */
export function useRunKeepAwake(): void {
  const isTracking = useRecorderState(
    ({ status, liveRun }) => status === 'recording' || liveRun?.pauseReason === 'auto',
  );
  const shouldKeepAwake = useIsForegroundOnly() && isTracking;

  useEffect(() => {
    if (!shouldKeepAwake) return;
    activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(logFailure('Keep-awake request'));
    return () => void deactivateKeepAwake(KEEP_AWAKE_TAG).catch(logFailure('Keep-awake request'));
  }, [shouldKeepAwake]);
}

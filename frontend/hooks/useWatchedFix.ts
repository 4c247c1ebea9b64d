import { useEffect, useState } from 'react';

import { useServices } from '../contexts/ServicesContext';
import type { LocationFix } from '../domain/models';
import { logFailure } from '../services/logFailure';
import { useIsScreenVisible } from './useIsScreenVisible';

/** The latest fix. GPS runs only while `isEnabled` and the calling screen is visible. */
export function useWatchedFix(isEnabled: boolean): LocationFix | null {
  const { location } = useServices().device;
  const shouldWatch = useIsScreenVisible() && isEnabled;
  const [fix, setFix] = useState<LocationFix | null>(null);

  useEffect(() => {
    if (!shouldWatch) return;
    // Without updates the screen keeps showing that it is searching, and Start reports the cause.
    const watch = location.watchPosition(setFix).catch(logFailure('Watching the position'));
    return () => void watch.then((stopWatching) => stopWatching?.());
  }, [location, shouldWatch]);

  return shouldWatch ? fix : null;
}

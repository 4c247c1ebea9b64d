import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { useServices } from '../contexts/ServicesContext';
import { getLiveHeartRate, MAX_LIVE_SAMPLE_AGE_MS } from '../domain/heartRate';
import { useHealthPermission } from './useHealthPermission';

/** Health Connect cannot notify of new samples, so they are read at an interval. */
const READ_INTERVAL_MS = 5000;

/** The latest bpm while it is fresh. Reads only while the calling screen is visible. */
export function useLiveHeartRate(): number | null {
  const { health, clock } = useServices().device;
  const { permission } = useHealthPermission();
  const isEnabled = useIsFocused() && permission === 'granted';

  const { data: samples } = useQuery({
    queryKey: ['health', 'liveHeartRate'],
    queryFn: () => {
      const nowMs = clock.getNowMs();
      return health.readHeartRate({ startMs: nowMs - MAX_LIVE_SAMPLE_AGE_MS, endMs: nowMs });
    },
    enabled: isEnabled,
    refetchInterval: READ_INTERVAL_MS,
    // A sample also goes stale while reads fail, so every attempt has to cause a render.
    notifyOnChangeProps: ['data', 'errorUpdatedAt'],
    staleTime: 0,
    gcTime: 0,
  });
  return isEnabled && samples ? getLiveHeartRate(samples, clock.getNowMs()) : null;
}

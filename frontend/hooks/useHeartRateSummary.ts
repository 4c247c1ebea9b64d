import { useQuery } from '@tanstack/react-query';

import { useServices } from '../contexts/ServicesContext';
import type { TimeRange } from '../domain/health';
import { summariseHeartRate, type HeartRateSummary } from '../domain/heartRate';
import { useHealthPermission } from './useHealthPermission';

/** The average and maximum over `intervals`, which are in time order. Null without samples. */
export function useHeartRateSummary(intervals: TimeRange[]): HeartRateSummary | null {
  const { health } = useServices().device;
  const isGranted = useHealthPermission().permission === 'granted';
  const range = { startMs: intervals[0]?.startMs ?? 0, endMs: intervals.at(-1)?.endMs ?? 0 };

  const { data } = useQuery({
    queryKey: ['health', 'heartRateSummary', intervals],
    queryFn: async () => summariseHeartRate(await health.readHeartRate(range), intervals),
    enabled: isGranted && range.endMs > range.startMs,
    staleTime: 0,
  });
  return isGranted ? (data ?? null) : null;
}

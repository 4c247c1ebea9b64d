import { skipToken, useQuery } from '@tanstack/react-query';

import { useServices } from '../contexts/ServicesContext';
import type { TimeRange } from '../domain/health';
import { useHealthPermission } from './useHealthPermission';

/** Whole kcal that other apps recorded in `range`, or null when there are none to offer. */
export function useHealthCalories(range: TimeRange | null): number | null {
  const { health } = useServices().device;
  const isGranted = useHealthPermission().permission === 'granted';

  const { data } = useQuery({
    queryKey: ['health', 'calories', range],
    queryFn: isGranted && range ? () => health.readCalories(range) : skipToken,
    staleTime: 0,
  });
  return isGranted ? (data ?? null) : null;
}

import { useMutation, useQuery } from '@tanstack/react-query';

import { useAccount } from '../contexts/AccountContext';
import { useProfile } from '../contexts/ProfileContext';
import { useServices } from '../contexts/ServicesContext';
import { createProfileSnapshot } from '../domain/calories';
import type { HealthWorkout } from '../domain/health';
import { importHealthWorkouts, listHealthImportItems } from '../services/health/healthImport';

/** Requires the health permission. The list is read again on each visit and return to the app. */
export function useHealthImport() {
  const { device } = useServices();
  const { database, store } = useAccount();
  const context = { device, database, store };
  const profile = useProfile();
  const createSnapshot = () => createProfileSnapshot(profile, device.clock.getNowMs());

  const items = useQuery({
    // Not under the workouts key: each imported workout would read the whole store again.
    queryKey: ['health', 'importItems'],
    queryFn: () => listHealthImportItems(context, createSnapshot()),
    staleTime: 0,
    gcTime: 0,
  });
  const importWorkouts = useMutation({
    mutationFn: (healthWorkouts: HealthWorkout[]) =>
      importHealthWorkouts(context, healthWorkouts, createSnapshot()),
    onError: () => items.refetch(),
  });
  return { items, importWorkouts };
}

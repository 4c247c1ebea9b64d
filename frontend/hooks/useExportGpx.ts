import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { showErrorToast } from '../components/toast';
import { useAccount } from '../contexts/AccountContext';
import { useServices } from '../contexts/ServicesContext';
import type { Route, Workout } from '../domain/models';
import { ApiError } from '../services/api/apiError';
import { buildRouteFile, buildRunFile } from '../services/export/gpxFiles';
import { loadTrack } from '../services/sync/loadTrack';

function showExportError(error: Error) {
  showErrorToast(
    error instanceof ApiError
      ? 'This run’s track isn’t on this phone yet. Check your connection and try again.'
      : 'Couldn’t export the GPX file. Please try again.',
  );
}

/** Opens the share sheet with a saved run, and shows its own errors. `progress` is from 0 to 1. */
export function useExportRunGpx() {
  const { sharing } = useServices().device;
  const account = useAccount();
  const [progress, setProgress] = useState(0);
  const { mutate, isPending } = useMutation({
    async mutationFn(workout: Workout) {
      setProgress(0);
      const { points, isComplete } = await loadTrack(account, workout);
      if (isComplete) await sharing.shareFile(await buildRunFile(workout, points, setProgress));
      else showErrorToast('The phone that recorded this run hasn’t uploaded all of its track yet.');
    },
    onError: showExportError,
  });
  return { mutate, isPending, progress };
}

/** Opens the share sheet with a route, and shows its own errors. */
export function useExportRouteGpx() {
  const { sharing } = useServices().device;
  return useMutation({
    mutationFn: (route: Route) => sharing.shareFile(buildRouteFile(route)),
    onError: showExportError,
  });
}

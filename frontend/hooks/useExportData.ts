import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useAccount } from '../contexts/AccountContext';
import { useServices } from '../contexts/ServicesContext';
import { formatCount } from '../domain/format';
import { ApiError } from '../services/api/apiError';
import { buildDataArchive } from '../services/export/dataArchive';
import { useSyncState } from './useSync';

interface DataExport {
  exportData: () => void;
  isExporting: boolean;
  /** From 0 to 1. */
  progress: number;
  /** Why the last export failed, or what it lacks. */
  errorMessage: string | null;
}

function formatExportError(error: Error): string {
  return error instanceof ApiError
    ? 'Some of your runs need downloading first. Check your connection and try again.'
    : 'Couldn’t export your data. Please try again.';
}

export function useExportData(): DataExport {
  const { clock, sharing } = useServices().device;
  const account = useAccount();
  const { isRestoring } = useSyncState();
  const [progress, setProgress] = useState(0);

  /** Resolves to a message when the user did not get all of their data. */
  async function shareArchive(): Promise<string | null> {
    if (isRestoring) return 'Your history is still being restored. Export it once that’s done.';
    setProgress(0);
    const archive = await buildDataArchive(account, clock.getNowMs(), setProgress);
    setProgress(1);
    await sharing.shareFile(archive.file);
    if (archive.incompleteTrackCount === 0) return null;
    const trackCountText = formatCount(archive.incompleteTrackCount, 'track');
    return `The export lacks all or part of ${trackCountText}, marked in workouts.csv. Open Hopmile on the phone that recorded them, then export again.`;
  }

  const { mutate, isPending, data, error } = useMutation({ mutationFn: shareArchive });
  return {
    exportData: () => mutate(),
    isExporting: isPending,
    progress,
    errorMessage: error ? formatExportError(error) : (data ?? null),
  };
}

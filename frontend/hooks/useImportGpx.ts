import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useAccount } from '../contexts/AccountContext';
import { useProfile } from '../contexts/ProfileContext';
import { useServices } from '../contexts/ServicesContext';
import { createProfileSnapshot } from '../domain/calories';
import { importGpxFile, type GpxFileOutcome } from '../services/import/importGpxFile';

export interface GpxFileResult {
  id: string;
  fileName: string;
  outcome: GpxFileOutcome;
}

export interface ImportProgress {
  fileName: string;
  fileIndex: number;
  fileCount: number;
  /** Over all the files, from 0 to 1. */
  fraction: number;
}

/** Picks files and imports them one at a time. `results` is newest first. */
export function useImportGpx() {
  const { clock, filePicker } = useServices().device;
  const account = useAccount();
  const profile = useProfile();
  const [results, setResults] = useState<GpxFileResult[]>([]);
  const [progress, setProgress] = useState<ImportProgress | null>(null);

  async function pickAndImportFiles() {
    const files = await filePicker.pickFiles();
    const nowMs = clock.getNowMs();
    const snapshot = createProfileSnapshot(profile, nowMs);
    const fileCount = files.length;
    for (const [fileIndex, file] of files.entries()) {
      const fileName = file.name;
      const onProgress = (fileFraction: number) => {
        const fraction = (fileIndex + fileFraction) / fileCount;
        setProgress({ fileName, fileIndex, fileCount, fraction });
      };
      onProgress(0);
      const outcome = await importGpxFile(account, file, { snapshot, nowMs, onProgress });
      const result = { id: randomUUID(), fileName, outcome };
      setResults((earlierResults) => [result, ...earlierResults]);
    }
    setProgress(null);
  }

  const { mutate, isPending, isError } = useMutation({
    mutationFn: pickAndImportFiles,
    // An import continues after its screen closes. Two at once could both miss a duplicate.
    scope: { id: 'importGpx' },
  });
  return {
    importFiles: () => mutate(),
    isImporting: isPending,
    hasPickerFailed: isError,
    progress,
    results,
  };
}

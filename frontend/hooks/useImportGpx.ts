import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { showErrorToast } from '../components/toast';
import { useAccount } from '../contexts/AccountContext';
import { useProfile } from '../contexts/ProfileContext';
import { useServices } from '../contexts/ServicesContext';
import { createProfileSnapshot } from '../domain/calories';
import type { GpxRun } from '../domain/gpx/importGpx';
import {
  importGpxFile,
  SAVE_FAILURE_MESSAGE,
  saveGpxRun,
  type GpxFileOutcome,
} from '../services/import/importGpxFile';

/** An import continues after its screen closes. Two at once could both miss a duplicate. */
const IMPORT_SCOPE = { id: 'importGpx' };

export interface GpxFileResult {
  id: string;
  fileName: string;
  outcome: GpxFileOutcome;
}

/** The runner's answer that a possible walk was a run. */
export interface RunConfirmation {
  resultId: string;
  run: GpxRun;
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
    scope: IMPORT_SCOPE,
  });
  const { mutate: confirmRun } = useMutation({
    mutationFn: ({ run }: RunConfirmation) => saveGpxRun(account, { ...run, mayBeWalk: false }),
    // Only the first outcome applies: a second tap finds the run stored and reports a duplicate.
    onSuccess: (outcome, { resultId }) =>
      setResults((earlierResults) =>
        earlierResults.map((result) =>
          result.id === resultId && result.outcome.kind === 'possibleWalk'
            ? { ...result, outcome }
            : result,
        ),
      ),
    onError: () => showErrorToast(SAVE_FAILURE_MESSAGE),
    scope: IMPORT_SCOPE,
  });
  return {
    importFiles: () => mutate(),
    confirmRun,
    isImporting: isPending,
    hasPickerFailed: isError,
    progress,
    results,
  };
}

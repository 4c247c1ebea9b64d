import type { FinishedRun } from '../services/recording/storedRun';
import { useRecorderState } from './useRecorderState';

export type { FinishedRun };

export function useFinishedRun(): FinishedRun | null {
  return useRecorderState((state) => state.finishedRun);
}

/** The completed fraction while a long run is being measured, otherwise null. */
export function useRecorderProgress(): number | null {
  return useRecorderState((state) => state.progress);
}

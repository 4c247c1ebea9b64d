/** The finished, unsaved run and what can be done with it. */

import { useAccount } from '../contexts/AccountContext';
import type { Recorder } from '../services/recording/recorder';
import type { FinishedRun } from '../services/recording/storedRun';
import { useRecorderState } from './useRecorderState';

export type { FinishedRun };

export function useFinishedRun(): FinishedRun | null {
  return useRecorderState((state) => state.finishedRun);
}

export function useFinishedRunActions(): Pick<Recorder, 'save' | 'discard' | 'resume' | 'trim'> {
  return useAccount().recorder;
}

/** The completed fraction while a long run is being measured, otherwise null. */
export function useRecorderProgress(): number | null {
  return useRecorderState((state) => state.progress);
}

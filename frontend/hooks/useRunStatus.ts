import type { RunStatus } from '../services/recording/recorder';
import { useRecorderState } from './useRecorderState';

export function useRunStatus(): RunStatus {
  return useRecorderState((state) => state.status);
}

import { ForegroundOnlyNotice } from '../../components/ForegroundOnlyNotice';
import { Notice } from '../../components/Notice';
import type { PauseReason } from '../../domain/recording';
import { isSignalUsable, type GpsSignal } from '../../domain/recordingSignal';
import { useIsForegroundOnly } from '../../hooks/useIsForegroundOnly';
import { useRecorderState } from '../../hooks/useRecorderState';
import { useRunClockValue } from '../../hooks/useRunClockValue';
import { STORAGE_ERROR_MESSAGE } from '../../services/recording/errors';

/** The first fix after a start or a resume takes a moment, which is no reason for a notice. */
const GPS_START_UP_MS = 5000;

interface RunNoticesProps {
  pauseReason: PauseReason | null;
  signal: GpsSignal;
}

/** Shows the one notice that matters most, so that the figures stay in view. */
export function RunNotices({ pauseReason, signal }: RunNoticesProps) {
  const hasStorageError = useRecorderState((state) => state.hasStorageError);
  const isForegroundOnly = useIsForegroundOnly();
  const isSettling = useRunClockValue(
    (recorder) =>
      recorder.getNowMs() - (recorder.getState().liveRun?.lastTransitionMs ?? 0) < GPS_START_UP_MS,
  );

  if (hasStorageError) {
    return (
      <Notice icon="alert-circle-outline" tone="error">
        {STORAGE_ERROR_MESSAGE}
      </Notice>
    );
  }
  if (pauseReason === 'auto') {
    return <Notice icon="pause-circle-outline">Your run resumes as soon as you move on.</Notice>;
  }
  if (pauseReason === null && !isSignalUsable(signal) && !isSettling) {
    return (
      <Notice icon="cellular-outline">
        Weak GPS. Your time still counts, and distance catches up when the signal returns.
      </Notice>
    );
  }
  return isForegroundOnly && <ForegroundOnlyNotice hasPaused={pauseReason === 'background'} />;
}

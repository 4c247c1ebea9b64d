/** Returns the runner to a run that was active when the app's screens were created. */

import { useEffect, useRef } from 'react';

import { useProfile } from '../contexts/ProfileContext';
import { formatDistanceValue, formatDuration, formatInteger } from '../domain/format';
import { useRecorderState } from '../hooks/useRecorderState';
import { useRunClockValue } from '../hooks/useRunClockValue';
import { useRunCommand } from '../hooks/useRunCommand';
import { useStartRun } from '../hooks/useStartRun';
import { Button } from './Button';
import { MeasuringProgress } from './MeasuringProgress';
import { Metric } from './Metric';
import { MetricGrid } from './MetricGrid';
import { Notice } from './Notice';
import { Sheet } from './Sheet';

export function RunRecoverySheet() {
  const openActiveRun = useStartRun();
  // A short restore ends before any screen opens; a long one shows its progress on Live run.
  const isRestoring = useRecorderState((state) => state.isRestoring && state.progress === null);
  const isIdle = useRecorderState((state) => state.status === 'idle');
  const isRecovered = useRecorderState((state) => state.isRecovered);
  const isLaunchHandled = useRef(false);

  // Also runs when the runner's answer to the sheet ends the recovery.
  useEffect(() => {
    if (isLaunchHandled.current || isRestoring || isRecovered) return;
    isLaunchHandled.current = true;
    if (!isIdle) openActiveRun();
  }, [isRestoring, isRecovered, isIdle, openActiveRun]);

  return (
    <Sheet
      isVisible={isRecovered}
      title="Resume or finish?"
      message="Hopmile closed during your run. Nothing is lost, and the time away doesn’t count."
    >
      <RecoveryChoice />
    </Sheet>
  );
}

function RecoveryChoice() {
  const { units } = useProfile();
  const { liveRun, isRestoring, progress } = useRecorderState((state) => state);
  const elapsedSec = useRunClockValue((recorder) => recorder.getElapsedSec());
  const { runCommand, isPending, errorMessage } = useRunCommand();
  const isBusy = isRestoring || isPending;

  return (
    <>
      {liveRun && !isRestoring && (
        <MetricGrid>
          <Metric label={units} value={formatDistanceValue(liveRun.totals.distanceM, units)} />
          <Metric label="Time" value={formatDuration(elapsedSec)} />
          <Metric label="kcal" value={formatInteger(liveRun.totals.calories)} />
        </MetricGrid>
      )}
      {progress !== null && <MeasuringProgress value={progress} />}
      {errorMessage && (
        <Notice icon="alert-circle-outline" tone="error">
          {errorMessage}
        </Notice>
      )}
      <Button
        label="Resume run"
        icon="play"
        disabled={isBusy}
        onPress={() => runCommand((recorder) => recorder.resume())}
      />
      <Button
        label="Finish run"
        icon="stop"
        variant="secondary"
        disabled={isBusy}
        onPress={() => runCommand((recorder) => recorder.finish())}
      />
    </>
  );
}

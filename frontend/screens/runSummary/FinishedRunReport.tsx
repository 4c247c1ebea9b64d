import { useMemo } from 'react';

import { Notice } from '../../components/Notice';
import { ReportActions } from '../../components/workoutReport/ReportActions';
import { ReportLayout } from '../../components/workoutReport/ReportLayout';
import { ReportOverview } from '../../components/workoutReport/ReportOverview';
import { TrackAnalysis } from '../../components/workoutReport/TrackAnalysis';
import { useProfile } from '../../contexts/ProfileContext';
import { formatShortDistance, formatWorkoutTitle } from '../../domain/format';
import { getActiveIntervals } from '../../domain/heartRate';
import { isRunTooShort, MIN_RUN_DISTANCE_M } from '../../domain/runWorkout';
import type { FinishedRun } from '../../hooks/useFinishedRun';
import { useHeartRateSummary } from '../../hooks/useHeartRateSummary';
import { useMapPath } from '../../hooks/useMapPath';
import { NewPersonalBests } from './NewPersonalBests';
import { SummaryFooter } from './SummaryFooter';
import { TrimOffer } from './TrimOffer';
import { useSummaryCommands } from './useSummaryCommands';

export function FinishedRunReport({ run }: { run: FinishedRun }) {
  const { workout, points } = run;
  const { units } = useProfile();
  const commands = useSummaryCommands();
  const path = useMapPath(points, workout.previewPolylines);
  const intervals = useMemo(() => getActiveIntervals(workout, points), [workout, points]);
  const heartRate = useHeartRateSummary(intervals);
  const isTooShort = isRunTooShort(workout);

  return (
    <ReportLayout
      title={formatWorkoutTitle(workout)}
      workoutType="run"
      path={path}
      footer={<SummaryFooter commands={commands} changes={heartRate ?? {}} canSave={!isTooShort} />}
    >
      <TrimOffer run={run} commands={commands} />
      {isTooShort && (
        <Notice icon="timer-outline">
          {`This run is too short to save. It needs at least a minute and ${formatShortDistance(MIN_RUN_DISTANCE_M, units)}.`}
        </Notice>
      )}
      <ReportOverview workout={{ ...workout, ...heartRate }} shouldPour />
      {!isTooShort && (
        <>
          <NewPersonalBests workout={workout} />
          <ReportActions workout={workout} points={points} />
          <TrackAnalysis points={points} elevationGainM={workout.elevationGainM} />
        </>
      )}
    </ReportLayout>
  );
}

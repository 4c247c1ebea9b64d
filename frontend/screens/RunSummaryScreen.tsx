/** A finished run that is not saved yet. It stays stored until it is saved or discarded. */

import { useState } from 'react';

import { Screen } from '../components/Screen';
import { ReportSkeleton } from '../components/workoutReport/ReportSkeleton';
import { useFinishedRun } from '../hooks/useFinishedRun';
import { FinishedRunReport } from './runSummary/FinishedRunReport';

export function RunSummaryScreen() {
  const finishedRun = useFinishedRun();
  // The recorder drops the run on Save, Discard and Resume; the screen shows it until it has left.
  const [shownRun, setShownRun] = useState(finishedRun);
  if (finishedRun && finishedRun !== shownRun) {
    setShownRun(finishedRun);
  }

  return shownRun ? (
    <FinishedRunReport run={shownRun} />
  ) : (
    <Screen>
      <ReportSkeleton />
    </Screen>
  );
}

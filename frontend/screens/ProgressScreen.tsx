/** Totals by week, month and year, and personal bests. */

import { useState } from 'react';

import { EmptyState } from '../components/EmptyState';
import { ErrorState } from '../components/ErrorState';
import { Notice } from '../components/Notice';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { SegmentedControl } from '../components/SegmentedControl';
import { Skeleton } from '../components/Skeleton';
import { SkeletonRows } from '../components/SkeletonRows';
import { BUCKETS_PER_PAGE, type ProgressPeriod } from '../domain/progress';
import { useIsOnline } from '../hooks/useIsOnline';
import { usePersonalBests, useProgressPage } from '../hooks/useProgress';
import { useStartRun } from '../hooks/useStartRun';
import { useSyncState } from '../hooks/useSync';
import type { RootScreenProps } from '../navigation/types';
import { radii } from '../theme';
import { PersonalBestList } from './progress/PersonalBestList';
import { TotalsChart } from './progress/TotalsChart';

const PERIOD_OPTIONS = [
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
  { value: 'year', label: 'Year' },
] as const;

export function ProgressScreen({ navigation }: RootScreenProps<'Progress'>) {
  const [period, setPeriod] = useState<ProgressPeriod>('week');
  const [selectedOffset, setSelectedOffset] = useState(0);
  const page = useProgressPage(period, Math.floor(selectedOffset / BUCKETS_PER_PAGE[period]));
  const bests = usePersonalBests();
  const { isRestoring } = useSyncState();
  const isOnline = useIsOnline();
  const hasWorkouts = Boolean(page.data?.firstWorkoutDate);
  const startRun = useStartRun();

  const handlePeriodChange = (nextPeriod: ProgressPeriod) => {
    setPeriod(nextPeriod);
    setSelectedOffset(0);
  };
  const handleRetry = () => {
    void page.refetch();
    void bests.refetch();
  };

  const renderContent = () => {
    if (page.isError || bests.isError) {
      return <ErrorState onRetry={handleRetry} />;
    }
    if (!page.data || !bests.data || (isRestoring && isOnline && !hasWorkouts)) {
      return (
        <>
          <Skeleton height={50} radius={radii.sm} />
          <Skeleton height={320} radius={radii.lg} />
          <SkeletonRows count={3} />
        </>
      );
    }
    if (isRestoring && !hasWorkouts) {
      return (
        <EmptyState
          icon="cloud-offline-outline"
          title="You’re offline"
          message="Your progress will appear once your history has downloaded."
        />
      );
    }
    if (page.data.firstWorkoutDate === null) {
      return (
        <EmptyState
          icon="stats-chart"
          title="Your progress starts here"
          message="Save a workout to see your beers, distance and time add up, and to set your first personal bests."
          actionLabel="Start run"
          onAction={() => startRun()}
        />
      );
    }
    return (
      <>
        <SegmentedControl
          label="Period"
          options={PERIOD_OPTIONS}
          value={period}
          onChange={handlePeriodChange}
        />
        <TotalsChart
          period={period}
          buckets={page.data.buckets}
          firstWorkoutDate={page.data.firstWorkoutDate}
          selectedOffset={selectedOffset}
          onSelect={setSelectedOffset}
        />
        <PersonalBestList bests={bests.data} />
      </>
    );
  };

  // As a footer, the notice leaves the chart still when the restore ends.
  const restoreNotice = isRestoring && (isOnline || hasWorkouts) && (
    <Notice icon="cloud-download-outline">
      Your history is still downloading, so some workouts may be missing.
    </Notice>
  );

  return (
    <Screen
      header={<ScreenHeader title="Progress" onBack={navigation.goBack} />}
      footer={restoreNotice}
    >
      {renderContent()}
    </Screen>
  );
}

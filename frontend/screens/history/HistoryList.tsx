import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { EmptyState } from '../../components/EmptyState';
import { SectionHeader } from '../../components/SectionHeader';
import { SyncedList } from '../../components/SyncedList';
import { showErrorToast } from '../../components/toast';
import { formatStartTime, formatWeekTitle, getWeekStart } from '../../domain/calendar';
import { formatBeers, formatWorkoutTitle } from '../../domain/format';
import type { StoredWorkout } from '../../domain/models';
import type { WorkoutWeek } from '../../domain/workoutWeeks';
import { useCalendar } from '../../hooks/useCalendar';
import { useStartRun } from '../../hooks/useStartRun';
import { useDeleteWorkout } from '../../hooks/useWorkouts';
import { useWorkoutWeeks } from '../../hooks/useWorkoutWeeks';
import type { WorkoutFilter } from '../../services/database/workouts';
import { spacing } from '../../theme';
import { HistoryRow } from './HistoryRow';

type HistoryItem =
  | { kind: 'week'; key: string; week: WorkoutWeek }
  | { kind: 'workout'; key: string; workout: StoredWorkout; isFirst: boolean; isLast: boolean };

function listWeekItems(week: WorkoutWeek): HistoryItem[] {
  const rows = week.workouts.map<HistoryItem>((workout, index) => ({
    kind: 'workout',
    key: workout.id,
    workout,
    isFirst: index === 0,
    isLast: index === week.workouts.length - 1,
  }));
  return [{ kind: 'week', key: week.weekStart, week }, ...rows];
}

function EmptyHistory({ filter }: { filter: WorkoutFilter }) {
  const navigation = useNavigation();
  const startRun = useStartRun();
  if (filter === 'machines') {
    return (
      <EmptyState
        icon="rowing"
        title="No machine workouts yet"
        message="Treadmill, bike, elliptical and rowing sessions all count."
        actionLabel="Add workout"
        onAction={() => navigation.navigate('AddWorkout')}
      />
    );
  }
  return (
    <EmptyState
      title={filter === 'runs' ? 'No runs yet' : 'No workouts yet'}
      message="See what your first run is worth."
      actionLabel="Start run"
      onAction={() => startRun()}
    />
  );
}

export function HistoryList({ filter }: { filter: WorkoutFilter }) {
  const { today, firstWeekday } = useCalendar();
  const { weeks, isLoading, isError, loadMore, reload } = useWorkoutWeeks(filter);
  const items = useMemo(() => weeks.flatMap(listWeekItems), [weeks]);
  const deleteWorkout = useDeleteWorkout();
  // The workout outlasts `isConfirming`, so that the sheet keeps its text while it fades out.
  const [workoutToDelete, setWorkoutToDelete] = useState<StoredWorkout | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);

  function handleDeleteRequest(workout: StoredWorkout) {
    setWorkoutToDelete(workout);
    setIsConfirming(true);
  }

  function handleDelete(workoutId: string) {
    deleteWorkout.mutate(workoutId, {
      onSuccess: () => setIsConfirming(false),
      onError: () => showErrorToast('Couldn’t delete the workout. Please try again.'),
    });
  }

  function renderItem({ item }: { item: HistoryItem }) {
    if (item.kind === 'week') {
      return (
        <View style={styles.weekHeader}>
          <SectionHeader
            title={formatWeekTitle(item.week.weekStart, getWeekStart(today, firstWeekday))}
            detail={formatBeers(item.week.beersEarned)}
          />
        </View>
      );
    }
    return (
      <HistoryRow
        workout={item.workout}
        today={today}
        isFirst={item.isFirst}
        isLast={item.isLast}
        onDelete={handleDeleteRequest}
      />
    );
  }

  return (
    <>
      <SyncedList
        items={items}
        recordsName="workouts"
        isLoading={isLoading}
        isError={isError}
        onReload={reload}
        emptyState={<EmptyHistory filter={filter} />}
        renderItem={renderItem}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.kind}
        onEndReached={loadMore}
      />
      {workoutToDelete && (
        <ConfirmSheet
          isVisible={isConfirming}
          title="Delete this workout?"
          message={`${formatWorkoutTitle(workoutToDelete)} (${formatStartTime(workoutToDelete, today)}) will be removed from all your phones. This can’t be undone.`}
          confirmLabel="Delete workout"
          isDestructive
          isLoading={deleteWorkout.isPending}
          onConfirm={() => handleDelete(workoutToDelete.id)}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  weekHeader: { paddingTop: spacing.md, paddingBottom: spacing.xs },
});

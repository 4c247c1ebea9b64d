import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { SkeletonRows } from '../../components/SkeletonRows';
import { WorkoutRow } from '../../components/WorkoutRow';
import { useProfile } from '../../contexts/ProfileContext';
import { useCalendar } from '../../hooks/useCalendar';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRetrySync, useSyncState } from '../../hooks/useSync';
import { useLatestWorkout } from '../../hooks/useWorkouts';

export function LastWorkoutCard({ onOpen }: { onOpen: (workoutId: string) => void }) {
  const { units } = useProfile();
  const { today } = useCalendar();
  const { data: workout, isPending, isError, refetch } = useLatestWorkout();
  const { isRestoring } = useSyncState();
  const isOnline = useIsOnline();
  const retrySync = useRetrySync();

  if (isPending) return <SkeletonRows count={1} />;

  if (isError) {
    return (
      <Notice icon="alert-circle" tone="error" actionLabel="Try again" onAction={refetch}>
        Your last workout didn’t load.
      </Notice>
    );
  }

  if (!workout) {
    return (
      <ListGroup>
        {isRestoring ? (
          <ListRow
            icon="cloud-download"
            title={
              isOnline ? 'Fetching your workouts…' : 'Your workouts will arrive when you’re online.'
            }
          />
        ) : (
          <ListRow icon="run" title="No workouts yet — earn your first beer." />
        )}
      </ListGroup>
    );
  }

  return (
    <ListGroup>
      <WorkoutRow
        workout={workout}
        units={units}
        today={today}
        onPress={() => onOpen(workout.id)}
        onRetry={() => retrySync.mutate(workout.id)}
      />
    </ListGroup>
  );
}

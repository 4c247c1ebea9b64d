/** A saved run or machine workout. */

import { EmptyState } from '../components/EmptyState';
import { ErrorState } from '../components/ErrorState';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { showErrorToast } from '../components/toast';
import { ReportSkeleton } from '../components/workoutReport/ReportSkeleton';
import { useDeleteWorkout, useWorkout } from '../hooks/useWorkouts';
import type { RootScreenProps } from '../navigation/types';
import { SavedWorkoutReport } from './workoutDetail/SavedWorkoutReport';

export function WorkoutDetailScreen({ navigation, route }: RootScreenProps<'WorkoutDetail'>) {
  const { workoutId } = route.params;
  const { data: workout, isError, refetch } = useWorkout(workoutId);
  const deletion = useDeleteWorkout();

  const handleDelete = () =>
    deletion.mutate(workoutId, {
      onSuccess: () => navigation.goBack(),
      onError: () => showErrorToast('We couldn’t delete this workout. Please try again.'),
    });

  if (workout) {
    return <SavedWorkoutReport workout={workout} onDelete={handleDelete} />;
  }

  const renderPlaceholder = () => {
    if (isError) {
      return <ErrorState onRetry={() => void refetch()} />;
    }
    if (workout === undefined || deletion.isPending || deletion.isSuccess) {
      return <ReportSkeleton />;
    }
    return (
      <EmptyState
        icon="trash-outline"
        title="This workout was deleted"
        message="It was removed on another phone signed in to your account."
        actionLabel="Go back"
        onAction={navigation.goBack}
      />
    );
  };

  return (
    <Screen header={<ScreenHeader title="Workout" onBack={navigation.goBack} />}>
      {renderPlaceholder()}
    </Screen>
  );
}

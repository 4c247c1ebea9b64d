import { useState } from 'react';

import { EmptyState } from '../components/EmptyState';
import { ErrorState } from '../components/ErrorState';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { SkeletonRows } from '../components/SkeletonRows';
import { useProfile } from '../contexts/ProfileContext';
import { createMachineForm, getMachineChanges } from '../domain/machineWorkout';
import type { Workout, WorkoutChanges } from '../domain/models';
import { useUpdateWorkout, useWorkout } from '../hooks/useWorkouts';
import { createFullHistoryParams } from '../navigation/destinations';
import type { RootScreenProps } from '../navigation/types';
import { MachineForm } from './workoutForm/MachineForm';
import { RunNotesForm } from './workoutForm/RunNotesForm';

function EditForm({ initialWorkout }: { initialWorkout: Workout }) {
  // Changes are found against the workout as it was opened, so that a field which another phone
  // edits meanwhile is not written back.
  const [workout] = useState(initialWorkout);
  const { units } = useProfile();
  const updateWorkout = useUpdateWorkout();
  const saveChanges = (changes: WorkoutChanges) =>
    updateWorkout.mutate({ id: workout.id, changes });

  return workout.type === 'run' ? (
    <RunNotesForm notes={workout.notes} saveStatus={updateWorkout.status} onSubmit={saveChanges} />
  ) : (
    <MachineForm
      workout={workout}
      defaultValues={createMachineForm(workout, workout.type, units)}
      snapshot={workout}
      saveStatus={updateWorkout.status}
      onSubmit={(entry) => saveChanges(getMachineChanges(workout, entry, units))}
    />
  );
}

export function EditWorkoutScreen({ navigation, route }: RootScreenProps<'EditWorkout'>) {
  const { data: workout, isPending, isError, refetch } = useWorkout(route.params.workoutId);
  if (workout) return <EditForm initialWorkout={workout} />;

  return (
    <Screen header={<ScreenHeader title="Edit workout" onClose={() => navigation.goBack()} />}>
      {isPending && <SkeletonRows />}
      {isError && <ErrorState onRetry={refetch} />}
      {workout === null && (
        <EmptyState
          icon="trash-outline"
          title="This workout was deleted"
          message="It was removed on another phone signed in to your account."
          actionLabel="Open History"
          onAction={() => navigation.popTo('Tabs', createFullHistoryParams())}
        />
      )}
    </Screen>
  );
}

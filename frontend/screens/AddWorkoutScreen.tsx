import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useProfile } from '../contexts/ProfileContext';
import { useServices } from '../contexts/ServicesContext';
import { createProfileSnapshot } from '../domain/calories';
import { createMachineWorkout, EMPTY_MACHINE_FORM } from '../domain/machineWorkout';
import { useCreateWorkout } from '../hooks/useWorkouts';
import { createFullHistoryParams } from '../navigation/destinations';
import type { RootScreenProps } from '../navigation/types';
import { MachineForm } from './workoutForm/MachineForm';

export function AddWorkoutScreen({ navigation }: RootScreenProps<'AddWorkout'>) {
  const { clock } = useServices().device;
  const snapshot = createProfileSnapshot(useProfile(), clock.getNowMs());
  const createWorkout = useCreateWorkout();
  // One id for the form, so that a double tap on Save stores one workout.
  const [workoutId] = useState(randomUUID);

  return (
    <MachineForm
      defaultValues={EMPTY_MACHINE_FORM}
      snapshot={snapshot}
      saveStatus={createWorkout.status}
      onSubmit={(entry) =>
        createWorkout.mutate({ workout: createMachineWorkout(workoutId, entry, snapshot) })
      }
      onSaved={() => navigation.popTo('Tabs', createFullHistoryParams())}
    />
  );
}

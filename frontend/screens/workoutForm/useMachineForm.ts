import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { useProfile } from '../../contexts/ProfileContext';
import { useServices } from '../../contexts/ServicesContext';
import {
  calculateMachineEnergy,
  convertMinutesToSeconds,
  convertTypedDistance,
  createMachineSchema,
  durationMinSchema,
  typedCaloriesSchema,
  type MachineEntry,
  type MachineFormValues,
} from '../../domain/machineWorkout';
import type { ProfileSnapshot, Workout } from '../../domain/models';
import { useHealthCalories } from '../../hooks/useHealthCalories';

export interface MachineFormOptions {
  defaultValues: MachineFormValues;
  snapshot: ProfileSnapshot;
  /** The workout being edited. */
  workout?: Workout;
  onSubmit: (entry: MachineEntry) => void;
}

/** The form's state, and the start, calories and beers that follow from what is typed. */
export function useMachineForm({ defaultValues, snapshot, workout, onSubmit }: MachineFormOptions) {
  const { units } = useProfile();
  const { clock } = useServices().device;
  const [openedAtMs] = useState(() => clock.getNowMs());
  const hadHealthCalories = workout?.caloriesSource === 'health';
  const [usesHealthCalories, setUsesHealthCalories] = useState(hadHealthCalories);
  const { control, handleSubmit, formState } = useForm({
    defaultValues,
    resolver: standardSchemaResolver(createMachineSchema(units, () => clock.getNowMs())),
  });
  const [type, pickedStartMs, durationText, caloriesText] = useWatch({
    control,
    name: ['type', 'startedAtMs', 'durationMin', 'calories'],
  });

  const durationSec = convertMinutesToSeconds(durationMinSchema.safeParse(durationText).data ?? 0);
  const startedAtMs = pickedStartMs ?? openedAtMs - durationSec * 1000;
  const typedCalories = typedCaloriesSchema.safeParse(caloriesText).data ?? null;

  const readCalories = useHealthCalories(
    durationSec > 0 ? { startMs: startedAtMs, endMs: startedAtMs + durationSec * 1000 } : null,
  );
  // Stored health calories stand while the times do, also on a phone without that health data.
  const keepsStoredCalories =
    hadHealthCalories && workout.startedAtMs === startedAtMs && workout.durationSec === durationSec;
  const offeredCalories = keepsStoredCalories ? workout.calories : readCalories;
  const healthCalories = usesHealthCalories ? offeredCalories : null;

  const submit = handleSubmit((values) =>
    onSubmit({
      type,
      startedAtMs,
      durationSec,
      distanceM: convertTypedDistance(values.distance, units),
      typedCalories,
      healthCalories,
      notes: values.notes,
    }),
  );

  return {
    control,
    isDirty: formState.isDirty || usesHealthCalories !== hadHealthCalories,
    startedAtMs,
    energy:
      durationSec > 0 || typedCalories !== null
        ? calculateMachineEnergy({ type, durationSec, typedCalories, healthCalories }, snapshot)
        : null,
    /** Null when the health store has none, or typed calories take precedence. */
    offeredCalories: typedCalories === null ? offeredCalories : null,
    usesHealthCalories,
    setUsesHealthCalories,
    submit,
  };
}

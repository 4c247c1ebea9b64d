/** The machine workout form: its rules, and the workout or changes that it produces. */
import { z } from 'zod/v3';

import { calculateBeersEarned } from './beers';
import { getUtcOffsetMin } from './calendar';
import { calculateMachineCalories } from './calories';
import {
  MACHINE_TYPES,
  UNTRACKED_WORKOUT_FIELDS,
  type DistanceUnit,
  type MachineType,
  type ProfileSnapshot,
  type Workout,
  type WorkoutChanges,
} from './models';
import { createNumberSchema, createOptionalNumberSchema, formatNumberInput } from './numberInput';
import { notesSchema } from './text';
import { convertMetresToUnit, convertUnitToMetres } from './units';

export const MAX_MACHINE_DISTANCE_M = 200_000;
export const MAX_MACHINE_DURATION_MIN = 600;

/** The date picker reaches years that the server refuses. */
const MIN_START_MS = Date.UTC(1980, 0, 1);

export const durationMinSchema = z
  .string()
  // "1:05" is ambiguous: it can mean hours and minutes, or minutes and seconds.
  .refine((text) => !text.includes(':'), 'Enter the time in minutes, such as 20.5.')
  .pipe(
    createNumberSchema({
      min: 1,
      max: MAX_MACHINE_DURATION_MIN,
      message: `Enter a time between 1 and ${MAX_MACHINE_DURATION_MIN} minutes.`,
    }),
  );

export const typedCaloriesSchema = createOptionalNumberSchema({
  min: 0,
  max: 5000,
  isInteger: true,
  message: 'Enter a whole number from 0 to 5,000.',
});

export function createMachineSchema(unit: DistanceUnit, getNowMs: () => number) {
  const maxDistance = convertMetresToUnit(MAX_MACHINE_DISTANCE_M, unit);
  return z.object({
    type: z.enum(MACHINE_TYPES),
    /** Null until a start is picked, which means that the workout has just ended. */
    startedAtMs: z
      .number()
      .nullable()
      .refine((ms) => ms === null || ms >= MIN_START_MS, 'Pick a more recent start.')
      .refine((ms) => ms === null || ms <= getNowMs(), 'Pick a start that has passed.'),
    durationMin: durationMinSchema,
    distance: createOptionalNumberSchema({
      min: 0,
      max: maxDistance,
      message: `Enter up to ${Math.floor(maxDistance)} ${unit}.`,
    }),
    calories: typedCaloriesSchema,
    notes: notesSchema,
  });
}

export type MachineFormValues = z.input<ReturnType<typeof createMachineSchema>>;

export const EMPTY_MACHINE_FORM: MachineFormValues = {
  type: 'treadmill',
  startedAtMs: null,
  durationMin: '',
  distance: '',
  calories: '',
  notes: '',
};

/** What the user entered, in stored units. */
export interface MachineEntry {
  type: MachineType;
  startedAtMs: number;
  durationSec: number;
  distanceM: number | null;
  typedCalories: number | null;
  healthCalories: number | null;
  notes: string | null;
}

export function convertMinutesToSeconds(durationMin: number): number {
  return Math.round(durationMin * 60);
}

export function convertTypedDistance(distance: number | null, unit: DistanceUnit): number | null {
  return distance === null ? null : Math.round(convertUnitToMetres(distance, unit));
}

export function createMachineForm(workout: Workout, type: MachineType, unit: DistanceUnit) {
  const { distanceM } = workout;
  return {
    type,
    startedAtMs: workout.startedAtMs,
    durationMin: formatNumberInput(workout.durationSec / 60, 2),
    distance: distanceM === null ? '' : formatNumberInput(convertMetresToUnit(distanceM, unit), 3),
    calories: workout.caloriesSource === 'machine' ? String(workout.calories) : '',
    notes: workout.notes ?? '',
  } satisfies MachineFormValues;
}

type Energy = Pick<Workout, 'calories' | 'caloriesSource' | 'beersEarned'>;

/** Typed calories come first, then the health store's, then the estimate. */
export function calculateMachineEnergy(
  entry: Pick<MachineEntry, 'type' | 'durationSec' | 'typedCalories' | 'healthCalories'>,
  snapshot: ProfileSnapshot,
): Energy {
  const { type, durationSec, typedCalories, healthCalories } = entry;
  const calories =
    typedCalories ?? healthCalories ?? calculateMachineCalories(type, durationSec, snapshot);
  const untypedSource = healthCalories === null ? 'computed' : 'health';
  return {
    calories,
    caloriesSource: typedCalories === null ? untypedSource : 'machine',
    beersEarned: calculateBeersEarned(calories, snapshot.beerKcalSnapshot),
  };
}

function getTimes({ startedAtMs, durationSec }: MachineEntry) {
  return { startedAtMs, endedAtMs: startedAtMs + durationSec * 1000, durationSec };
}

export function createMachineWorkout(
  id: string,
  entry: MachineEntry,
  snapshot: ProfileSnapshot,
): Workout {
  return {
    id,
    type: entry.type,
    origin: 'manual',
    ...getTimes(entry),
    utcOffsetMin: getUtcOffsetMin(entry.startedAtMs),
    distanceM: entry.distanceM,
    ...calculateMachineEnergy(entry, snapshot),
    ...snapshot,
    notes: entry.notes,
    ...UNTRACKED_WORKOUT_FIELDS,
  };
}

/**
 * Only what differs from `workout`, so edits from two phones merge. Fields that depend on each
 * other change together. The workout keeps its snapshots and its UTC offset.
 */
export function getMachineChanges(
  workout: Workout,
  entry: MachineEntry,
  unit: DistanceUnit,
): WorkoutChanges {
  const stored = createMachineForm(workout, entry.type, unit);
  const edited = createMachineForm({ ...workout, ...entry }, entry.type, unit);
  const energy = calculateMachineEnergy(entry, workout);
  const isTimeChanged =
    entry.startedAtMs !== workout.startedAtMs || entry.durationSec !== workout.durationSec;
  const isEnergyChanged =
    energy.calories !== workout.calories || energy.caloriesSource !== workout.caloriesSource;

  return {
    ...(entry.type !== workout.type && { type: entry.type }),
    ...(isTimeChanged && getTimes(entry)),
    ...(edited.distance !== stored.distance && { distanceM: entry.distanceM }),
    ...(isEnergyChanged && energy),
    ...(entry.notes !== workout.notes && { notes: entry.notes }),
  };
}

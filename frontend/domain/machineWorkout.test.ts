import { SNAPSHOT } from '../test/tracks';
import {
  calculateMachineEnergy,
  createMachineSchema,
  createMachineWorkout,
  durationMinSchema,
  EMPTY_MACHINE_FORM,
  getMachineChanges,
  type MachineEntry,
} from './machineWorkout';

const NOW_MS = Date.parse('2027-01-14T18:00:00Z');

const ENTRY: MachineEntry = {
  type: 'rowing',
  startedAtMs: NOW_MS - 3_600_000,
  durationSec: 1200,
  distanceM: null,
  typedCalories: null,
  healthCalories: null,
  notes: null,
};

test.each([
  ['machine', 300, 250, 300],
  ['machine', 0, 250, 0],
  ['health', null, 250, 250],
  ['computed', null, null, 196],
])(
  'the source is %s for typed %s and health %s',
  (caloriesSource, typedCalories, healthCalories, calories) => {
    const energy = calculateMachineEnergy({ ...ENTRY, typedCalories, healthCalories }, SNAPSHOT);
    expect(energy).toMatchObject({ caloriesSource, calories });
  },
);

test.each([
  ['startedAtMs', NOW_MS + 60_000],
  ['startedAtMs', Date.UTC(1899, 0, 14)],
  ['durationMin', '0'],
  ['durationMin', '601'],
  ['distance', '125'],
  ['calories', '5001'],
])('refuses %s of %s', (field, value) => {
  const values = { ...EMPTY_MACHINE_FORM, durationMin: '20', [field]: value };
  const { error } = createMachineSchema('mi', () => NOW_MS).safeParse(values);
  expect(error?.issues.map((issue) => issue.path[0])).toEqual([field]);
});

test('asks for minutes when the duration is typed as a clock time', () => {
  expect(durationMinSchema.safeParse('20:30').error?.issues).toMatchObject([
    { message: 'Enter the time in minutes, such as 20.5.' },
  ]);
});

test('clearing an override recomputes with the stored snapshot', () => {
  const workout = createMachineWorkout('id', { ...ENTRY, typedCalories: 300 }, SNAPSHOT);

  expect(getMachineChanges(workout, ENTRY, 'km')).toEqual({
    calories: 196,
    caloriesSource: 'computed',
    beersEarned: 1,
  });
});

test('editing the notes changes nothing else', () => {
  const workout = createMachineWorkout('id', ENTRY, SNAPSHOT);

  expect(getMachineChanges(workout, { ...ENTRY, notes: 'Easy' }, 'km')).toEqual({ notes: 'Easy' });
});

test('rounding a distance for display in miles does not change it', () => {
  const workout = createMachineWorkout('id', { ...ENTRY, distanceM: 5001 }, SNAPSHOT);

  expect(getMachineChanges(workout, { ...ENTRY, distanceM: 5000 }, 'mi')).toEqual({});
});

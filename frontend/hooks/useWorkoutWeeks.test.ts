import { act, waitFor } from '@testing-library/react-native';

import { createInMemoryApi } from '../dev/inMemoryApi';
import { upsertWorkouts } from '../services/database/workouts';
import { buildWorkout } from '../test/records';
import { renderAccountHook } from '../test/renderAccountHook';
import { createSignedInPhone } from '../test/testPhone';
import { useWorkoutWeeks } from './useWorkoutWeeks';

const WEEK_MS = 7 * 86_400_000;

/** Each workout earns one beer. A page holds 40 workouts. */
async function renderWeeks(weekCount: number, workoutsPerWeek: number) {
  const phone = await createSignedInPhone(createInMemoryApi());
  const workouts = Array.from({ length: weekCount * workoutsPerWeek }, (_, index) =>
    buildWorkout({
      startedAtMs: Date.UTC(2027, 0, 12) - (index % weekCount) * WEEK_MS,
      beersEarned: 1,
    }),
  );
  await phone.account.database.write((sql) => upsertWorkouts(sql, workouts));

  const { result } = renderAccountHook(phone, () => useWorkoutWeeks('all'));
  await waitFor(() => expect(result.current.isLoading).toBe(false));
  return { result, store: phone.account.store };
}

test('withholds the week that a page ends in', async () => {
  const { result } = await renderWeeks(5, 12);
  expect(result.current.weeks.map((week) => week.beersEarned)).toEqual([12, 12, 12]);
});

test('totals a week that is longer than a page', async () => {
  const { result } = await renderWeeks(1, 90);
  expect(result.current.weeks).toMatchObject([{ beersEarned: 90 }]);
});

test('loads the next page even when a sync refreshes the list meanwhile', async () => {
  const { result, store } = await renderWeeks(5, 12);
  act(() => result.current.loadMore());
  act(() => store.emit({ kind: 'workout', source: 'sync' }));
  await waitFor(() => expect(result.current.weeks).toHaveLength(5));
});

import { act, screen } from '@testing-library/react-native';

import type { Workout } from '../domain/models';
import { pressButton } from '../test/interactions';
import { buildWorkout } from '../test/records';
import { renderApp } from '../test/renderApp';

function renderWithWorkouts(workouts: Partial<Workout>[], units: 'km' | 'mi' = 'km') {
  return renderApp({
    profile: { units },
    async prepare({ account }) {
      for (const workout of workouts) await account.store.createWorkout(buildWorkout(workout));
    },
  });
}

test('sums the beers of this week only', async () => {
  await renderWithWorkouts([
    { startedAtMs: Date.parse('2027-01-10T12:00:00Z'), beersEarned: 7 },
    { startedAtMs: Date.parse('2027-01-11T12:00:00Z'), beersEarned: 1.5 },
    { startedAtMs: Date.parse('2027-01-14T12:00:00Z'), beersEarned: 3 },
  ]);

  expect(await screen.findByText('4.5 beers')).toBeVisible();
});

test('shows distances in miles', async () => {
  await renderWithWorkouts([{ distanceM: 5250 }], 'mi');

  expect(await screen.findByText('1 workout · 3.26 mi · 462 kcal')).toBeVisible();
});

test('starts a new week when the app returns on Monday', async () => {
  const { controls } = await renderWithWorkouts([{ beersEarned: 3 }]);
  await screen.findByText('3.0 beers');

  act(() => {
    controls.foreground.setValue(false);
    controls.clock.setNow(Date.parse('2027-01-18T12:00:00Z'));
    controls.foreground.setValue(true);
  });

  expect(await screen.findByText('Your week starts with one workout')).toBeVisible();
});

test('offers the way back to a run in progress', async () => {
  await renderApp();
  await pressButton('Start run');
  await pressButton('Start');

  await pressButton(/Minimise/);

  expect(await screen.findByRole('button', { name: 'Back to run' })).toBeVisible();
});

import { fireEvent, screen } from '@testing-library/react-native';

import type { Workout } from '../domain/models';
import { pressButton } from '../test/interactions';
import { buildWorkout } from '../test/records';
import { renderApp } from '../test/renderApp';

const THIS_WEEK = { startedAtMs: Date.parse('2027-01-12T12:00Z'), beersEarned: 3 };
const LAST_WEEK = { startedAtMs: Date.parse('2027-01-05T12:00Z'), beersEarned: 1.5 };
const OCTOBER = { startedAtMs: Date.parse('2026-10-20T12:00Z'), beersEarned: 7 };

async function openProgress(...workouts: Partial<Workout>[]) {
  await renderApp({
    prepare: async ({ account }) => {
      for (const workout of workouts) {
        await account.store.createWorkout(buildWorkout(workout));
      }
      await account.sync.syncNow();
    },
  });
  await pressButton(/Earned this week/);
}

describe('Progress', () => {
  it('invites a first run when there are no workouts', async () => {
    await openProgress();

    expect(await screen.findByText('Your progress starts here')).toBeOnTheScreen();
  });

  it('sums by month', async () => {
    await openProgress(THIS_WEEK, LAST_WEEK, OCTOBER);

    fireEvent.press(await screen.findByRole('radio', { name: 'Month' }));

    expect(await screen.findByRole('radio', { name: 'Earned: 4.5 beers' })).toBeOnTheScreen();
  });

  it('charts the chosen total', async () => {
    await openProgress(THIS_WEEK);

    fireEvent.press(await screen.findByRole('radio', { name: /^Time/ }));

    expect(screen.getByLabelText('Time by week')).toHaveAccessibilityValue({
      text: 'This week: 30 min',
    });
  });

  it('selects a bar through the screen reader', async () => {
    await openProgress(THIS_WEEK, LAST_WEEK);
    const chart = await screen.findByLabelText('Beers by week');

    fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

    expect(chart).toHaveAccessibilityValue({ text: 'Last week: 1.5 beers' });
  });

  it('steps back past the first page and stops at the first workout', async () => {
    await openProgress(THIS_WEEK, OCTOBER);

    for (let stepCount = 0; stepCount < 12; stepCount += 1) {
      await pressButton('Previous week');
    }

    expect(await screen.findByRole('radio', { name: 'Earned: 7.0 beers' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Previous week' })).toBeDisabled();
  });
});

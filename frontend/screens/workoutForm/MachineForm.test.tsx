import { fireEvent, screen } from '@testing-library/react-native';

import { listOperations } from '../../services/database/outbox';
import { getLatestWorkout } from '../../services/database/workouts';
import type { Account } from '../../services/session/account';
import {
  doublePressButton,
  pressButton,
  typeInto,
  waitForTabTransition,
} from '../../test/interactions';
import { renderApp } from '../../test/renderApp';
import { listLocalWorkouts } from '../../test/testPhone';

async function saveWorkout(account: Account) {
  await pressButton('Save workout');
  await screen.findByRole('heading', { name: 'History' });
  await waitForTabTransition();
  return account.database.read(getLatestWorkout);
}

test('previews the beers of the estimate while typing', async () => {
  await renderApp();
  await pressButton('Add workout');

  await typeInto('Duration', '30');

  expect(await screen.findByText('378 kcal earns')).toBeVisible();
  expect(screen.getByText('2.5 beers')).toBeVisible();
});

test('a workout without a picked start ends now', async () => {
  const { account } = await renderApp();
  await pressButton('Add workout');
  await typeInto('Duration', '30');

  expect((await saveWorkout(account))?.endedAtMs).toBe(Date.parse('2027-01-14T18:05:00Z'));
});

test.each(['3.1', '3,1'])('N2: stores %s mi as 4,989 m', async (text) => {
  const { account } = await renderApp({ profile: { units: 'mi' } });
  await pressButton('Add workout');
  await typeInto('Duration', '30');
  await typeInto('Distance', text);

  expect((await saveWorkout(account))?.distanceM).toBe(4989);
});

test('N2: 3.1 mi reopens as typed, and saving again queues no change', async () => {
  const { account } = await renderApp({
    profile: { units: 'mi' },
    prepare: ({ controls }) => controls.network.setValue(false),
  });
  await pressButton('Add workout');
  await typeInto('Duration', '30');
  await typeInto('Distance', '3,1');
  await saveWorkout(account);
  const operationsBefore = await account.database.read(listOperations);

  await pressButton(/Treadmill/);
  await pressButton('Edit');
  expect(await screen.findByLabelText('Distance')).toHaveDisplayValue('3.1');
  await pressButton('Save changes');
  await screen.findByRole('button', { name: 'Edit' });

  expect(await account.database.read(listOperations)).toEqual(operationsBefore);
});

test("uses the health store's calories when the runner accepts them", async () => {
  const { account } = await renderApp({
    prepare: ({ controls }) => {
      const endMs = controls.clock.getNowMs();
      controls.health.setPermission('granted');
      controls.health.addWorkouts([
        {
          id: 'watch',
          type: 'treadmill',
          startMs: endMs - 1_800_000,
          endMs,
          durationSec: 1800,
          distanceM: null,
          calories: 310,
        },
      ]);
    },
  });
  await pressButton('Add workout');
  await typeInto('Duration', '30');

  fireEvent.press(await screen.findByRole('switch', { name: 'Use 310 kcal' }));

  expect(await saveWorkout(account)).toMatchObject({ calories: 310, caloriesSource: 'health' });
});

test('shows a failed save and keeps what was typed', async () => {
  const { sqlite } = await renderApp();
  await pressButton('Add workout');
  await typeInto('Duration', '30');
  sqlite.setWriteFailure(true);

  await pressButton('Save workout');

  expect(await screen.findByText(/That didn’t save/)).toBeVisible();
  expect(screen.getByLabelText('Duration')).toHaveDisplayValue('30');
});

test('asks before closing a form with typed text', async () => {
  await renderApp();
  await pressButton('Add workout');
  await typeInto('Duration', '30');

  await pressButton('Close');

  expect(await screen.findByText('Leave without saving?')).toBeVisible();
});

test('stores one workout on a double tap of Save', async () => {
  const { account } = await renderApp();
  await pressButton('Add workout');
  await typeInto('Duration', '30');

  await doublePressButton('Save workout');

  await screen.findByRole('heading', { name: 'History' });
  await waitForTabTransition();
  expect(await listLocalWorkouts(account)).toHaveLength(1);
});

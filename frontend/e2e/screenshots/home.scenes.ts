import { START_TIME_MS } from '../../dev/standIns/clock';
import { expect, test } from '../support/scenes';

const DAY_MS = 86_400_000;

test('home, empty', async ({ page, phone, account, captureScene }) => {
  await phone.signIn(account);
  await expect(page.getByText(/No workouts yet/)).toBeVisible();
  await expect(page.getByText('Data provided by Untappd')).toBeVisible();
  await captureScene('home-empty');
});

test('home, filled', async ({ page, phone, account, captureScene }) => {
  await account.createRun({ startedAtMs: START_TIME_MS - 3_600_000 });
  await account.createMachineWorkout({ startedAtMs: START_TIME_MS - 2 * DAY_MS, calories: 236 });
  await phone.signIn(account);
  await expect(page.getByText('4.5 beers')).toBeVisible();
  await captureScene('home-filled', { includeSmall: true });
});

test('home, large numbers', async ({ page, phone, account, captureScene }) => {
  await account.updateProfile({ units: 'mi' });
  for (const ageDays of [1, 2, 3]) {
    await account.createMachineWorkout({
      type: 'elliptical',
      startedAtMs: START_TIME_MS - ageDays * DAY_MS,
      durationSec: 35_700,
      distanceM: 199_000,
      calories: 5000,
    });
  }
  await phone.signIn(account);
  await expect(page.getByText('99.0 beers')).toBeVisible();
  await captureScene('home-large-numbers', { includeSmall: true });
});

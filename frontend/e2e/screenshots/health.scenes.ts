import { START_TIME_MS } from '../../dev/standIns/clock';
import { pressAddMenuRow } from '../support/navigation';
import { expect, test } from '../support/scenes';

const HOUR_MS = 3_600_000;

test('import from health', async ({ page, phone, account, captureScene }) => {
  const { health, foreground } = phone.controls;
  await account.createMachineWorkout({ startedAtMs: START_TIME_MS - 29 * HOUR_MS });
  await account.createMachineWorkout({
    type: 'treadmill',
    startedAtMs: START_TIME_MS - 74 * HOUR_MS,
    durationSec: 1800,
    caloriesSource: 'computed',
  });
  await phone.signIn(account);
  await page.getByRole('tab', { name: 'History' }).click();

  async function openImport() {
    await page.getByRole('button', { name: 'Add or import' }).click();
    await page.getByRole('button', { name: 'Import from Health' }).click();
  }

  async function captureAfterReturn(name: string, expectedText: string, includeSmall = false) {
    await foreground.setValue(false);
    await foreground.setValue(true);
    await expect(page.getByText(expectedText)).toBeVisible();
    await captureScene(`import-health-${name}`, { includeSmall });
  }

  await openImport();
  await captureAfterReturn('connect', 'Your watch earns beers too');
  await health.setPermission('unavailable');
  await captureAfterReturn('unavailable', 'Apple Health isn’t available');
  await health.setPermission('denied');
  await captureAfterReturn('denied', 'Apple Health isn’t connected');
  await health.setPermission('granted');
  await health.setFailure('read');
  await captureAfterReturn('error', 'We couldn’t read Apple Health');
  await health.setFailure(null);
  await captureAfterReturn('empty', 'No workouts to import');
  await health.addSampleWorkouts();
  await captureAfterReturn('filled', 'Ready to import', true);

  await page.getByRole('button', { name: 'Import 3 workouts' }).click();
  await expect(page.getByText('Imported 3 workouts')).toBeVisible();
  await openImport();
  await captureAfterReturn('up-to-date', 'You’re up to date');
});

test('import from health during a restore', async ({ page, phone, account, captureScene }) => {
  await page.route('**/workouts?*', () => undefined);
  await phone.controls.health.setPermission('granted');
  await phone.signIn(account);
  await pressAddMenuRow(page, 'Import from Health');
  await expect(page.getByText('Your history is still arriving')).toBeVisible();
  await captureScene('import-health-restoring');
});

test('add workout with health calories', async ({ page, phone, account, captureScene }) => {
  const times = { startMs: START_TIME_MS - HOUR_MS / 2, endMs: START_TIME_MS, durationSec: 1800 };
  await phone.controls.health.setPermission('granted');
  await phone.controls.health.addWorkouts([
    { ...times, id: 'watch', type: 'treadmill', distanceM: null, calories: 342 },
  ]);
  await phone.signIn(account);
  await page.getByRole('button', { name: 'Add workout' }).click();
  await page.getByLabel('Duration').fill('30');
  await page.getByRole('switch', { name: 'Use 342 kcal' }).click();
  await captureScene('add-workout-health-calories', { includeSmall: true });
});

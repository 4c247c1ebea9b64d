import { START_TIME_MS } from '../../dev/standIns/clock';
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

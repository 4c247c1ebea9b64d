import { START_TIME_MS } from '../dev/standIns/clock';
import type { TestAccount } from './support/account';
import { deleteWorkout } from './support/forms';
import { openProgress } from './support/navigation';
import type { Phone } from './support/phone';
import { finishRun, getButton, saveRun, startRun } from './support/run';
import { expect, test } from './support/test';

const DAY_MS = 86_400_000;

async function openRestoredRunOffline(phone: Phone, account: TestAccount) {
  const { page } = phone;
  await account.createRun();
  await phone.signIn(account);
  const row = page.getByRole('button', { name: /Afternoon run/ });
  await expect(row).toBeVisible();
  await phone.controls.network.setValue(false);
  await row.click();
  await expect(page.getByText('You’re offline. Splits and charts')).toBeVisible();
}

test('a forgotten finish is cut from the saved run', async ({ page, phone, account, database }) => {
  await phone.signIn(account);
  await startRun(phone);
  await phone.controls.location.run({ durationSec: 1800, speedKmh: 10.5, batchSize: 600 });
  await phone.controls.location.run({ durationSec: 420, speedKmh: 45, batchSize: 600 });
  await finishRun(phone);
  await expect(page.getByText('Finish where you stopped, at 18:35?')).toBeVisible();
  await expect(page.getByLabel('Time: 37:00')).toBeVisible();
  await phone.expectAccessible();

  await page.getByRole('button', { name: 'Finish at 18:35' }).click();

  await expect(page.getByLabel('Time: 30:00')).toBeVisible();
  await expect(page.getByLabel('Avg pace /km: 5:43')).toBeVisible();
  await saveRun(phone);
  await expect
    .poll(() =>
      database.query('SELECT duration_sec FROM workouts WHERE user_id = $1', [account.id]),
    )
    .toEqual([{ duration_sec: 1800 }]);
});

test('a restored run downloads its splits and charts', async ({ page, phone, account }) => {
  await openRestoredRunOffline(phone, account);
  await expect(page.getByTestId('map-path').first()).toBeVisible();

  await phone.controls.network.setValue(true);

  await expect(page.getByLabel(/^km \d: \d:\d\d per km/)).toHaveCount(5);
  await page.getByRole('slider', { name: 'Elevation chart' }).click();
  await expect(page.getByText(/^\d+ m at \d\.\d\d km$/)).toBeVisible();
  await phone.expectAccessible();
});

test('the actions of Workout detail stay still while its charts load', async ({
  page,
  phone,
  account,
}) => {
  await openRestoredRunOffline(phone, account);
  const getActionBoxes = () =>
    Promise.all(
      ['Delete workout', 'Export GPX', 'Share'].map((name) => getButton(page, name).boundingBox()),
    );
  const expectedBoxes = await getActionBoxes();

  await phone.controls.network.setValue(true);

  await expect(page.getByLabel('Pace chart')).toBeVisible();
  expect(await getActionBoxes()).toEqual(expectedBoxes);
});

test('personal bests follow a restore and a delete', async ({ page, phone, account }) => {
  await account.createRun({ startedAtMs: START_TIME_MS - DAY_MS, best5kSec: 1500 });
  await account.createRun({ startedAtMs: START_TIME_MS - 7 * DAY_MS, best5kSec: 1680 });
  await phone.signIn(account);
  await openProgress(page);
  const best5k = page.getByRole('button', { name: /Fastest 5 km/ });
  await expect(best5k).toContainText('25:00');
  await phone.expectAccessible();

  await best5k.click();
  await deleteWorkout(page);

  await expect(best5k).toContainText('28:00');
  await expect(page.getByRole('radio', { name: 'Earned: 0 beers' })).toBeVisible();
});

test('a tap on a bar selects its period', async ({ page, phone, account }) => {
  await account.createMachineWorkout({ startedAtMs: Date.parse('2023-06-01T12:00Z') });
  await phone.signIn(account);
  await openProgress(page);
  await page.getByRole('radio', { name: 'Year' }).click();
  const chart = page.getByRole('slider', { name: 'Beers by year' });
  await expect(chart).toHaveAttribute('aria-valuetext', 'This year: 0 beers');

  await chart.click({ position: { x: 20, y: 100 } });

  await expect(chart).toHaveAttribute('aria-valuetext', '2023: 2.0 beers');
});

import type { Page } from '@playwright/test';

import {
  finishRun,
  getButton,
  getMetric,
  openRunSetup,
  recordRun,
  saveRun,
  startRun,
} from './support/run';
import { expect, test } from './support/test';

async function readDistanceKm(page: Page): Promise<number> {
  const label = await getMetric(page, 'Distance').getAttribute('aria-label');
  return Number(label?.match(/[\d.]+/)?.[0]);
}

test('acceptance check 2: run is saved with beers', async ({ page, phone, account, database }) => {
  await phone.signIn(account);
  await recordRun(phone, { durationSec: 1800, speedKmh: 10.5 });
  await expect(getMetric(page, 'kcal: 462')).toBeVisible();
  await expect(page.getByRole('heading', { name: '3.0 beers' })).toBeVisible();

  await saveRun(phone);
  await expect(page.getByRole('button', { name: /Evening run.*3\.0 beers/ })).toBeVisible();

  const readStoredRuns = () =>
    database.query(
      `SELECT duration_sec, calories, beers_earned::float8, point_count > 400 AS has_points,
              point_count = (SELECT sum(cardinality(lats)) FROM track_chunks
                             WHERE workout_id = workouts.id) AS has_every_point
       FROM workouts WHERE user_id = $1`,
      [account.id],
    );
  await expect.poll(readStoredRuns).toEqual([
    {
      duration_sec: 1800,
      calories: 462,
      beers_earned: 3,
      has_points: true,
      has_every_point: true,
    },
  ]);
});

test('acceptance check 3: pause adds nothing', async ({ page, phone, account }) => {
  await phone.signIn(account);
  await startRun(phone);
  await phone.controls.location.run({ durationSec: 300, speedKmh: 12 });
  await getButton(page, 'Pause').click();
  await expect(page.getByText('Paused', { exact: true })).toBeVisible();
  await expect(getMetric(page, 'Distance: 1.00 km')).toBeVisible();
  await phone.expectAccessible();

  await phone.controls.location.run({ durationSec: 120, speedKmh: 6 });
  await getButton(page, 'Resume').click();
  await expect(getButton(page, 'Pause')).toBeVisible();
  await phone.controls.location.run({ durationSec: 30, speedKmh: 12 });

  await expect(getMetric(page, 'Time: 5:30')).toBeVisible();
  await expect(getMetric(page, 'Distance: 1.10 km')).toBeVisible();
});

test('acceptance check 4: poor GPS points are dropped', async ({ page, phone, account }) => {
  const { location } = phone.controls;
  await phone.signIn(account);
  await startRun(phone);
  await location.run({ durationSec: 150, speedKmh: 12 });
  for (let second = 0; second < 5; second++) {
    await location.jump({ northM: 100 });
    await location.run({ durationSec: 1, speedKmh: 12 });
  }
  await location.run({ durationSec: 145, speedKmh: 12 });

  await expect(getMetric(page, 'Time: 5:00')).toBeVisible();
  expect(await readDistanceKm(page)).toBeLessThanOrEqual(1);
  expect(await readDistanceKm(page)).toBeGreaterThanOrEqual(0.97);
});

test('acceptance check 8: location denied blocks runs', async ({ page, phone, account }) => {
  await phone.controls.location.setPermission('denied');
  await phone.signIn(account);
  await getButton(page, 'Start run').click();

  await expect(page.getByRole('heading', { name: 'Location access is off' })).toBeVisible();
  await expect(getButton(page, 'Start')).toHaveCount(0);
  await phone.expectAccessible();
  await getButton(page, 'Open settings').click();
  await expect
    .poll(() => phone.controls.location.getStatus())
    .toMatchObject({
      settingsOpenCount: 1,
    });
});

test('Run setup warns about the battery', async ({ page, phone, account }) => {
  await phone.signIn(account);

  await openRunSetup(phone);

  await expect(page.getByText(/drain your battery/)).toBeVisible();
  await phone.expectAccessible();
});

test('a short press on the finish button does not finish', async ({ page, phone, account }) => {
  await phone.signIn(account);
  await startRun(phone);

  await getButton(page, 'Hold to finish').click({ delay: 100 });
  await phone.controls.location.run({ durationSec: 60 });
  await expect(getMetric(page, 'Time: 1:00')).toBeVisible();
  await expect(getButton(page, 'Pause')).toBeVisible();
});

test('a run survives a kill while recording and on its summary', async ({
  page,
  phone,
  account,
}) => {
  await phone.signIn(account);
  await startRun(phone);
  await phone.controls.location.run({ durationSec: 1200 });
  await phone.kill();
  await phone.controls.clock.advance(10 * 60_000);
  await phone.launch();

  await expect(page.getByRole('heading', { name: 'Resume or finish?' })).toBeVisible();
  await expect(getMetric(page, 'Time: 20:00')).toBeVisible();
  await getButton(page, 'Resume run').click();
  await expect(getButton(page, 'Pause')).toBeVisible();
  await phone.controls.location.run({ durationSec: 600 });
  await finishRun(phone);

  await phone.relaunch();
  await expect(getMetric(page, 'Time: 30:00')).toBeVisible();
  await expect(getMetric(page, 'kcal: 462')).toBeVisible();
  await expect(getButton(page, 'Save')).toBeVisible();
});

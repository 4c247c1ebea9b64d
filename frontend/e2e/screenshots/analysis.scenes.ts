import type { Page } from '@playwright/test';

import { START_TIME_MS } from '../../dev/standIns/clock';
import type { TestAccount } from '../support/account';
import { finishRun, getButton, recordRun, startRun } from '../support/run';
import { expect, test } from '../support/scenes';
import { breakDatabase, stallDatabaseReads, waitForSync } from './databaseFaults';

const DAY_MS = 86_400_000;
const HOUSE_LAGER = { brewery: null, servingMl: 330, abv: 4.8, externalId: null };

async function scrollToText(page: Page, text: string) {
  await page
    .getByText(text, { exact: true })
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

async function createHistory(account: TestAccount) {
  const distancesM = [5250, 8200, 5250, 10_400, 6100, 7300, 5250, 12_600];
  for (let index = 0; index < 40; index += 1) {
    const startedAtMs = START_TIME_MS - Math.round(1 + index ** 1.55) * DAY_MS;
    const distanceM = distancesM[index % distancesM.length] ?? 5250;
    await (index % 5 === 4
      ? account.createMachineWorkout({ startedAtMs, type: 'bike', distanceM: 14_000 })
      : account.createRun({
          startedAtMs,
          distanceM,
          durationSec: Math.round(distanceM * (0.32 + ((index * 7) % 11) / 200)),
        }));
  }
}

test('run summary', async ({ page, phone, account, captureScene }) => {
  await account.updateProfile({
    favouriteBeer: { ...HOUSE_LAGER, name: 'House Lager', kcalPerServing: 150 },
  });
  await phone.controls.health.setPermission('granted');
  await phone.controls.health.setWatchWorn(true);
  await phone.signIn(account);
  await startRun(phone);
  for (const speedKmh of [10, 10.8, 10.1, 11.4, 10.2, 10.5]) {
    await phone.controls.location.run({ durationSec: 300, speedKmh, batchSize: 300 });
  }
  await finishRun(phone);
  await expect(page.getByLabel(/^Avg bpm/)).toBeVisible();
  await captureScene('run-summary', { includeSmall: true });

  await scrollToText(page, 'Pace');
  await captureScene('run-summary-charts', { includeSmall: true });

  await getButton(page, 'Discard').click();
  await captureScene('run-summary-discard');
  await getButton(page, 'Cancel').click();

  await breakDatabase(page, 'write');
  await getButton(page, 'Save').click();
  await expect(page.getByText('Your run is still here')).toBeVisible();
  await captureScene('run-summary-save-failed', { includeSmall: true });
});

test('run summary with a forgotten finish', async ({ page, phone, account, captureScene }) => {
  await account.createRun({ distanceM: 5250, durationSec: 1860 });
  await phone.signIn(account);
  await startRun(phone);
  await phone.controls.location.run({ durationSec: 2220, speedKmh: 11.5, batchSize: 600 });
  await phone.controls.location.stand({ durationSec: 900 });
  await finishRun(phone);
  await captureScene('run-summary-forgotten-finish', { includeSmall: true });

  await getButton(page, 'Finish at 18:42').click();
  await expect(getButton(page, 'Undo')).toBeVisible();
  await captureScene('run-summary-trimmed');

  await scrollToText(page, 'New personal bests');
  await captureScene('run-summary-personal-best');
});

test('run summary while a long run is trimmed', async ({ page, phone, account, captureScene }) => {
  await phone.signIn(account);
  await startRun(phone);
  await phone.controls.location.run({ durationSec: 7200, batchSize: 3600 });
  await phone.controls.location.stand({ durationSec: 360 });
  await finishRun(phone);
  await stallDatabaseReads(page, 2);
  await page.getByRole('button', { name: /^Finish at/ }).click();
  await expect(page.getByLabel('Measuring your run')).toBeVisible();
  await captureScene('run-summary-trimming');
});

test('run summary of a run that is too short', async ({ phone, account, captureScene }) => {
  await phone.signIn(account);
  await recordRun(phone, { durationSec: 40, speedKmh: 10 });
  await captureScene('run-summary-too-short', { includeSmall: true });
});

test('workout detail of a long run', async ({ page, phone, account, captureScene }) => {
  await account.updateProfile({
    units: 'mi',
    favouriteBeer: {
      ...HOUSE_LAGER,
      name: 'Barrel-Aged Imperial Raspberry and Vanilla Milk Stout, Winter Reserve',
      kcalPerServing: 310,
    },
  });
  const route = await account.createRoute();
  await account.createRun({
    startedAtMs: START_TIME_MS - 4.4 * DAY_MS,
    distanceM: 42_300,
    durationSec: 14_523,
    routeId: route.id,
    notes: 'Eight laps of the river loop. Cold start, then perfect. Take one more gel next time.',
  });
  await phone.signIn(account);
  await page.getByRole('button', { name: /Morning run/ }).click();
  await expect(page.getByLabel('Pace chart')).toBeVisible();
  await captureScene('workout-detail-run', { includeSmall: true });

  await getButton(page, 'Open map').click();
  await captureScene('workout-detail-map');
  await getButton(page, 'Close map').click();

  await scrollToText(page, 'Splits');
  await captureScene('workout-detail-splits', { includeSmall: true });

  await page.getByLabel('Pace chart').click();
  await scrollToText(page, 'River loop');
  await captureScene('workout-detail-end', { includeSmall: true });

  await page.getByRole('button', { name: 'Delete workout' }).click();
  await captureScene('workout-detail-delete');
  await getButton(page, 'Cancel').click();

  await page.evaluate(() => {
    window.hopmileFlowBridge.launchApp().device.sharing.shareFile = () => new Promise(() => {});
  });
  await getButton(page, 'Export GPX').click();
  await expect(page.getByLabel('Exporting')).toBeVisible();
  await captureScene('workout-detail-exporting');
});

test('workout detail without its track', async ({ page, phone, account, captureScene }) => {
  await account.createRun({ startedAtMs: START_TIME_MS - 9 * DAY_MS, distanceM: 6000 });
  await account.createRun();
  await phone.signIn(account);
  await page.route('**/points*', () => undefined);
  await page.getByRole('button', { name: /Afternoon run/ }).click();
  await expect(page.getByLabel('Loading splits and charts')).toBeVisible();
  await captureScene('workout-detail-track-loading');

  const states = [
    { name: 'offline', status: null, text: 'You’re offline' },
    { name: 'error', status: 500, text: 'We couldn’t load the splits' },
    { name: 'incomplete', status: 404, text: 'once the phone that recorded' },
  ];
  for (const { name, status, text } of states) {
    await page.route('**/points*', (route) => (status ? route.fulfill({ status }) : route.abort()));
    await phone.relaunch();
    await page.getByRole('button', { name: /Afternoon run/ }).click();
    await expect(page.getByText(text)).toBeVisible();
    await captureScene(`workout-detail-track-${name}`);
  }
});

test('workout detail without a map', async ({ page, phone, account, captureScene }) => {
  const rowing = await account.createMachineWorkout({ distanceM: 4600, avgHr: 142, maxHr: 171 });
  await account.createMachineWorkout({
    type: 'run',
    origin: 'health',
    startedAtMs: START_TIME_MS - 2 * DAY_MS,
    durationSec: 3300,
    distanceM: 9100,
    calories: 760,
    caloriesSource: 'health',
  });
  await phone.signIn(account);
  await page.getByRole('tab', { name: 'History' }).click();
  await page.getByRole('button', { name: /Evening run/ }).click();
  await captureScene('workout-detail-run-without-track', { includeSmall: true });

  await getButton(page, 'Back').click();
  await page.getByRole('button', { name: /Rowing/ }).click();
  await captureScene('workout-detail-machine', { includeSmall: true });

  const editNotes = (notes: string) =>
    page.evaluate(
      async ({ id, changes }) => {
        const account = await window.hopmileFlowBridge.launchApp().session.restore();
        await account?.store.updateWorkout(id, changes);
      },
      { id: rowing.id, changes: { notes } },
    );
  await page.route(`**/workouts/${rowing.id}`, (route) => route.fulfill({ status: 422 }));
  await editNotes('Drag factor 120.');
  await expect(page.getByText('Couldn’t sync. It’s safe')).toBeVisible();
  await captureScene('workout-detail-sync-failed');

  await page.unrouteAll();
  await phone.controls.network.setValue(false);
  await getButton(page, 'Retry').click();
  await expect(page.getByText('Waiting to sync. It’s safe')).toBeVisible();
  await captureScene('workout-detail-sync-pending');

  await account.request('DELETE', `/workouts/${rowing.id}`);
  await phone.controls.network.setValue(true);
  await expect(page.getByText('This workout was deleted')).toBeVisible();
  await captureScene('workout-detail-deleted');
});

test('workout detail before its data', async ({ page, phone, account, captureScene }) => {
  await account.createMachineWorkout();
  await phone.signIn(account);
  const row = page.getByRole('button', { name: /Rowing/ });
  await waitForSync(page);
  await expect(row).toBeVisible();
  await breakDatabase(page, 'read');
  await row.click();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScene('workout-detail-error');

  await stallDatabaseReads(page, 0);
  await getButton(page, 'Try again').click();
  await expect(getButton(page, 'Try again')).toBeHidden();
  await captureScene('workout-detail-loading');
});

test('progress', async ({ page, phone, account, captureScene }) => {
  await createHistory(account);
  await phone.signIn(account);
  await page.getByRole('button', { name: /Earned this week/ }).click();
  await expect(page.getByRole('button', { name: /Fastest 10 km/ })).toBeVisible();
  await captureScene('progress-week', { includeSmall: true });

  await page.getByRole('radio', { name: 'Month' }).click();
  await page.getByRole('radio', { name: /^Distance/ }).click();
  await getButton(page, 'Previous month').click();
  await captureScene('progress-month', { includeSmall: true });

  await page.getByRole('radio', { name: 'Year' }).click();
  await page.getByRole('radio', { name: /^Time/ }).click();
  await getButton(page, 'Previous year').click();
  await captureScene('progress-year', { includeSmall: true });

  await scrollToText(page, 'Longest run');
  await captureScene('progress-personal-bests', { includeSmall: true });

  await breakDatabase(page, 'read');
  await page.getByRole('radio', { name: 'Month' }).click();
  await page.evaluate(() => window.hopmileFlowBridge.launchApp().queryClient.invalidateQueries());
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScene('progress-error');
});

test('progress without workouts', async ({ page, phone, account, captureScene }) => {
  await page.route('**/workouts?*', () => undefined);
  await phone.signIn(account);
  await page.getByRole('button', { name: /Earned this week/ }).click();
  await expect(page.getByText('still downloading')).toBeVisible();
  await captureScene('progress-loading');

  await phone.controls.network.setValue(false);
  await expect(page.getByText('You’re offline')).toBeVisible();
  await captureScene('progress-offline');
  await phone.controls.network.setValue(true);

  await page.unrouteAll();
  await phone.relaunch();
  await page.getByRole('button', { name: /Earned this week/ }).click();
  await expect(page.getByText('Your progress starts here')).toBeVisible();
  await captureScene('progress-empty', { includeSmall: true });
});

import type { Page } from '@playwright/test';

import { START_TIME_MS } from '../../dev/standIns/clock';
import { buildGpx } from '../../test/gpx';
import { createFixes } from '../../test/tracks';
import type { Phone } from '../support/phone';
import { expect, test } from '../support/scenes';
import { swipeLeft } from '../support/swipe';

const getPastMs = (days: number, hours: number) => START_TIME_MS - (days * 24 + hours) * 3_600_000;

async function openHistory(page: Page) {
  await page.getByRole('tab', { name: 'History' }).click();
}

async function importRun(phone: Phone) {
  const { page } = phone;
  const text = buildGpx([createFixes({ durationSec: 1500, startMs: getPastMs(0, 9) })]);
  await phone.controls.filePicker.queueFiles([{ name: 'run.gpx', text }]);
  await page.getByRole('button', { name: 'Add or import' }).click();
  await page.getByRole('button', { name: 'Import GPX' }).click();
  await page.getByRole('button', { name: 'Choose files' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
}

test('history', async ({ page, phone, account, captureScene }) => {
  await account.createRun({ startedAtMs: getPastMs(0, 1) });
  await account.createMachineWorkout({ startedAtMs: getPastMs(2, 0), calories: 236 });
  await account.createRun({
    startedAtMs: getPastMs(4, 10),
    distanceM: 42_195,
    durationSec: 14_712,
  });
  await account.createMachineWorkout({ startedAtMs: getPastMs(6, 0), type: 'bike', calories: 470 });
  await account.createMachineWorkout({
    startedAtMs: getPastMs(8, 0),
    type: 'treadmill',
    distanceM: 4000,
  });
  await account.createRun({ startedAtMs: getPastMs(10, 6), distanceM: 3900, durationSec: 1380 });
  await account.createRun({ startedAtMs: getPastMs(15, 9) });
  await phone.signIn(account);
  await openHistory(page);
  await expect(page.getByRole('heading', { name: 'Last week' })).toBeVisible();
  await captureScene('history-filled', { includeSmall: true });

  await swipeLeft(page.getByRole('button', { name: /Evening run/ }));
  await captureScene('history-swiped');
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await captureScene('history-delete');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await page.getByRole('button', { name: 'Add or import' }).click();
  await captureScene('history-add-menu');
  await page.keyboard.press('Escape');

  await phone.controls.network.setValue(false);
  await importRun(phone);
  await expect(page.getByText('Waiting to sync').last()).toBeVisible();
  await captureScene('history-offline');

  await page.route('**/workouts', (route) =>
    route.fulfill({ status: 422, json: { code: 'invalid_field', message: '', field: null } }),
  );
  await phone.controls.network.setValue(true);
  await expect(page.getByRole('button', { name: 'Retry all' })).toBeVisible();
  await captureScene('history-failed', { includeSmall: true });
});

test('history without workouts', async ({ page, phone, account, captureScene }) => {
  await phone.signIn(account);
  await openHistory(page);
  await expect(page.getByText('No workouts yet', { exact: true })).toBeVisible();
  await captureScene('history-empty', { includeSmall: true });
  await page.getByRole('radio', { name: 'Machines' }).click();
  await captureScene('history-empty-machines');
});

test('history on a new phone', async ({ page, phone, account, captureScene }) => {
  await page.route('**/workouts?*', () => undefined);
  await phone.signIn(account);
  await openHistory(page);
  await expect(page.getByText('Restoring your workouts…')).toBeVisible();
  await captureScene('history-restoring');
});

test('history with an unreadable database', async ({ page, phone, account, captureScene }) => {
  await phone.signIn(account);
  await openHistory(page);
  await expect(page.getByText('No workouts yet', { exact: true })).toBeVisible();
  await page.evaluate(() => {
    const state = window.hopmileFlowBridge.launchApp().session.getState();
    if ('account' in state) state.account.database.read = () => Promise.reject(new Error('I/O'));
  });
  await page.getByRole('radio', { name: 'Runs' }).click();
  await expect(page.getByText('Couldn’t load your workouts')).toBeVisible();
  await captureScene('history-error');
});

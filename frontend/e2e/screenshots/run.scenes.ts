import { getButton, openRunSetup, pressStart, startRun } from '../support/run';
import { expect, test } from '../support/scenes';
import {
  breakDatabase,
  relaunchWithStalledRecovery,
  stallDatabaseReads,
  waitForSync,
} from './databaseFaults';

test('run setup', async ({ page, phone, account, captureScene }) => {
  await account.createRoute({ name: 'River loop' });
  await account.createRoute({ name: 'The long way round past the old brewery' });
  await phone.controls.location.setHasSignal(false);
  await phone.signIn(account);
  await openRunSetup(phone);
  await expect(getButton(page, 'Start anyway')).toBeVisible();
  await captureScene('run-setup-searching', { includeSmall: true });

  await phone.controls.location.setHasSignal(true);
  await page.getByRole('button', { name: /Choose a route/ }).click();
  await expect(page.getByRole('radio', { name: /River loop/ })).toBeVisible();
  await captureScene('run-setup-routes', { includeSmall: true });
  await page.getByRole('radio', { name: /River loop/ }).click();

  await page.getByRole('button', { name: /Set a goal/ }).click();
  await getButton(page, 'Raise goal').click();
  await captureScene('run-setup-goal', { includeSmall: true });
  await getButton(page, 'Set goal').click();
  await captureScene('run-setup-ready', { includeSmall: true });

  await phone.controls.location.setTrackingRefused(true);
  await getButton(page, 'Start').click();
  await expect(page.getByText(/wouldn’t start GPS/)).toBeVisible();
  await captureScene('run-setup-refused');
});

test('run setup without a precise location', async ({ page, phone, account, captureScene }) => {
  await phone.signIn(account);
  for (const permission of ['undetermined', 'denied', 'approximate', 'disabled'] as const) {
    await expect(page.getByText('Earned this week')).toBeVisible();
    await phone.controls.location.setPermission(permission);
    await openRunSetup(phone);
    await expect(getButton(page, 'Add a workout instead')).toBeVisible();
    await captureScene(`run-setup-${permission}`);
    await getButton(page, 'Close').click();
  }
});

test('live run', async ({ page, phone, account, captureScene }) => {
  const { location, health, foreground } = phone.controls;
  await account.updateProfile({ autoPause: true });
  await account.createRoute({ name: 'River loop' });
  await health.setPermission('granted');
  await health.setWatchWorn(true);
  await phone.signIn(account);
  await openRunSetup(phone);
  await page.getByRole('button', { name: /Choose a route/ }).click();
  await page.getByRole('radio', { name: /River loop/ }).click();
  await pressStart(phone);
  await location.run({ durationSec: 1200 });
  await expect(page.getByRole('group', { name: /bpm/ })).toBeVisible();
  await captureScene('live-run', { includeSmall: true });

  await location.setAccuracy(60);
  await location.run({ durationSec: 20 });
  await captureScene('live-run-weak-gps');

  await location.setAccuracy(6);
  await location.stand({ durationSec: 20 });
  await expect(page.getByText('Auto-paused')).toBeVisible();
  await captureScene('live-run-auto-paused');

  await location.setPermission('whileUsing');
  await foreground.setValue(false);
  await foreground.setValue(true);
  await expect(page.getByText(/paused when you left the app/)).toBeVisible();
  await captureScene('live-run-paused-while-using', { includeSmall: true });

  await phone.relaunch();
  await expect(getButton(page, 'Resume run')).toBeEnabled();
  await captureScene('run-recovery', { includeSmall: true });
});

test('live run with a goal and large numbers', async ({ page, phone, account, captureScene }) => {
  await account.updateProfile({ units: 'mi' });
  await phone.signIn(account);
  await openRunSetup(phone);
  await page.getByRole('button', { name: /Set a goal/ }).click();
  await getButton(page, 'Set goal').click();
  await pressStart(phone);
  await phone.controls.location.run({ durationSec: 700 });
  await captureScene('live-run-goal', { includeSmall: true });

  await phone.controls.location.run({ durationSec: 7500, batchSize: 500 });
  await captureScene('live-run-long', { includeSmall: true });
});

test('live run at the start', async ({ phone, account, captureScene }) => {
  await account.updateProfile({ backgroundTracking: false });
  await phone.signIn(account);
  await startRun(phone);
  await phone.controls.location.run({ durationSec: 2 });
  await captureScene('live-run-start');
});

test('live run on a full disk', async ({ page, phone, account, captureScene }) => {
  await phone.signIn(account);
  await startRun(phone);
  await phone.controls.location.run({ durationSec: 600 });
  await breakDatabase(page, 'write');
  await phone.controls.location.run({ durationSec: 30 });
  await expect(page.getByText(/can’t store this run/)).toBeVisible();
  await captureScene('live-run-storage-error', { includeSmall: true });

  await getButton(page, 'Hold to finish').hover();
  await page.mouse.down();
  await expect(getButton(page, 'Resume')).toBeVisible();
  await page.mouse.up();
  await captureScene('live-run-finish-failed', { includeSmall: true });
});

test('live run after the permission is revoked', async ({ page, phone, account, captureScene }) => {
  await phone.signIn(account);
  await startRun(phone);
  await phone.controls.location.run({ durationSec: 600 });
  await phone.controls.location.setPermission('denied');
  await phone.reopen();
  await expect(page.getByText(/precise location to keep recording/)).toBeVisible();
  await captureScene('live-run-permission-revoked', { includeSmall: true });

  await getButton(page, 'Resume').click();
  await expect(page.getByText(/Turn it on in Settings/)).toBeVisible();
  await captureScene('live-run-resume-refused', { includeSmall: true });
});

test('measuring a long run', async ({ page, phone, account, captureScene }) => {
  await phone.signIn(account);
  await waitForSync(page);
  await startRun(phone);
  await phone.controls.location.run({ durationSec: 12_000, batchSize: 1000 });

  // The two reads are the fix count and the first page of fixes.
  await stallDatabaseReads(page, 2);
  await getButton(page, 'Hold to finish').hover();
  await page.mouse.down();
  await expect(page.getByLabel('Measuring your run')).toBeVisible();
  await page.mouse.up();
  await captureScene('live-run-measuring', { includeSmall: true });

  await relaunchWithStalledRecovery(phone);
  await expect(page.getByLabel('Measuring your run').last()).toBeVisible();
  await captureScene('run-recovery-measuring');
});

import type { Page } from '@playwright/test';

import { expect, test } from '../support/scenes';
import { breakDatabase, relaunchWithBrokenDatabase, stallDatabaseReads } from './databaseFaults';

const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name }).click();

/** Opens each screen from Home. */
const SCREENS: Record<string, (page: Page) => Promise<void>> = {
  home: () => Promise.resolve(),
  history: (page) => page.getByRole('tab', { name: 'History' }).click(),
  routes: (page) => page.getByRole('tab', { name: 'Routes' }).click(),
  async share(page) {
    await pressButton(page, /Afternoon run/);
    await pressButton(page, 'Share');
  },
  async 'edit-workout'(page) {
    await pressButton(page, /Afternoon run/);
    await pressButton(page, 'Edit');
  },
  async 'import-health'(page) {
    await pressButton(page, 'Settings');
    await pressButton(page, /Import from Health/);
  },
};

function reloadQueries(page: Page) {
  return page.evaluate(async () => {
    const { queryClient } = window.hopmileFlowBridge.launchApp();
    await queryClient.cancelQueries();
    void queryClient.resetQueries();
  });
}

for (const [name, openScreen] of Object.entries(SCREENS)) {
  test(`${name} while storage is slow or failing`, async ({
    page,
    phone,
    account,
    captureScene,
  }) => {
    await account.createRun();
    await phone.controls.health.setPermission('granted');
    await phone.controls.health.addSampleWorkouts();
    await phone.signIn(account);
    await expect(page.getByText('Afternoon run')).toBeVisible();
    await openScreen(page);

    await stallDatabaseReads(page, 0);
    await reloadQueries(page);
    await expect(page.getByRole('progressbar').first()).toBeVisible();
    await captureScene(`${name}-storage-loading`);

    await breakDatabase(page, 'read');
    await reloadQueries(page);
    await expect(page.getByRole('button', { name: 'Try again' }).first()).toBeVisible();
    await captureScene(`${name}-storage-error`);
  });
}

for (const name of ['share', 'edit-workout']) {
  test(`${name} of a workout that another phone deletes`, async ({
    page,
    phone,
    account,
    captureScene,
  }) => {
    const run = await account.createRun();
    await phone.signIn(account);
    await SCREENS[name]?.(page);
    await account.request('DELETE', `/workouts/${run.id}`);
    await phone.reopen();
    await expect(page.getByRole('heading', { name: 'This workout was deleted' })).toBeVisible();
    await captureScene(`${name}-deleted`);
  });
}

test('a database that cannot open', async ({ page, phone, account, captureScene }) => {
  await phone.signIn(account);
  await relaunchWithBrokenDatabase(phone);
  await expect(page.getByText('Hopmile can’t open your workouts')).toBeVisible();
  await captureScene('launch-storage-error', { includeSmall: true });
});

test('a screen that throws', async ({ page, phone, account, captureScene }) => {
  await phone.signIn(account);
  await page.evaluate(() => {
    window.hopmileFlowBridge.launchApp().device.map.MapView = () => {
      throw new Error('simulated render failure');
    };
  });
  await pressButton(page, 'Start run');
  await expect(page.getByText('Hopmile tripped up')).toBeVisible();
  await captureScene('recovery', { includeSmall: true });
});

test('a form that cannot save', async ({ page, phone, account, captureScene }) => {
  await phone.signIn(account);
  await pressButton(page, 'Add workout');
  await page.getByLabel('Duration').fill('45');
  await breakDatabase(page, 'write');
  await pressButton(page, 'Save workout');
  await expect(page.getByText(/That didn’t save/)).toBeVisible();
  await captureScene('add-workout-save-failed');
});

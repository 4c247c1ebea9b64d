import type { Page } from '@playwright/test';

import { readSignInCode } from './support/account';
import { expect, test } from './support/test';

async function enterSignInCode(page: Page, email: string) {
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  const codeField = page.getByLabel('6-digit code');
  await codeField.waitFor();
  await codeField.fill(await readSignInCode(email));
}

async function signIn(page: Page, email: string) {
  await page.getByLabel('Email').fill(email);
  await enterSignInCode(page, email);
  await expect(page.getByText('Earned this week')).toBeVisible();
}

/** From Home. It ends on History. */
async function addWorkout(page: Page) {
  await page.getByRole('button', { name: 'Add workout' }).click();
  await page.getByRole('radio', { name: 'Rowing' }).click();
  await page.getByLabel('Duration').fill('20');
  await page.getByRole('button', { name: 'Save workout' }).click();
}

async function openSettingsRow(page: Page, name: RegExp) {
  await page.getByRole('tab', { name: 'Home' }).click();
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name }).click();
}

const SELECT_WORKOUTS = 'SELECT id FROM workouts WHERE user_id = $1';

test('a second phone restores the profile, history, routes and maps', async ({
  page,
  phone,
  account,
}) => {
  await account.updateProfile({ units: 'mi' });
  await account.createRun();
  await account.createRoute({ name: 'River loop' });
  await phone.controls.location.setPermission('undetermined');
  await phone.launch();

  await page.getByLabel('Email').fill(account.email);
  await enterSignInCode(page, account.email);
  await expect(page.getByText('Welcome back')).toBeVisible();
  await page.getByRole('button', { name: 'Continue' }).click();

  await page.getByRole('tab', { name: 'Routes' }).click();
  await expect(page.getByText('River loop')).toBeVisible();
  await page.getByRole('tab', { name: 'History' }).click();
  await page.getByRole('button', { name: /Afternoon run.*3\.26 mi/ }).click();
  await expect(page.getByTestId('map-path').first()).toBeVisible();
  await expect(page.getByText('Fastest', { exact: false }).first()).toBeVisible();
});

test("one phone's offline workout reaches the other", async ({
  page,
  phone,
  account,
  database,
  createPhone,
}) => {
  const secondPhone = await createPhone();
  await secondPhone.signIn(account);
  await phone.signIn(account);
  await phone.controls.network.setValue(false);
  await addWorkout(page);
  await expect(page.getByText(/waiting to sync/i).last()).toBeVisible();

  await phone.kill();
  await phone.controls.network.setValue(true);
  await phone.launch();
  await expect.poll(() => database.query(SELECT_WORKOUTS, [account.id])).toHaveLength(1);
  await secondPhone.controls.foreground.setValue(false);
  await secondPhone.controls.foreground.setValue(true);

  await expect(secondPhone.page.getByRole('button', { name: /Rowing/ })).toBeVisible();
});

test('S2: an expired session asks for sign-in and then uploads', async ({
  page,
  phone,
  account,
  database,
}) => {
  await phone.signIn(account);
  await phone.controls.network.setValue(false);
  await addWorkout(page);
  await database.query('DELETE FROM sessions WHERE user_id = $1', [account.id]);

  await phone.controls.network.setValue(true);
  await expect(page.getByText('Sign in again to keep syncing')).toBeVisible();
  await phone.expectAccessible();
  await enterSignInCode(page, account.email);

  await expect(page.getByRole('button', { name: /Rowing/ })).toBeVisible();
  await expect.poll(() => database.query(SELECT_WORKOUTS, [account.id])).toHaveLength(1);
});

test('S4: unsynced workouts wait for their owner after a sign-out', async ({
  page,
  phone,
  account,
  database,
  createAccount,
}) => {
  const otherAccount = await createAccount();
  await phone.signIn(account);
  await phone.controls.network.setValue(false);
  await addWorkout(page);
  await openSettingsRow(page, /Sign out/);
  await expect(page.getByText('1 unsynced change')).toBeVisible();
  await page.getByRole('button', { name: 'Sign out anyway' }).click();
  await phone.controls.network.setValue(true);

  await signIn(page, otherAccount.email);
  await expect(page.getByText(/No workouts yet/)).toBeVisible();
  await openSettingsRow(page, /Sign out/);
  await signIn(page, account.email);

  await expect.poll(() => database.query(SELECT_WORKOUTS, [account.id])).toHaveLength(1);
  expect(await database.query(SELECT_WORKOUTS, [otherAccount.id])).toEqual([]);
});

test('deleting the account removes it from the server and the phone', async ({
  page,
  phone,
  account,
  database,
}) => {
  await account.createRun();
  await phone.signIn(account);
  await expect(page.getByRole('button', { name: /Afternoon run/ })).toBeVisible();

  await openSettingsRow(page, /Delete account/);
  await page.getByRole('button', { name: 'Delete everything' }).click();

  await expect(page.getByLabel('Email')).toBeVisible();
  expect(await database.query('SELECT id FROM users WHERE id = $1', [account.id])).toEqual([]);
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(account.id);
  await phone.relaunch();
  await expect(page.getByLabel('Email')).toBeVisible();
});

test('a workout that never synced survives a deletion on another phone', async ({
  page,
  phone,
  account,
  database,
}) => {
  await phone.signIn(account);
  await phone.controls.network.setValue(false);
  await addWorkout(page);
  await account.request('DELETE', '/me');

  await phone.controls.network.setValue(true);
  await enterSignInCode(page, account.email);

  await expect(page.getByText('We kept 1 item that had not synced yet.')).toBeVisible();
  const sql = 'SELECT 1 FROM workouts JOIN users ON users.id = user_id WHERE email = $1';
  await expect.poll(() => database.query(sql, [account.email])).toHaveLength(1);
});

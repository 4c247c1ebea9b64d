import type { Page } from '@playwright/test';

import { addMachineWorkout } from './support/forms';
import { openTab, pressSettingsRow } from './support/navigation';
import { signInThroughForm, submitSignInForm } from './support/onboarding';
import { expect, test } from './support/test';

async function signInToHome(page: Page, email: string) {
  await signInThroughForm(page, email);
  await expect(page.getByText('Earned this week')).toBeVisible();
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

  await phone.signIn(account);

  await openTab(page, 'Routes');
  await expect(page.getByText('River loop')).toBeVisible();
  await openTab(page, 'History');
  await page.getByRole('button', { name: /Afternoon run.*3\.26 mi/ }).click();
  await expect(page.getByTestId('map-path').first()).toBeVisible();
  await expect(page.getByText('Fastest').first()).toBeVisible();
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
  await addMachineWorkout(page);
  await expect(page.getByText(/waiting to sync/i).last()).toBeVisible();

  await phone.kill();
  await phone.controls.network.setValue(true);
  await phone.launch();
  await expect.poll(() => database.query(SELECT_WORKOUTS, [account.id])).toHaveLength(1);
  await secondPhone.reopen();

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
  await addMachineWorkout(page);
  await database.query('DELETE FROM sessions WHERE user_id = $1', [account.id]);

  await phone.controls.network.setValue(true);
  await expect(page.getByText('Sign in again to keep syncing')).toBeVisible();
  await phone.expectAccessible();
  await submitSignInForm(page, account.email);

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
  await addMachineWorkout(page);
  await pressSettingsRow(page, 'Sign out');
  await expect(page.getByText('1 unsynced change')).toBeVisible();
  await page.getByRole('button', { name: 'Sign out anyway' }).click();
  await phone.controls.network.setValue(true);

  await signInToHome(page, otherAccount.email);
  await expect(page.getByText(/No workouts yet/)).toBeVisible();
  await pressSettingsRow(page, 'Sign out');
  await signInToHome(page, account.email);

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

  await pressSettingsRow(page, 'Delete account');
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
  await addMachineWorkout(page);
  await account.request('DELETE', '/me');

  await phone.controls.network.setValue(true);
  await submitSignInForm(page, account.email);

  await expect(page.getByText('We kept 1 item that had not synced yet.')).toBeVisible();
  const sql = 'SELECT 1 FROM workouts JOIN users ON users.id = user_id WHERE email = $1';
  await expect.poll(() => database.query(sql, [account.email])).toHaveLength(1);
});

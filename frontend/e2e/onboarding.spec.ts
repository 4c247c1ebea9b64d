import { createEmail } from './support/account';
import { fillBodyDetails, signInThroughForm } from './support/onboarding';
import { expect, test } from './support/test';

test('acceptance check 1: new user starts empty', async ({ page, phone }) => {
  await phone.controls.location.setPermission('undetermined');
  await phone.launch();

  await signInThroughForm(page, createEmail());
  await fillBodyDetails(page);
  await phone.expectAccessible();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Skip for now' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByText('No workouts yet — earn your first beer.')).toBeVisible();
  await expect(page.getByText('0 beers', { exact: true })).toBeVisible();
  await phone.expectAccessible();
});

test('a returning user is asked for permissions on a new phone', async ({
  page,
  phone,
  account,
}) => {
  await phone.controls.location.setPermission('undetermined');
  await phone.launch();

  await signInThroughForm(page, account.email);
  await expect(page.getByRole('heading', { name: 'Welcome back' })).toBeVisible();
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByText('Earned this week')).toBeVisible();
  expect((await phone.controls.location.getStatus()).permission).toBe('always');
});

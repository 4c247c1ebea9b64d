import { createEmail, readSignInCode } from '../support/account';
import { fillBodyDetails, signInThroughForm } from '../support/onboarding';
import { expect, test } from '../support/scenes';

test('sign-in and onboarding', async ({ page, phone, captureScene }) => {
  const email = createEmail();
  const pressButton = (name: string) => page.getByRole('button', { name }).click();
  await phone.launch();
  await expect(page.getByLabel('Email')).toBeVisible();
  await captureScene('sign-in', { includeSmall: true });

  await page.getByLabel('Email').fill(email);
  await pressButton('Sign in');
  await expect(page.getByLabel('6-digit code')).toBeVisible();
  await captureScene('sign-in-code', { includeSmall: true });

  const code = await readSignInCode(email);
  await page.getByLabel('6-digit code').fill(code === '111111' ? '222222' : '111111');
  await expect(page.getByText(/That code is wrong/)).toBeVisible();
  await captureScene('sign-in-wrong-code');
  await expect(page.getByRole('alert')).toBeHidden();

  await page.getByLabel('6-digit code').fill(code);
  await page.getByRole('radio', { name: 'lb · ft' }).click();
  await pressButton('Continue');
  await captureScene('onboarding-body-errors', { includeSmall: true });

  await page.getByRole('radio', { name: 'kg · cm' }).click();
  await fillBodyDetails(page);
  await captureScene('onboarding-body');

  await pressButton('Continue');
  await captureScene('onboarding-beer', { includeSmall: true });

  await pressButton('Skip for now');
  await captureScene('onboarding-permissions', { includeSmall: true });
});

test('welcome back', async ({ page, phone, account, captureScene }) => {
  await phone.controls.location.setPermission('undetermined');
  await phone.launch();
  await signInThroughForm(page, account.email);
  await expect(page.getByText('Welcome back')).toBeVisible();
  await captureScene('welcome-back');
});

/** The steps that a new user takes through the forms. */
import type { Page } from '@playwright/test';

import { readSignInCode } from './account';

/** From Sign-in, with `email` already in its field. */
export async function submitSignInForm(page: Page, email: string): Promise<void> {
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  const codeField = page.getByLabel('6-digit code');
  await codeField.waitFor();
  await codeField.fill(await readSignInCode(email));
}

export async function signInThroughForm(page: Page, email: string): Promise<void> {
  await page.getByLabel('Email').fill(email);
  await submitSignInForm(page, email);
}

/** 80 kg, 180 cm, 34 years. */
export async function fillBodyDetails(page: Page): Promise<void> {
  await page.getByLabel('Weight').fill('80');
  await page.getByLabel('Height').fill('180');
  await page.getByLabel('Age', { exact: true }).fill('34');
  await page.getByRole('radio', { name: 'Female' }).click();
}

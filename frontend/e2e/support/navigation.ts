/** Moves between the screens of a signed-in app. */
import type { Page } from '@playwright/test';

import type { TabParamList } from '../../navigation/types';
import { getButton } from './run';

export async function openTab(page: Page, name: keyof TabParamList): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

/** From any tab. */
export async function pressSettingsRow(page: Page, title: string): Promise<void> {
  await openTab(page, 'Home');
  await getButton(page, 'Settings').click();
  await page.getByRole('button', { name: title }).click();
}

/** From any tab. */
export async function pressAddMenuRow(page: Page, title: string): Promise<void> {
  await openTab(page, 'History');
  await getButton(page, 'Add or import').click();
  await page.getByRole('dialog').getByRole('button', { name: title }).click();
}

/** From any tab. */
export async function openProgress(page: Page): Promise<void> {
  await openTab(page, 'Home');
  await page.getByRole('button', { name: 'Earned this week' }).click();
}

/** Records a run through the screens. */
import { expect, type Page } from '@playwright/test';

import type { Phone } from './phone';

export function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

/** `name` is the start of a figure's label, which has the form `Time: 30:00`. */
export function getMetric(page: Page, name: string) {
  return page.getByRole('group', { name });
}

/** From any tab. */
export async function openRunSetup({ page }: Phone): Promise<void> {
  await getButton(page, 'Record a run').click();
}

/** From Run setup. */
export async function pressStart({ page }: Phone): Promise<void> {
  await getButton(page, 'Start').click();
  await expect(getButton(page, 'Hold to finish')).toBeVisible();
}

export async function startRun(phone: Phone): Promise<void> {
  await openRunSetup(phone);
  await pressStart(phone);
}

/** Holds the finish button until the summary opens. */
export async function finishRun({ page }: Phone): Promise<void> {
  await getButton(page, 'Hold to finish').hover();
  await page.mouse.down();
  await expect(getButton(page, 'Discard')).toBeVisible();
  await page.mouse.up();
}

/** From any tab to the summary. */
export async function recordRun(
  phone: Phone,
  options: { durationSec: number; speedKmh?: number },
): Promise<void> {
  await startRun(phone);
  await phone.controls.location.run(options);
  await finishRun(phone);
}

/** From the summary to History. */
export async function saveRun({ page }: Phone): Promise<void> {
  await getButton(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'History' })).toBeVisible();
}

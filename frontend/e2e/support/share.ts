/** Opens the Share screen and reads the card that reaches the share service. */
import { writeFile } from 'node:fs/promises';

import { expect, test, type Page } from '@playwright/test';
import { PNG } from 'pngjs';

import type { Phone } from './phone';

/** `title` names a workout that is listed in History. */
export async function openShareScreen(page: Page, title: string): Promise<void> {
  await page.getByRole('tab', { name: 'History' }).click();
  await page.getByRole('button', { name: title }).last().click();
  await expect(page.getByRole('button', { name: 'Delete workout' })).toBeVisible();
  // The card is redrawn when the track arrives.
  await expect(page.getByLabel('Loading splits and charts')).toBeHidden({ timeout: 60_000 });
  await page.getByRole('button', { name: 'Share', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Share card' })).toBeEnabled();
}

/** Also writes the PNG to the test's output directory, for a person to look at. */
export async function shareCard({ page, controls }: Phone, outputName = 'card'): Promise<PNG> {
  const fileIndex = (await controls.sharing.getFiles()).length;
  await page.getByRole('button', { name: 'Share card' }).click();
  await expect.poll(() => controls.sharing.getFiles()).toHaveLength(fileIndex + 1);

  const file = (await controls.sharing.getFiles())[fileIndex];
  expect(file?.mimeType).toBe('image/png');
  const content = Buffer.from(file?.content ?? []);
  await writeFile(test.info().outputPath(`${outputName}.png`), content);
  return PNG.sync.read(content);
}

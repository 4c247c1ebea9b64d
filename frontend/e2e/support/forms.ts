/** Creates, changes and deletes records through the screens. */
import { expect, type Page } from '@playwright/test';

import { openTab } from './navigation';
import { getButton } from './run';

interface MachineEntry {
  machine: string;
  durationMin: string;
  distance?: string;
  calories?: string;
}

const ROWING_ENTRY: MachineEntry = { machine: 'Rowing', durationMin: '20', calories: '300' };

/** From any tab to History. */
export async function addMachineWorkout(page: Page, entry = ROWING_ENTRY): Promise<void> {
  await openTab(page, 'Home');
  await getButton(page, 'Add workout').click();
  await page.getByRole('radio', { name: entry.machine }).click();
  await page.getByLabel('Duration').fill(entry.durationMin);
  await page.getByRole('textbox', { name: 'Distance' }).fill(entry.distance ?? '');
  await page.getByLabel('Calories on the machine').fill(entry.calories ?? '');
  await getButton(page, 'Save workout').click();
  await expect(page.getByRole('heading', { name: 'History' })).toBeVisible();
}

/** From Workout detail. */
export async function deleteWorkout(page: Page): Promise<void> {
  await getButton(page, 'Delete workout').click();
  await getButton(page, 'Delete').click();
}

/** From Run summary or Workout detail. */
export async function saveRoute(page: Page, name: string): Promise<void> {
  const sheet = page.getByRole('dialog');
  await getButton(page, 'Save route').click();
  await sheet.getByLabel('Route name').fill(name);
  await sheet.getByRole('button', { name: 'Save route' }).click();
  await expect(sheet).toBeHidden();
}

/** From the beer picker. */
export async function enterBeer(page: Page, name: string, kcalPerServing: string): Promise<void> {
  await getButton(page, 'Enter a beer by hand').click();
  await page.getByLabel('Beer name').fill(name);
  await page.getByLabel('Calories per serving').fill(kcalPerServing);
  await getButton(page, 'Use this beer').click();
}

import type { Page } from '@playwright/test';

import { expect, test } from './support/test';

async function addRowingWorkout(page: Page) {
  await page.getByRole('button', { name: 'Add workout' }).click();
  await page.getByRole('radio', { name: 'Rowing' }).click();
  await page.getByLabel('Duration').fill('20');
  await page.getByLabel('Calories on the machine').fill('300');
  await expect(page.getByText('2.0 beers', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Save workout' }).click();
  await expect(page.getByRole('heading', { name: 'History' })).toBeVisible();
}

test('check 5: machine workout uses machine calories', async ({
  page,
  phone,
  account,
  database,
}) => {
  await phone.signIn(account);

  await addRowingWorkout(page);

  await expect(page.getByRole('button', { name: /Rowing.*2\.0 beers/ })).toBeVisible();
  await expect
    .poll(() =>
      database.query('SELECT calories, calories_source::text FROM workouts WHERE user_id = $1', [
        account.id,
      ]),
    )
    .toEqual([{ calories: 300, calories_source: 'machine' }]);
});

test('check 6: past beers stay fixed', async ({ page, phone, account }) => {
  await account.createRun();
  await phone.signIn(account);
  const workoutRow = page.getByRole('button', { name: /run.*3\.0 beers/ });
  await expect(workoutRow).toBeVisible();

  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /Favourite beer/ }).click();
  await page.getByRole('button', { name: 'Enter a beer by hand' }).click();
  await page.getByLabel('Beer name').fill('Night Stout');
  await page.getByLabel('Calories per serving').fill('200');
  await page.getByRole('button', { name: 'Use this beer' }).click();
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByRole('button', { name: /Night Stout.*200 kcal/ })).toBeVisible();
  await page.getByRole('button', { name: 'Past workouts' }).click();

  await expect(page.getByRole('heading', { name: 'History' })).toBeVisible();
  await expect(workoutRow).toBeVisible();
});

test('check 8: with location denied, Add workout still saves', async ({ page, phone, account }) => {
  await phone.controls.location.setPermission('denied');
  await phone.signIn(account);

  await addRowingWorkout(page);

  await expect(page.getByRole('button', { name: /Rowing.*20 min/ })).toBeVisible();
});

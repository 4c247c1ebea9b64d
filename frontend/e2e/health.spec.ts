import { expect, test } from './support/test';

test('a failed health write is retried at the next launch, and a delete removes the copy', async ({
  page,
  phone,
  account,
}) => {
  const { health } = phone.controls;
  await health.setPermission('granted');
  await health.setFailure('write');
  await phone.signIn(account);
  await page.getByRole('button', { name: 'Add workout' }).click();
  await page.getByLabel('Duration').fill('20');
  await page.getByLabel('Calories on the machine').fill('300');
  await page.getByRole('button', { name: 'Save workout' }).click();
  await expect(page.getByRole('heading', { name: 'History' })).toBeVisible();
  expect(await health.getCopies()).toEqual([]);

  await phone.kill();
  await health.setFailure(null);
  await phone.launch();
  await expect.poll(() => health.getCopies()).toMatchObject([{ type: 'treadmill', calories: 300 }]);

  await page.getByRole('button', { name: 'Treadmill' }).click();
  await page.getByRole('button', { name: 'Delete workout' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect.poll(() => health.getCopies()).toEqual([]);
});

test('a watch’s workouts are imported once and reach the server', async ({
  page,
  phone,
  account,
  database,
}) => {
  const openImport = async () => {
    await page.getByRole('button', { name: 'Add or import' }).click();
    await page.getByRole('button', { name: 'Import from Health' }).click();
  };
  await phone.controls.health.addSampleWorkouts();
  await phone.signIn(account);
  await page.getByRole('tab', { name: 'History' }).click();
  await openImport();
  await page.getByRole('button', { name: 'Connect Apple Health' }).click();
  await page.getByRole('checkbox', { name: 'Bike' }).click();
  await phone.expectAccessible();
  await page.getByRole('button', { name: 'Import 3 workouts' }).click();

  const sql = 'SELECT calories FROM workouts WHERE user_id = $1 ORDER BY calories';
  await expect
    .poll(() => database.query(sql, [account.id]))
    .toEqual([{ calories: 284 }, { calories: 371 }, { calories: 596 }]);
  expect(await phone.controls.health.getCopies()).toEqual([]);

  await openImport();
  await expect(page.getByText('Already in Hopmile')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Import 1 workout' })).toBeVisible();
});

import { addMachineWorkout, deleteWorkout } from './support/forms';
import { pressAddMenuRow } from './support/navigation';
import { expect, test } from './support/test';

test('a failed health write is retried at the next launch', async ({ page, phone, account }) => {
  const { health } = phone.controls;
  await health.setPermission('granted');
  await health.setFailure('write');
  await phone.signIn(account);
  await addMachineWorkout(page);
  expect(await health.getCopies()).toEqual([]);

  await phone.kill();
  await health.setFailure(null);
  await phone.launch();

  await expect.poll(() => health.getCopies()).toMatchObject([{ type: 'rowing', calories: 300 }]);
});

test('deleting a workout removes its health copy', async ({ page, phone, account }) => {
  const { health } = phone.controls;
  await health.setPermission('granted');
  await phone.signIn(account);
  await addMachineWorkout(page);
  await expect.poll(() => health.getCopies()).toHaveLength(1);

  await page.getByRole('button', { name: 'Rowing' }).click();
  await deleteWorkout(page);

  await expect.poll(() => health.getCopies()).toEqual([]);
});

test('a watch’s workouts are imported once and reach the server', async ({
  page,
  phone,
  account,
  database,
}) => {
  await phone.controls.health.addSampleWorkouts();
  await phone.signIn(account);
  await pressAddMenuRow(page, 'Import from Health');
  await page.getByRole('button', { name: 'Connect Apple Health' }).click();
  await page.getByRole('checkbox', { name: 'Bike' }).click();
  await phone.expectAccessible();
  await page.getByRole('button', { name: 'Import 3 workouts' }).click();

  const sql = 'SELECT calories FROM workouts WHERE user_id = $1 ORDER BY calories';
  await expect
    .poll(() => database.query(sql, [account.id]))
    .toEqual([{ calories: 284 }, { calories: 371 }, { calories: 596 }]);
  expect(await phone.controls.health.getCopies()).toEqual([]);

  await pressAddMenuRow(page, 'Import from Health');
  await expect(page.getByText('Already in Hopmile')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Import 1 workout' })).toBeVisible();
});

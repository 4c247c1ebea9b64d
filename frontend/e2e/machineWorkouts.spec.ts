import { addMachineWorkout, enterBeer } from './support/forms';
import { pressSettingsRow } from './support/navigation';
import { getButton } from './support/run';
import { expect, test } from './support/test';

test('acceptance check 5: machine workout uses machine calories', async ({
  page,
  phone,
  account,
  database,
}) => {
  await phone.signIn(account);

  await addMachineWorkout(page, { machine: 'Rowing', durationMin: '20', calories: '300' });

  await expect(page.getByRole('button', { name: /Rowing.*2\.0 beers/ })).toBeVisible();
  await expect
    .poll(() =>
      database.query('SELECT calories, calories_source::text FROM workouts WHERE user_id = $1', [
        account.id,
      ]),
    )
    .toEqual([{ calories: 300, calories_source: 'machine' }]);
});

test('acceptance check 6: past beers stay fixed', async ({ page, phone, account }) => {
  await account.createRun();
  await phone.signIn(account);
  const workoutRow = page.getByRole('button', { name: /run.*3\.0 beers/ });
  await expect(workoutRow).toBeVisible();

  await pressSettingsRow(page, 'Favourite beer');
  await enterBeer(page, 'Night Stout', '200');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('button', { name: /Night Stout.*200 kcal/ })).toBeVisible();
  await page.getByRole('button', { name: 'Past workouts' }).click();

  await expect(page.getByRole('heading', { name: 'History' })).toBeVisible();
  await expect(workoutRow).toBeVisible();
});

test('acceptance check 8: with location denied, Add workout still saves', async ({
  page,
  phone,
  account,
}) => {
  await phone.controls.location.setPermission('denied');
  await phone.signIn(account);

  await addMachineWorkout(page, { machine: 'Rowing', durationMin: '20', calories: '300' });

  await expect(page.getByRole('button', { name: /Rowing.*20 min/ })).toBeVisible();
});

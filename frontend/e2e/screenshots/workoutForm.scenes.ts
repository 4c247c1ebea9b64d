import { expect, test } from '../support/scenes';

test('add and edit a workout', async ({ page, phone, account, captureScene }) => {
  const pressButton = (name: string | RegExp) => page.getByRole('button', { name }).click();
  await account.createRun();
  await phone.signIn(account);
  await pressButton('Add workout');
  await captureScene('add-workout-empty');

  await page.getByLabel('Distance').fill('5000');
  await pressButton('Save workout');
  await expect(page.getByText(/between 1 and 600/)).toBeVisible();
  await captureScene('add-workout-errors');

  await page.getByRole('radio', { name: 'Rowing' }).click();
  await page.getByLabel('Distance').fill('');
  await page.getByLabel('Duration').fill('20');
  await page.getByLabel('Calories on the machine').fill('300');
  await captureScene('add-workout-filled', { includeSmall: true });

  await pressButton('Save workout');
  await pressButton(/Rowing.*beers/);
  await pressButton('Edit');
  await captureScene('edit-machine-workout');
  await pressButton('Close');
  await pressButton('Back');

  await pressButton(/run.*beers/);
  await pressButton('Edit');
  await captureScene('edit-run');
});

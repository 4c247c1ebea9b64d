import { expect, test } from './support/test';

test('acceptance check 7: route can be saved and reused', async ({
  page,
  phone,
  account,
  database,
}) => {
  await phone.signIn(account);
  await page.getByRole('button', { name: 'Start run' }).click();
  await page.getByRole('button', { name: 'Start', exact: true }).click();
  const finishButton = page.getByRole('button', { name: 'Hold to finish' });
  await expect(finishButton).toBeVisible();
  await phone.controls.location.run({ durationSec: 600 });
  await finishButton.hover();
  await page.mouse.down();
  await expect(page.getByRole('button', { name: 'Save route' })).toBeVisible();
  await page.mouse.up();

  await page.getByRole('button', { name: 'Save route' }).click();
  await page.getByLabel('Route name').fill('River loop');
  await page.getByRole('dialog').getByRole('button', { name: 'Save route' }).click();
  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await page.getByRole('tab', { name: 'Routes' }).click();
  await expect(page.getByRole('heading', { name: 'River loop' })).toBeVisible();
  await phone.expectAccessible();
  await expect
    .poll(() => database.query('SELECT name FROM routes WHERE user_id = $1', [account.id]))
    .toEqual([{ name: 'River loop' }]);

  await page.getByRole('button', { name: 'Record a run' }).click();
  await page.getByRole('button', { name: /route/i }).click();
  await page.getByRole('dialog').getByText('River loop').click();
  await page.getByRole('button', { name: 'Start', exact: true }).click();
  await expect(finishButton).toBeVisible();
  await expect(page.getByTestId('map-route').filter({ visible: true })).toHaveCount(1);
});

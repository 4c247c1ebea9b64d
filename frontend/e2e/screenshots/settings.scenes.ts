import { expect, test } from '../support/scenes';

test('settings', async ({ page, phone, account, captureScene }) => {
  const pressButton = (name: string | RegExp) => page.getByRole('button', { name }).click();
  await phone.signIn(account);
  await pressButton('Settings');
  await expect(page.getByText('Always allowed')).toBeVisible();
  await captureScene('settings', { includeSmall: true });

  await pressButton(/Your details/);
  await page.getByRole('radio', { name: 'lb · ft' }).click();
  await captureScene('settings-body');
  await pressButton('Close');
  await captureScene('settings-body-discard');
  await pressButton('Leave');

  await pressButton(/Favourite beer/);
  await captureScene('settings-beer');
  await pressButton('Close');

  await page.getByText(/calorie equivalent/).scrollIntoViewIfNeeded();
  await captureScene('settings-end');
  await pressButton('Delete account');
  await captureScene('settings-delete-account', { includeSmall: true });
});

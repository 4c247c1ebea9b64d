import { expect, test } from '../support/scenes';
import { waitForSync } from './databaseFaults';

test('export my data', async ({ page, phone, account, captureScene }) => {
  await account.createRun();
  await phone.signIn(account);
  await waitForSync(page);
  await page.getByRole('button', { name: 'Settings' }).click();
  const exportButton = page.getByRole('button', { name: 'Export my data' });

  await phone.controls.network.setValue(false);
  await exportButton.click();
  await page.getByText(/need downloading first/).scrollIntoViewIfNeeded();
  await captureScene('data-export-offline');

  await phone.controls.network.setValue(true);
  await page.route('**/points?*', () => undefined);
  await exportButton.click();
  await expect(page.getByRole('progressbar').first()).toBeVisible();
  await captureScene('data-export-progress');
});

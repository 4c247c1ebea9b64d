import { saveRoute } from './support/forms';
import { openTab } from './support/navigation';
import { openRunSetup, pressStart, recordRun, saveRun } from './support/run';
import { expect, test } from './support/test';

test('acceptance check 7: route can be saved and reused', async ({
  page,
  phone,
  account,
  database,
}) => {
  await phone.signIn(account);
  await recordRun(phone, { durationSec: 600 });

  await saveRoute(page, 'River loop');
  await saveRun(phone);

  await openTab(page, 'Routes');
  await expect(page.getByRole('heading', { name: 'River loop' })).toBeVisible();
  await phone.expectAccessible();
  await expect
    .poll(() => database.query('SELECT name FROM routes WHERE user_id = $1', [account.id]))
    .toEqual([{ name: 'River loop' }]);

  await openRunSetup(phone);
  await page.getByRole('button', { name: 'Choose a route' }).click();
  await page.getByRole('radio', { name: 'River loop' }).click();
  await pressStart(phone);
  await expect(page.getByTestId('map-route').filter({ visible: true })).toHaveCount(1);
});

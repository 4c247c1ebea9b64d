import { openTab } from './support/navigation';
import { expect, test } from './support/test';

const HOUR_MS = 3_600_000;

test('acceptance check 9: offline beer search falls back to cache', async ({
  page,
  phone,
  account,
}) => {
  await phone.signIn(account);
  await expect(page.getByText('Data provided by Untappd')).toBeVisible();
  await phone.kill();
  await phone.controls.network.setValue(false);
  await phone.controls.clock.advance(2 * HOUR_MS);
  await phone.launch();

  await openTab(page, 'Beers');

  await expect(page.getByRole('radio', { name: /Hop House/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Harbour IPA/ })).toBeVisible();
  await expect(page.getByText('Offline · 2 h ago').last()).toBeVisible();
  await phone.expectAccessible();
});

test('a beer at a venue becomes the favourite', async ({ page, phone, account }) => {
  await phone.signIn(account);
  await page.getByRole('button', { name: 'See all' }).click();
  await page.getByRole('button', { name: /^Harbour IPA/ }).click();

  await page.getByRole('radio', { name: '568' }).click();
  await expect(page.getByLabel('Calories per serving')).toHaveValue('298');
  await phone.expectAccessible();
  await page.getByRole('button', { name: 'Set as favourite' }).click();

  await expect(page.getByRole('button', { name: /^Harbour IPA Your favourite/ })).toBeVisible();
  await expect
    .poll(() => account.request('GET', '/me'))
    .toMatchObject({
      profile: { favouriteBeer: { name: 'Harbour IPA', servingMl: 568, kcalPerServing: 298 } },
    });
});

test('a pin scrolls the list to its venue', async ({ page, phone, account }) => {
  await phone.signIn(account);
  await openTab(page, 'Beers');
  const row = page.getByRole('radio', { name: /Barley & Bell/ });
  await expect(row).not.toBeInViewport();

  await page.getByRole('button', { name: 'Barley & Bell on the map' }).click();

  await expect(row).toBeChecked();
  await expect(row).toBeInViewport();
});

test('the beer sheet moves up when its space shrinks, as above a keyboard', async ({
  page,
  phone,
  account,
}) => {
  await phone.signIn(account);
  await openTab(page, 'Beers');
  await page.getByRole('button', { name: /^Harbour IPA/ }).click();
  await expect(page.getByRole('button', { name: 'Open in Maps' })).toBeInViewport();

  await page.setViewportSize({ width: 390, height: 420 });

  await expect(page.getByLabel('Calories per serving')).toBeInViewport({ ratio: 1 });
  await page.getByRole('button', { name: 'Dismiss' }).click({ position: { x: 195, y: 10 } });
  await expect(page.getByLabel('Calories per serving')).toBeHidden();
});

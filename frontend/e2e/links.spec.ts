import { pressSettingsRow } from './support/navigation';
import { getButton } from './support/run';
import { API_URL } from './support/settings';
import { expect, test } from './support/test';

test('Privacy policy opens the page of the server', async ({ page, phone, account }) => {
  await phone.signIn(account);

  await pressSettingsRow(page, 'Privacy policy');

  await expect(page).toHaveURL(`${API_URL}/privacy`);
  await expect(page.getByRole('heading', { level: 1 })).toContainText('Privacy');
});

test('Open in Maps hands the venue to the maps app', async ({ page, phone, account }) => {
  const openedUrls: string[] = [];
  // Playwright reports no event for a URL that the browser would hand to another app.
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Page.enable');
  devTools.on('Page.frameRequestedNavigation', ({ url }) => openedUrls.push(url));
  await phone.signIn(account);
  await getButton(page, 'See all').click();
  await page.getByRole('button', { name: /^Harbour IPA/ }).click();

  await getButton(page, 'Open in Maps').click();

  await expect
    .poll(() => openedUrls)
    .toEqual([expect.stringMatching(/^geo:51\..*\(Hop%20House\)$/)]);
});

import { expect, test } from '../support/scenes';

test('invite', async ({ page, phone, account, createAccount, captureScene }) => {
  await phone.signIn(account);
  await expect(page.getByText('Earned this week')).toBeVisible();
  await phone.controls.network.setValue(false);
  await page.getByRole('button', { name: 'Invite a friend' }).click();
  await expect(page.getByText('Your invite will appear here')).toBeVisible();
  await captureScene('invite-offline');

  const heldRoute = new Promise<{ abort(): Promise<void> }>((resolve) => {
    void page.route('**/invites', resolve, { times: 1 });
  });
  await phone.controls.network.setValue(true);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScene('invite-loading');

  await (await heldRoute).abort();
  await expect(page.getByText('We couldn’t get your invite')).toBeVisible();
  await captureScene('invite-error');

  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByText('No friends have joined yet')).toBeVisible();
  await captureScene('invite-empty');

  const { code } = await account.request<{ code: string }>('POST', '/invites');
  await page.getByLabel('A friend’s invite code').fill(code.toLowerCase());
  await expect(page.getByText('That’s your own invite')).toBeVisible();
  await captureScene('invite-own-code');

  for (const friend of [await createAccount(), await createAccount()]) {
    await friend.request('POST', `/invites/${code}/accept`);
  }
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Invite a friend' }).click();
  await expect(page.getByText('2 friends joined')).toBeVisible();
  await captureScene('invite-filled', { includeSmall: true });
});

import { expect, test } from '../support/scenes';

test('expired session', async ({ page, phone, account, database, captureScene }) => {
  await phone.signIn(account);
  await database.query('DELETE FROM sessions WHERE user_id = $1', [account.id]);
  await phone.relaunch();

  await expect(page.getByText('Sign in again to keep syncing')).toBeVisible();
  await captureScene('session-expired', { includeSmall: true });
});

test('sign-out with an unsynced change', async ({ page, phone, account, captureScene }) => {
  await phone.signIn(account);
  await phone.controls.network.setValue(false);
  await page.getByRole('button', { name: 'Settings' }).click();
  const voiceCues = page.getByRole('switch', { name: 'Voice cues' });
  await voiceCues.click();
  await expect(voiceCues).toBeChecked();
  await page.getByRole('button', { name: /Sign out/ }).click();

  await expect(page.getByText('Sign out before syncing?')).toBeVisible();
  await captureScene('session-sign-out-unsynced', { includeSmall: true });
});

import { createEmail } from './support/account';
import { signInThroughForm } from './support/onboarding';
import { expect, test } from './support/test';

test('an invite link survives sign-up and reaches the inviter’s count', async ({
  page,
  phone,
  account,
  createPhone,
}) => {
  await phone.signIn(account);
  await page.getByRole('button', { name: 'Invite a friend' }).click();
  await expect(page.getByText('No friends have joined yet')).toBeVisible();
  await page.getByRole('button', { name: 'Share invite' }).click();
  await expect.poll(() => phone.controls.sharing.getTexts()).toHaveLength(1);
  const [message = ''] = await phone.controls.sharing.getTexts();
  const link = new URL(/http\S+/.exec(message)?.[0] ?? '');

  const friendPhone = await createPhone();
  const friendPage = friendPhone.page;
  await friendPhone.launch(link.pathname);
  await expect(friendPage.getByText('You’re invited')).toBeVisible();
  // The system can end the app while its user fetches the emailed code.
  await friendPhone.relaunch();
  await signInThroughForm(friendPage, createEmail());
  await expect(friendPage.getByText('A little about you')).toBeVisible();
  await expect(friendPage.getByText('Invite accepted')).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Invite a friend' }).click();
  await expect(page.getByText('1 friend joined')).toBeVisible();
  await phone.expectAccessible();
});

import { strFromU8, unzipSync } from 'fflate';

import { openTab, pressAddMenuRow, pressSettingsRow } from './support/navigation';
import type { Phone } from './support/phone';
import { expect, test } from './support/test';

async function waitForSharedFile(phone: Phone) {
  await expect.poll(() => phone.controls.sharing.getFiles()).toHaveLength(1);
  const [file] = await phone.controls.sharing.getFiles();
  if (!file) throw new Error('no file was shared');
  return file;
}

test('an exported run imports into another account, once', async ({
  page,
  phone,
  account,
  database,
  createAccount,
  createPhone,
}) => {
  await account.createRun();
  await phone.signIn(account);
  await page.getByRole('button', { name: /Afternoon run/ }).click();
  await page.getByRole('button', { name: 'Export GPX' }).click();
  const { fileName, content } = await waitForSharedFile(phone);
  expect(fileName).toBe('run-2027-01-14-1605.gpx');

  const friend = await createAccount();
  const friendPhone = await createPhone();
  const friendPage = friendPhone.page;
  await friendPhone.signIn(friend);
  await pressAddMenuRow(friendPage, 'Import GPX');
  const text = strFromU8(content);
  await friendPhone.controls.filePicker.queueFiles([
    { name: fileName, text },
    { name: 'copy.gpx', text },
  ]);
  await friendPage.getByRole('button', { name: 'Choose files' }).click();

  await expect(friendPage.getByText('Already in your history')).toBeVisible();
  await expect(friendPage.getByText('1 run added')).toBeVisible();
  await friendPhone.expectAccessible();
  await expect
    .poll(() =>
      database.query(
        `SELECT duration_sec, abs(distance_m - 5250) <= 5 AS is_same_distance
         FROM workouts WHERE user_id = $1`,
        [friend.id],
      ),
    )
    .toEqual([{ duration_sec: 1800, is_same_distance: true }]);
});

test('Export my data downloads the tracks and shares one archive', async ({
  page,
  phone,
  account,
}) => {
  await account.createRun();
  await account.createMachineWorkout({ notes: '=1+1' });
  await account.createRoute({ name: 'River loop' });
  await phone.signIn(account);
  // An export is refused during the restore, which ends with the routes.
  await openTab(page, 'Routes');
  await expect(page.getByRole('heading', { name: 'River loop' })).toBeVisible();

  await pressSettingsRow(page, 'Export my data');

  const files = unzipSync((await waitForSharedFile(phone)).content);
  const texts = Object.entries(files).map(([path, bytes]) => [path, strFromU8(bytes)]);
  expect(Object.fromEntries(texts)).toEqual({
    'runs/run-2027-01-14-1605.gpx': expect.stringContaining('<time>2027-01-14T16:35:00.000Z'),
    'routes/route-River-loop.gpx': expect.stringContaining('<name>River loop</name>'),
    'workouts.csv': expect.stringContaining(`"'=1+1"`),
  });
});

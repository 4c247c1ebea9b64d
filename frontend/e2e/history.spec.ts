import { START_TIME_MS } from '../dev/standIns/clock';
import { openTab } from './support/navigation';
import { getButton } from './support/run';
import { swipeLeft } from './support/swipe';
import { expect, test } from './support/test';

const DAY_MS = 86_400_000;

test('acceptance check 11: delete asks first', async ({ page, phone, account, database }) => {
  const run = await account.createRun();
  const listChunks = () =>
    database.query('SELECT 1 FROM track_chunks WHERE workout_id = $1', [run.id]);
  await phone.signIn(account);
  await openTab(page, 'History');
  const row = page.getByRole('button', { name: /Afternoon run/ });

  await swipeLeft(row);
  await getButton(page, 'Delete').click();
  await expect(page.getByText('Delete this workout?')).toBeVisible();
  await phone.expectAccessible();
  await page.getByRole('button', { name: 'Cancel' }).click();
  await expect(row).toBeVisible();
  expect(await listChunks()).toHaveLength(1);

  await swipeLeft(row);
  await getButton(page, 'Delete').click();
  await page.getByRole('button', { name: 'Delete workout' }).click();

  await expect(row).toBeHidden();
  await expect(page.getByText('No workouts yet', { exact: true })).toBeVisible();
  await expect.poll(listChunks).toEqual([]);
});

test('History pages back to the oldest week', async ({ page, phone, account }) => {
  for (let index = 1; index <= 95; index++) {
    await account.createMachineWorkout({ startedAtMs: START_TIME_MS - index * DAY_MS });
  }
  await phone.signIn(account);
  await openTab(page, 'History');
  await page.getByRole('heading', { name: 'Last week' }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByText('5 – 11 Oct 2026')).toBeInViewport({ timeout: 300 });
  }).toPass();
});

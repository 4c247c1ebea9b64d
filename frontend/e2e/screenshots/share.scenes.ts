import { START_TIME_MS } from '../../dev/standIns/clock';
import { expect, test } from '../support/scenes';
import { openShareScreen, shareCard } from '../support/share';

const HOUR_MS = 3_600_000;

test('share', async ({ page, phone, account, captureScene }) => {
  await account.createRun();
  await account.createMachineWorkout({ distanceM: 4820 });
  const lunchMs = START_TIME_MS - 54 * HOUR_MS;
  await account.createRun({ startedAtMs: lunchMs, distanceM: 380, durationSec: 130 });
  const morningMs = START_TIME_MS - 84 * HOUR_MS;
  await account.createRun({ startedAtMs: morningMs, distanceM: 101_200, durationSec: 37_000 });
  await phone.signIn(account);

  async function captureCard(name: string, title: string, includeSmall = false) {
    await openShareScreen(page, title);
    await captureScene(name, { includeSmall });
    await shareCard(phone, name);
  }

  await captureCard('share-run', 'Afternoon run', true);
  await page.getByRole('switch', { name: 'Hide start and finish' }).click();
  await expect(page.getByText('Anyone can see where you set off')).toBeVisible();
  await captureScene('share-whole-path');

  await phone.relaunch();
  await phone.controls.map.setSnapshotOutcome('failure');
  await captureCard('share-no-imagery', 'Afternoon run');
  await phone.relaunch();
  await captureCard('share-machine', 'Rowing');
  await phone.relaunch();
  await captureCard('share-path-hidden', 'Lunch run');
  await phone.relaunch();
  await captureCard('share-large-numbers', 'Morning run', true);
});

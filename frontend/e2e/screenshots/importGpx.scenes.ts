import { START_TIME_MS } from '../../dev/standIns/clock';
import { getLoopPosition } from '../../dev/standIns/loop';
import { buildGpx, removeTimestamps } from '../../test/gpx';
import { expect, test } from '../support/scenes';

function createLoopPoints(ageDays: number, speedMps = 2.9) {
  return Array.from({ length: 1801 }, (_, second) => ({
    ...getLoopPosition(second * speedMps),
    timestampMs: START_TIME_MS - ageDays * 86_400_000 + second * 1000,
  }));
}

test('import GPX', async ({ page, phone, account, captureScene }) => {
  await phone.signIn(account);
  await page.getByRole('tab', { name: 'Routes' }).click();
  await page.getByRole('button', { name: 'Import a route' }).click();
  await expect(page.getByText('Bring your runs with you')).toBeVisible();
  await captureScene('import-gpx-empty', { includeSmall: true });

  const points = createLoopPoints(2);
  await phone.controls.filePicker.queueFiles([
    { name: 'Commute.gpx', text: buildGpx([createLoopPoints(3)], { type: 'cycling' }) },
    { name: 'Evening_Run.gpx', text: buildGpx([points]) },
    { name: 'activity_15461078709 (copy from the old phone).gpx', text: buildGpx([points]) },
    { name: 'route_2027-01-10_6.05pm.gpx', text: buildGpx([createLoopPoints(4, 1.4)]) },
    { name: 'Canal 5k.gpx', text: buildGpx([removeTimestamps(points)]) },
  ]);
  await page.getByRole('button', { name: 'Choose files' }).click();
  await expect(page.getByRole('button', { name: 'Done' })).toBeVisible();
  await captureScene('import-gpx-results', { includeSmall: true });

  await page.getByRole('button', { name: 'Save as route' }).click();
  await captureScene('import-gpx-save-route');
  await page.getByRole('button', { name: 'Save route' }).click();
  await expect(page.getByText('Saved to your routes')).toBeVisible();

  // The second file never finishes loading, which holds the import half-way.
  await page.evaluate(
    (text) => {
      window.hopmileFlowBridge.launchApp().device.filePicker.pickFiles = async () => [
        { name: 'Lunch_Run.gpx', sizeBytes: 1, readText: async () => text },
        { name: 'Sunday_Long_Run.gpx', sizeBytes: 1, readText: () => new Promise(() => undefined) },
      ];
    },
    buildGpx([createLoopPoints(5)]),
  );
  await page.getByRole('button', { name: 'Choose more files' }).click();
  await expect(page.getByText('Importing 2 of 2…')).toBeVisible();
  await captureScene('import-gpx-progress');
});

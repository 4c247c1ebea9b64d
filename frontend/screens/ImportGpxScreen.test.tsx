import { screen } from '@testing-library/react-native';

import { listRoutes } from '../services/database/routes';
import { buildGpx, removeTimestamps } from '../test/gpx';
import { doublePressButton, pressButton, pressTab } from '../test/interactions';
import { renderApp } from '../test/renderApp';
import { createFixes } from '../test/tracks';

const FIXES = createFixes({ durationSec: 600 });

async function openImportScreen() {
  const phone = await renderApp();
  await pressTab('Routes');
  await pressButton('Import a route');
  return phone;
}

test('gives a result for each file, and goes on after a refused one', async () => {
  const { controls } = await openImportScreen();
  controls.filePicker.queueFiles([
    { name: 'ride.gpx', text: buildGpx([FIXES], { type: 'cycling' }) },
    { name: 'run.gpx', text: buildGpx([FIXES]) },
  ]);
  await pressButton('Choose files');

  expect(await screen.findByText('1 run added')).toBeVisible();
  expect(screen.getByText(/1\.80 km · 10:00/)).toBeVisible();
  expect(screen.getByText(/This file says it is a bike ride/)).toBeVisible();
});

test('shows which file is being imported', async () => {
  const { device } = await openImportScreen();
  const file = { name: 'slow.gpx', sizeBytes: 1, readText: () => new Promise<string>(jest.fn()) };
  jest.spyOn(device.filePicker, 'pickFiles').mockResolvedValue([file, file]);
  await pressButton('Choose files');

  expect(await screen.findByText('Importing 1 of 2…')).toBeVisible();
  expect(screen.getByRole('progressbar', { name: 'Import progress' })).toBeVisible();
});

test('saves a file without timestamps as a route, under a name that fits', async () => {
  const { controls, account } = await openImportScreen();
  const text = buildGpx([removeTimestamps(FIXES)], { name: '🍺'.repeat(50) });
  controls.filePicker.queueFiles([{ name: 'plan.gpx', text }]);
  await pressButton('Choose files');
  await pressButton('Save as route');
  await pressButton('Save route');

  await screen.findByText('Saved to your routes');
  expect(await account.database.read(listRoutes)).toMatchObject([
    { name: '🍺'.repeat(40), distanceM: 1800 },
  ]);
});

test('stores one route on a double tap of Save', async () => {
  const { controls, account } = await openImportScreen();
  const text = buildGpx([removeTimestamps(FIXES)], { name: 'Canal loop' });
  controls.filePicker.queueFiles([{ name: 'plan.gpx', text }]);
  await pressButton('Choose files');
  await pressButton('Save as route');

  await doublePressButton('Save route');

  await screen.findByText('Saved to your routes');
  expect(await account.database.read(listRoutes)).toHaveLength(1);
});

test('says so when the picker cannot open', async () => {
  const { device } = await openImportScreen();
  jest.spyOn(device.filePicker, 'pickFiles').mockRejectedValue(new Error('no activity'));
  await pressButton('Choose files');
  expect(await screen.findByText(/Couldn’t open your files/)).toBeVisible();
});

import { screen } from '@testing-library/react-native';

import { listRoutes } from '../services/database/routes';
import { buildGpx, removeTimestamps } from '../test/gpx';
import { doublePressButton, pressButton, pressTab } from '../test/interactions';
import { renderApp } from '../test/renderApp';
import { listLocalWorkouts } from '../test/testPhone';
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

describe('a track at walking pace', () => {
  async function importSlowTrack(type?: string) {
    const phone = await openImportScreen();
    const text = buildGpx([createFixes({ durationSec: 600, speedMps: 1.5 })], { type });
    phone.controls.filePicker.queueFiles([{ name: 'slow.gpx', text }]);
    await pressButton('Choose files');
    return phone;
  }

  it('is left out when the file names no sport', async () => {
    const { account } = await importSlowTrack();

    expect(await screen.findByText(/0\.90 km in 10:00 is walking pace/)).toBeVisible();
    expect(await listLocalWorkouts(account)).toEqual([]);
  });

  it('is imported once when the runner says it was a run', async () => {
    const { account } = await importSlowTrack();

    await doublePressButton('Import as a run');

    expect(await screen.findByText('1 run added')).toBeVisible();
    expect(await listLocalWorkouts(account)).toMatchObject([{ distanceM: 900 }]);
  });

  it('keeps the question when the save fails', async () => {
    const { sqlite } = await importSlowTrack();
    sqlite.setWriteFailure(true);

    await pressButton('Import as a run');

    expect(await screen.findByText(/couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByText('Was this a run?')).toBeVisible();
  });

  it('is imported without a question when the file says it is a run', async () => {
    await importSlowTrack('running');

    expect(await screen.findByText('1 run added')).toBeVisible();
  });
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

import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { captureRef } from 'react-native-view-shot';

import { offsetCoordinate } from '../domain/geo';
import type { Profile, Workout } from '../domain/models';
import { encodePolyline } from '../domain/polyline';
import { pressButton } from '../test/interactions';
import { buildWorkout } from '../test/records';
import { renderApp } from '../test/renderApp';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(async () => 'iVBORw==') }));

const HOME = { lat: 51.5, lon: -0.12 };

function buildOutAndBackRun(lengthM: number): Workout {
  const path = [HOME, offsetCoordinate(HOME, lengthM, 0), HOME];
  return buildWorkout({ previewPolylines: [encodePolyline(path)] });
}

async function openShareScreen(workout: Workout, profile: Partial<Profile> = {}) {
  const app = await renderApp({
    profile,
    prepare: ({ account }) => account.store.createWorkout(workout),
  });
  await pressButton(/Evening run|Rowing/);
  await pressButton('Share');
  await waitFor(() => expect(screen.getByRole('button', { name: 'Share card' })).toBeEnabled());
  return app;
}

it('hands the captured PNG to the share service', async () => {
  const { controls } = await openShareScreen(buildOutAndBackRun(2000));

  await pressButton('Share card');

  await waitFor(() => expect(controls.sharing.getFiles()).toHaveLength(1));
  expect(controls.sharing.getFiles()[0]).toEqual({
    fileName: 'hopmile-2027-01-12.png',
    mimeType: 'image/png',
    content: Uint8Array.of(0x89, 0x50, 0x4e, 0x47),
  });
  expect(captureRef).toHaveBeenCalledWith(expect.anything(), { format: 'png', result: 'base64' });
});

it('shows the card of a finished run that is not saved yet', async () => {
  const { account, controls } = await renderApp();
  await act(async () => {
    await account.recorder.start();
    await controls.location.run({ durationSec: 720, speedKmh: 10, batchSize: 720 });
    await account.recorder.finish();
  });
  await pressButton('Back to run');

  await pressButton('Share');

  expect(await screen.findByRole('img', { name: /2.00 km in 12:00/ })).toBeOnTheScreen();
  expect(screen.getByTestId('card-path')).toBeOnTheScreen();
});

it('prints the credit only while there is imagery', async () => {
  const { controls } = await openShareScreen(buildOutAndBackRun(2000));
  expect(screen.getByText('Preview map')).toBeOnTheScreen();

  controls.map.setSnapshotOutcome('failure');
  await userEvent.press(screen.getByRole('switch', { name: 'Hide start and finish' }));

  await waitFor(() => expect(screen.getByRole('button', { name: 'Share card' })).toBeEnabled());
  expect(screen.queryByText('Preview map')).not.toBeOnTheScreen();
  expect(screen.getByTestId('card-path')).toBeOnTheScreen();
});

it('draws a run near its start only after the user turns hiding off', async () => {
  await openShareScreen(buildOutAndBackRun(150));
  expect(screen.getByText(/the whole map is hidden/)).toBeOnTheScreen();
  expect(screen.queryByTestId('card-path')).not.toBeOnTheScreen();

  await userEvent.press(screen.getByRole('switch', { name: 'Hide start and finish' }));

  expect(await screen.findByTestId('card-path')).toBeOnTheScreen();
});

it('gives a machine workout a card without a map or a privacy switch', async () => {
  await openShareScreen(buildWorkout({ type: 'rowing', distanceM: null }));

  expect(screen.getByRole('img', { name: /Rowing: 30:00, worth 3.0 beers/ })).toBeOnTheScreen();
  expect(screen.queryByTestId('card-path')).not.toBeOnTheScreen();
  expect(screen.queryByRole('switch')).not.toBeOnTheScreen();
});

it('shares the figures as text in the user’s units', async () => {
  const { controls } = await openShareScreen(buildOutAndBackRun(2000), { units: 'mi' });

  await pressButton('Share as text');

  expect(controls.sharing.getTexts()).toEqual([
    'Evening run: 3.26 mi in 30:00, worth 3.0 beers. Tracked with Hopmile.',
  ]);
});

it('says so when the share sheet fails to open', async () => {
  const { controls } = await openShareScreen(buildOutAndBackRun(2000));
  controls.sharing.setFailing(true);

  await pressButton('Share card');

  expect(await screen.findByText('We couldn’t share the card. Try again.')).toBeOnTheScreen();
});

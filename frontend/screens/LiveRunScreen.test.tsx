/** Run setup, Live run and the return to an active run, inside the whole app. */

import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { App } from '../App';
import type { StandInControls } from '../dev/standIns';
import type { LocationPermission } from '../services/device/location';
import { doublePressButton, pressButton } from '../test/interactions';
import { buildRoute } from '../test/records';
import { renderApp, type RenderOptions } from '../test/renderApp';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(() => Promise.resolve()),
  deactivateKeepAwake: jest.fn(() => Promise.resolve()),
}));

beforeEach(() => jest.clearAllMocks());

async function openRunSetup(options?: RenderOptions) {
  const app = await renderApp(options);
  await pressButton('Start run');
  return app;
}

async function pressStart() {
  await pressButton('Start');
  await screen.findByRole('button', { name: 'Hold to finish' });
}

async function startRun(options?: RenderOptions) {
  const app = await openRunSetup(options);
  await pressStart();
  return app;
}

async function changePermissionInSettings(
  controls: StandInControls,
  permission: LocationPermission,
) {
  await act(async () => controls.foreground.setValue(false));
  controls.location.setPermission(permission);
  await act(async () => controls.foreground.setValue(true));
}

describe('Run setup', () => {
  it('offers only Start anyway while the accuracy is worse than 30 m', async () => {
    await openRunSetup({ prepare: ({ controls }) => controls.location.setAccuracy(31) });
    await screen.findByText('GPS ±31 m');
    expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
    await pressButton('Start anyway');
    expect(await screen.findByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });

  it('opens Live run on a double tap of Start', async () => {
    await openRunSetup();

    await doublePressButton('Start');

    expect(await screen.findByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });

  it('turns GPS off when it closes', async () => {
    const { controls } = await openRunSetup();
    await screen.findByText('Ready to run');
    await pressButton('Close');
    await waitFor(() => expect(controls.location.getStatus().watcherCount).toBe(0));
  });

  it('R13: says so when the system refuses to start', async () => {
    await openRunSetup({ prepare: ({ controls }) => controls.location.setTrackingRefused(true) });
    await pressButton('Start');
    expect(await screen.findByText(/wouldn’t start GPS/)).toBeOnTheScreen();
  });

  it('asks for the permission on a phone that has not been asked', async () => {
    const { controls } = await renderApp();
    await changePermissionInSettings(controls, 'undetermined');
    await pressButton('Start run');
    await pressButton('Allow location');
    await pressButton('Allow always');
    expect(await screen.findByText(/drain your battery/)).toBeOnTheScreen();
  });

  it('continues once precise location is granted in system settings', async () => {
    const { controls } = await openRunSetup({
      prepare: (phone) => phone.controls.location.setPermission('approximate'),
    });
    await screen.findByText('Precise location is off');
    await changePermissionInSettings(controls, 'always');
    expect(await screen.findByText('Ready to run')).toBeOnTheScreen();
  });

  it('shows what a route is worth', async () => {
    const route = buildRoute({ distanceM: 5250 });
    await openRunSetup({ prepare: ({ account }) => account.store.createRoute(route) });
    await pressButton(/Choose a route/);
    expect(await screen.findByText('5.25 km · about 3 beers')).toBeOnTheScreen();
  });
});

describe('Live run', () => {
  it('shows the figures and the distance to the next half beer', async () => {
    const { controls } = await startRun();
    await act(() => controls.location.run({ durationSec: 1200, batchSize: 600 }));
    for (const label of ['Distance: 3.50 km', 'Time: 20:00', 'Pace /km: 5:43', 'kcal: 308']) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
    expect(screen.getByText('2.0 beers')).toBeOnTheScreen();
    expect(screen.getByText(/^About 7[67]0 m to your next half$/)).toBeOnTheScreen();
  });

  it('shows progress to a goal', async () => {
    const { controls } = await openRunSetup();
    await pressButton(/Set a goal/);
    await pressButton('Lower goal');
    await pressButton('Set goal');
    await pressStart();
    await act(() => controls.location.run({ durationSec: 440, batchSize: 440 }));
    expect(screen.getByRole('progressbar', { name: 'Goal: 1.5 beers' })).toHaveAccessibilityValue({
      now: 50,
    });
    await act(() => controls.location.run({ durationSec: 450, batchSize: 450 }));
    expect(screen.getByText('Goal reached')).toBeOnTheScreen();
  });

  it('re-renders the time, not the map, on a clock tick', async () => {
    const { controls } = await startRun();
    await act(() => controls.location.run({ durationSec: 60 }));
    const { renderCount } = controls.map.getStats();
    controls.clock.advance(3000);
    await screen.findByLabelText('Time: 1:03');
    expect(controls.map.getStats().renderCount).toBe(renderCount);
  });

  it('R4: shows a notice while GPS is weak', async () => {
    const { controls } = await startRun();
    controls.location.setAccuracy(60);
    await act(() => controls.location.run({ durationSec: 40 }));
    expect(screen.getByText(/^Weak GPS/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Time: 0:40')).toBeOnTheScreen();
  });

  it('auto-pauses at a stop and resumes after it', async () => {
    const { controls } = await startRun({ profile: { autoPause: true } });
    await act(() => controls.location.stand({ durationSec: 30 }));
    expect(screen.getByText('Auto-paused')).toBeOnTheScreen();
    await act(() => controls.location.run({ durationSec: 30 }));
    expect(screen.getByText('GPS strong')).toBeOnTheScreen();
  });

  it('explains a pause caused by the while-using permission', async () => {
    const { controls } = await startRun({
      prepare: (phone) => phone.controls.location.setPermission('whileUsing'),
    });
    await act(async () => controls.foreground.setValue(false));
    await act(async () => controls.foreground.setValue(true));
    expect(await screen.findByText(/your run paused when you left the app/)).toBeOnTheScreen();
  });

  it('asks for the location again when it is revoked during the run', async () => {
    const { controls } = await startRun();

    await changePermissionInSettings(controls, 'denied');

    expect(await screen.findByText(/precise location to keep recording/)).toBeOnTheScreen();
  });

  it('keeps the screen awake without background tracking, until a pause', async () => {
    await startRun({ profile: { backgroundTracking: false } });
    expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
    await pressButton('Pause');
    await waitFor(() => expect(deactivateKeepAwake).toHaveBeenCalledTimes(1));
  });

  it('tells the runner when fixes cannot be stored', async () => {
    const { controls, sqlite } = await startRun();
    sqlite.setWriteFailure(true);
    await act(() => controls.location.run({ durationSec: 5 }));
    expect(screen.getByText(/can’t store this run/)).toBeOnTheScreen();
  });

  it('says why a resume failed', async () => {
    const { controls } = await startRun();
    await pressButton('Pause');
    controls.location.setTrackingRefused(true);

    await pressButton('Resume');

    expect(await screen.findByText(/wouldn’t start GPS/)).toBeOnTheScreen();
  });

  it('finishes through the accessibility action', async () => {
    await startRun();
    fireEvent(screen.getByRole('button', { name: 'Hold to finish' }), 'accessibilityAction');
    expect(await screen.findByRole('button', { name: 'Discard' })).toBeOnTheScreen();
  });

  it('keeps recording when the runner goes back', async () => {
    const { controls } = await startRun();
    await pressButton('Minimise run');
    await act(() => controls.location.run({ durationSec: 60 }));
    await pressButton('Back to run');
    expect(await screen.findByLabelText('Time: 1:00')).toBeOnTheScreen();
  });
});

test('R9: screens created during a run open that run', async () => {
  const phone = await startRun();
  screen.unmount();
  await phone.controls.location.run({ durationSec: 300, speedKmh: 12 });
  render(<App services={phone} />);
  expect(await screen.findByLabelText('Time: 5:00')).toBeOnTheScreen();
});

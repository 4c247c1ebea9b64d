import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { START_TIME_MS } from '../dev/standIns/clock';
import { getLatestWorkout } from '../services/database/workouts';
import { pressButton, waitForTabTransition } from '../test/interactions';
import { buildWorkout } from '../test/records';
import { renderApp } from '../test/renderApp';
import type { SignedInPhone } from '../test/testPhone';

const BACK_PRESS = { type: 'hardwareBackPress', timeStamp: 0 };

/** Records 12 minutes at 10 km/h, or `durationSec`, then stands, and opens the summary. */
async function openSummary(
  { account, controls }: SignedInPhone,
  { durationSec = 720, standSec = 0 } = {},
) {
  await act(async () => {
    await account.recorder.start();
    await controls.location.run({ durationSec, speedKmh: 10, batchSize: durationSec });
    await controls.location.stand({ durationSec: standSec });
    await account.recorder.finish();
  });
  await pressButton('Back to run');
  await screen.findByRole('button', { name: 'Discard' });
}

const getSavedWorkout = ({ account }: SignedInPhone) => account.database.read(getLatestWorkout);

describe('Run summary', () => {
  it("shows the figures and splits in the runner's units", async () => {
    await openSummary(await renderApp({ profile: { units: 'mi' } }));

    expect(screen.getByLabelText('mi: 1.24')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^mi 1: 9:(39|40) per mi$/)).toBeOnTheScreen();
  });

  it('saves the heart rate that it shows', async () => {
    const phone = await renderApp({
      prepare: ({ controls }) => {
        controls.health.setPermission('granted');
        controls.health.addHeartRate([
          { timestampMs: START_TIME_MS + 60_000, bpm: 140 },
          { timestampMs: START_TIME_MS + 120_000, bpm: 160 },
        ]);
      },
    });
    await openSummary(phone);
    await screen.findByLabelText('Avg bpm: 150');

    await pressButton('Save');

    await screen.findByRole('heading', { name: 'History' });
    await waitForTabTransition();
    expect(await getSavedWorkout(phone)).toMatchObject({ avgHr: 150, maxHr: 160 });
  });

  it('says so when the health store has no heart rate', async () => {
    await openSummary(
      await renderApp({ prepare: ({ controls }) => controls.health.setPermission('granted') }),
    );

    expect(await screen.findByText('No heart rate data')).toBeOnTheScreen();
  });

  it('keeps the run after a failed save, and saves it on the next try', async () => {
    const phone = await renderApp();
    await openSummary(phone);
    phone.sqlite.setWriteFailure(true);
    await pressButton('Save');
    await screen.findByText(/Free up some space.*Your run is still here/);

    phone.sqlite.setWriteFailure(false);
    await pressButton('Save');

    await screen.findByRole('heading', { name: 'History' });
    await waitForTabTransition();
    expect(await getSavedWorkout(phone)).toMatchObject({ durationSec: 720 });
  });

  it('keeps the run when a discard is cancelled', async () => {
    const phone = await renderApp();
    await openSummary(phone);

    await pressButton('Discard');
    await pressButton('Cancel');

    expect(phone.account.recorder.getState().status).toBe('finished');
  });

  it('discards the run once confirmed', async () => {
    const phone = await renderApp();
    await openSummary(phone);

    await pressButton('Discard');
    await pressButton('Discard run');

    await screen.findByText('Earned this week');
    expect(phone.account.recorder.getState().status).toBe('idle');
    expect(await getSavedWorkout(phone)).toBeNull();
  });

  it("keeps the run when Android's back button leaves the screen", async () => {
    const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
    const phone = await renderApp();
    await openSummary(phone);

    act(() => {
      [...addBackListener.mock.calls].reverse().some(([, handleBack]) => handleBack(BACK_PRESS));
    });

    expect(await screen.findByText('Your run isn’t saved yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Back to run' })).toBeOnTheScreen();
  });

  it('returns to the live run on Resume', async () => {
    await openSummary(await renderApp());

    await pressButton('Resume');

    expect(await screen.findByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });

  it('offers only Discard for a run under a minute', async () => {
    await openSummary(await renderApp(), { durationSec: 59 });

    expect(screen.getByText(/too short to save/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Save|Resume|Share/ })).toBeNull();
  });

  it('restores the whole run when a trim is undone', async () => {
    await openSummary(await renderApp(), { standSec: 360 });
    await pressButton(/^Finish at/);
    await screen.findByLabelText('Time: 12:00');

    await pressButton('Undo');

    expect(await screen.findByLabelText('Time: 18:00')).toBeOnTheScreen();
  });

  it('celebrates only the bests that the run beats', async () => {
    const phone = await renderApp({
      prepare: async ({ account }) => {
        await account.store.createWorkout(buildWorkout({ best1kSec: 400, bestMileSec: 500 }));
        await account.sync.syncNow();
      },
    });

    await openSummary(phone);

    expect(await screen.findByText('New personal best')).toBeOnTheScreen();
    expect(screen.getByText('40 s faster')).toBeOnTheScreen();
    expect(screen.queryByText('Fastest mile')).toBeNull();
  });
});

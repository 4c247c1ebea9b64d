import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { TrackPoint, Workout } from '../domain/models';
import { serializeWorkout } from '../services/api/wireFormat';
import { getLatestWorkout } from '../services/database/workouts';
import { pressButton } from '../test/interactions';
import { createTrack } from '../test/tracks';
import { buildWorkout } from '../test/records';
import { renderApp } from '../test/renderApp';

const ROW_NAME = /Evening run|Rowing/;

/** Saves and syncs a workout on this phone, then opens it from Home. */
async function openWorkout(overrides: Partial<Workout>, points: TrackPoint[] = []) {
  const workout = buildWorkout({ pointCount: points.length, ...overrides });
  const phone = await renderApp({
    prepare: async ({ account }) => {
      await account.store.createWorkout(workout, points);
      await account.sync.syncNow();
    },
  });
  await pressButton(ROW_NAME);
  await screen.findByRole('button', { name: 'Edit' });
  return { ...phone, workout };
}

/** The workout comes from another phone, which has uploaded none of its points. */
function renderWithRemoteRun() {
  return renderApp({
    prepare: async ({ account }) => {
      const body = serializeWorkout(buildWorkout({ pointCount: 1_000 }));
      await account.api.POST('/workouts', { body });
      await account.sync.syncNow();
    },
  });
}

describe('Workout detail', () => {
  it('marks the fastest split', async () => {
    const legs = [
      { durationSec: 400, speedMps: 2.5 },
      { durationSec: 250, speedMps: 4 },
    ];

    await openWorkout({}, createTrack(legs));

    expect(await screen.findByLabelText('km 2: 4:10 per km, fastest')).toBeOnTheScreen();
  });

  it('shows the splits past the twelfth on request', async () => {
    await openWorkout({}, createTrack([{ durationSec: 2_800, speedMps: 5 }]));

    await pressButton('Show all 14 splits');

    expect(screen.getByLabelText('km 14: 3:20 per km')).toBeOnTheScreen();
  });

  it('reads out the pace chart step by step', async () => {
    await openWorkout({}, createTrack([{ durationSec: 600, speedMps: 4 }]));
    const chart = await screen.findByLabelText('Pace chart');

    fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

    expect(chart).toHaveAccessibilityValue({ text: '4:10 /km at 0.22 km' });
  });

  it("shows a machine workout's notes and calorie source", async () => {
    await openWorkout({ type: 'rowing', caloriesSource: 'machine', notes: 'Drag factor 120' });

    expect(screen.getByText('Drag factor 120')).toBeOnTheScreen();
    expect(screen.getByText('As shown on the machine')).toBeOnTheScreen();
  });

  it('offers no route or GPX file for a run without a track', async () => {
    await openWorkout({ origin: 'health' });

    expect(screen.queryByRole('button', { name: /Save route|Export GPX/ })).toBeNull();
  });

  it('explains a track that the other phone has not uploaded', async () => {
    await renderWithRemoteRun();

    await pressButton(ROW_NAME);

    expect(await screen.findByText(/once the phone that recorded this run/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save route' })).toBeDisabled();
  });

  it('offers to try again when the track fails to download', async () => {
    const { server } = await renderWithRemoteRun();
    server.setFault(() => 500);

    await pressButton(ROW_NAME);

    expect(await screen.findByText(/couldn’t load the splits/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  it('retries a failed sync', async () => {
    const { server } = await renderApp({
      prepare: async ({ account, server }) => {
        server.setFault(({ method }) => (method === 'POST' ? 422 : null));
        await account.store.createWorkout(buildWorkout());
        await account.sync.syncNow();
      },
    });
    await pressButton(ROW_NAME);
    await screen.findByText('Couldn’t sync. It’s safe on this phone.');

    server.setFault(null);
    await pressButton('Retry');

    await waitFor(() => expect(screen.queryByText(/safe on this phone/)).toBeNull());
  });

  it('deletes the workout once confirmed', async () => {
    const { account } = await openWorkout({});

    await pressButton(/Delete workout/);
    await pressButton('Delete');

    await screen.findByText(/No workouts yet/);
    expect(await account.database.read(getLatestWorkout)).toBeNull();
  });

  it('reports a failed delete and keeps the workout open', async () => {
    const { sqlite } = await openWorkout({});
    sqlite.setWriteFailure(true);

    await pressButton(/Delete workout/);
    await pressButton('Delete');

    expect(await screen.findByText(/couldn’t delete this workout/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Edit' })).toBeOnTheScreen();
  });

  it('says when another phone has deleted the workout', async () => {
    const { account, workout } = await openWorkout({});

    await act(async () => {
      await account.api.DELETE('/workouts/{id}', { params: { path: { id: workout.id } } });
      await account.sync.syncNow();
    });

    expect(await screen.findByText('This workout was deleted')).toBeOnTheScreen();
  });
});

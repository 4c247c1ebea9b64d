import { createInMemoryApi } from '../../dev/inMemoryApi';
import { createStandInServices } from '../../dev/standIns';
import { createMemoryStorage } from '../../dev/standIns/persistentState';
import { createSqlJsDatabase, type DatabaseSnapshot } from '../../dev/standIns/sqlJsDatabase';
import { launchAndStartRun, launchRecorder, relaunchRecorder } from '../../test/recorder';
import { buildProfile } from '../../test/records';
import { signIn } from '../../test/signIn';
import { createFixes, expectWithin } from '../../test/tracks';
import { createAppServices } from '../createAppServices';
import { countFixes } from '../database/activeRun';
import { listPoints } from '../database/pointChunks';
import { listWorkouts } from '../database/workouts';

describe('after a kill', () => {
  it('R10: resumes a paused run an hour later and 500 m away', async () => {
    const killedApp = await launchAndStartRun();
    await killedApp.runFor(600);
    await killedApp.recorder.pause();
    killedApp.controls.clock.advance(3_600_000);
    killedApp.controls.location.jump({ northM: 500 });

    const { recorder, runFor, finishRun } = await relaunchRecorder(killedApp);
    await recorder.resume();
    await runFor(300);
    const { workout } = await finishRun();
    expect(workout.durationSec).toBe(900);
    expectWithin(workout.distanceM, 2700);
    expect(workout.previewPolylines).toHaveLength(2);
  });

  it('pauses a recording run at its last fix and turns GPS off', async () => {
    const killedApp = await launchAndStartRun();
    await killedApp.runFor(600);
    killedApp.controls.clock.advance(120_000);

    const { recorder, controls } = await relaunchRecorder(killedApp);
    expect(recorder.getState()).toMatchObject({ status: 'paused', isRecovered: true });
    expect(recorder.getElapsedSec()).toBe(600);
    expectWithin(recorder.getState().liveRun?.totals.distanceM, 1800);
    expect(controls.location.getStatus().isTracking).toBe(false);
  });

  it('restores a finished run with its trim', async () => {
    const killedApp = await launchAndStartRun();
    await killedApp.runFor(600);
    const { workout } = await killedApp.finishRun();
    await killedApp.recorder.trim(workout.endedAtMs - 100_000);

    const { recorder } = await relaunchRecorder(killedApp);
    expect(recorder.getState().finishedRun).toEqual(killedApp.recorder.getState().finishedRun);
  });

  it('continues when the system relaunches the app in the background', async () => {
    const killedApp = await launchAndStartRun();
    await killedApp.runFor(300);
    killedApp.controls.clock.advance(31_000);

    const { runFor, finishRun } = await relaunchRecorder(killedApp, false);
    await runFor(300);
    expect((await finishRun()).workout).toMatchObject({ durationSec: 600, calories: 154 });
  });

  it('keeps the fixes for which the system relaunches the app within 30 s', async () => {
    const killedApp = await launchAndStartRun();
    const fixes = createFixes({ durationSec: 330, startMs: killedApp.controls.clock.getNowMs() });
    killedApp.controls.clock.advance(300_000);
    await killedApp.recorder.addFixes(fixes.slice(0, 301));
    killedApp.controls.clock.advance(30_000);

    const { recorder, finishRun } = await relaunchRecorder(killedApp, false);
    await recorder.addFixes(fixes.slice(301));

    expect((await finishRun()).workout).toMatchObject({ durationSec: 330, distanceM: 990 });
  });

  it('pauses a continued run when location updates cannot restart', async () => {
    const app = await relaunchRecorder(await launchAndStartRun(), false);
    app.controls.location.setTrackingRefused(true);
    app.controls.foreground.setValue(true);
    await app.waitForCommands();
    expect(app.recorder.getState().status).toBe('paused');
  });

  it('does not continue on a background launch an hour later', async () => {
    const killedApp = await launchAndStartRun();
    killedApp.controls.clock.advance(3_600_000);
    expect((await relaunchRecorder(killedApp, false)).recorder.getState().status).toBe('paused');
  });

  it('stops location updates that no run needs', async () => {
    const killedApp = await launchRecorder();
    await killedApp.controls.location.startTracking();
    const { controls } = await relaunchRecorder(killedApp);
    expect(controls.location.getStatus().isTracking).toBe(false);
  });

  it('reports progress while it measures a long run', async () => {
    const killedApp = await launchAndStartRun();
    await killedApp.runFor(9999, 5000);
    const { recorder } = await relaunchRecorder(killedApp);
    const fractions = new Set<number | null>();
    recorder.subscribe(() => fractions.add(recorder.getState().progress));
    await recorder.finish();
    expect([...fractions]).toEqual([0.5, null]);
  });

  it('loses and doubles nothing, whichever write was the last', async () => {
    const app = await launchRecorder();
    const snapshots: DatabaseSnapshot[] = [];
    app.sqlite.onCommit(() => snapshots.push(app.sqlite.takeSnapshot()));
    await app.recorder.start();
    await app.runFor(120, 60);
    await app.recorder.pause();
    app.controls.clock.advance(60_000);
    await app.recorder.resume();
    await app.runFor(60, 60);
    await app.recorder.finish();
    await app.recorder.save();

    const durationsSec: number[][] = [];
    for (const snapshot of snapshots) {
      const { recorder, database } = await launchRecorder({ snapshot, storage: app.storage });
      if (recorder.getState().status !== 'idle') {
        await recorder.finish();
        await recorder.save();
      }
      await database.read(async (sql) => {
        const workouts = await listWorkouts(sql, { filter: 'all', after: null, limit: 10 });
        for (const { id, distanceM, durationSec, pointCount } of workouts) {
          expectWithin(distanceM, durationSec * 3);
          expect(await listPoints(sql, id)).toHaveLength(pointCount);
        }
        durationsSec.push(workouts.map((workout) => workout.durationSec));
      });
    }
    // Start, two batches, pause, resume, a batch, the finish's two writes and the save.
    expect(durationsSec).toEqual([[0], [60], [120], [120], [120], [180], [180], [180], [180]]);
  });
});

describe('when SQLite refuses writes', () => {
  async function fillDiskDuringRun() {
    const app = await launchAndStartRun();
    await app.runFor(300);
    app.sqlite.setWriteFailure(true);
    await app.runFor(100);
    return app;
  }

  it('refuses to start and turns GPS off again', async () => {
    const { recorder, controls, sqlite } = await launchRecorder();
    sqlite.setWriteFailure(true);
    await expect(recorder.start()).rejects.toThrow('disk is full');
    expect(recorder.getState().status).toBe('idle');
    expect(controls.location.getStatus().isTracking).toBe(false);
  });

  it('reports the error and keeps measuring', async () => {
    const { recorder } = await fillDiskDuringRun();
    expect(recorder.getState().hasStorageError).toBe(true);
    expectWithin(recorder.getState().liveRun?.totals.distanceM, 1200);
  });

  it('keeps what was stored through a kill', async () => {
    const { finishRun } = await relaunchRecorder(await fillDiskDuringRun());
    expect((await finishRun()).workout.durationSec).toBe(300);
  });

  it('stores the refused fixes once there is space', async () => {
    const { recorder, sqlite, database, runFor } = await fillDiskDuringRun();
    sqlite.setWriteFailure(false);
    await runFor(1);
    expect(recorder.getState().hasStorageError).toBe(false);
    expect(await database.read(countFixes)).toBe(402);
  });

  it('pauses instead of finishing, and finishes whole once there is space', async () => {
    const { recorder, controls, sqlite, finishRun } = await fillDiskDuringRun();
    await expect(recorder.finish()).rejects.toMatchObject({ code: 'storageFailed' });
    controls.clock.advance(60_000);
    sqlite.setWriteFailure(false);
    const { workout } = await finishRun();
    expect(workout.durationSec).toBe(400);
    expectWithin(workout.distanceM, 1200);
  });

  it('keeps a finished run whose save failed', async () => {
    const { recorder, sqlite, runFor, finishRun } = await launchAndStartRun();
    await runFor(120);
    const finishedRun = await finishRun();
    sqlite.setWriteFailure(true);
    await expect(recorder.save()).rejects.toThrow('disk is full');
    expect(recorder.getState().finishedRun).toBe(finishedRun);
  });
});

test('R12: stores fixes on a background launch while the keychain is locked', async () => {
  const server = createInMemoryApi();
  const storage = createMemoryStorage();
  const database = createSqlJsDatabase();
  const killedApp = createAppServices(
    createStandInServices({ database, fetch: server.fetch, storage }).device,
  );
  const { store, recorder } = await signIn(killedApp, server, 'runner@example.com');
  await store.createProfile(buildProfile());
  await recorder.start();
  const snapshot = database.takeSnapshot();

  const { device, controls } = createStandInServices({
    database: createSqlJsDatabase(snapshot),
    fetch: server.fetch,
    storage,
  });
  controls.secureStorage.setLocked(true);
  controls.foreground.setValue(false);
  const { session, queryClient } = createAppServices(device);
  const account = await session.restore();
  await controls.location.run({ durationSec: 60 });

  expect(session.getState().status).toBe('signedIn');
  expect(await account?.database.read(countFixes)).toBe(61);
  await Promise.all([killedApp.session.close(), session.close()]);
  [killedApp.queryClient, queryClient].forEach((client) => client.clear());
});

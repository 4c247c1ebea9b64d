import { launchAndStartRun, launchRecorder } from '../../test/recorder';
import { createFixes, expectWithin } from '../../test/tracks';
import { countFixes } from '../database/activeRun';
import { listOperations } from '../database/outbox';
import { listPoints } from '../database/pointChunks';
import { getWorkout } from '../database/workouts';

describe('starting', () => {
  it('R7: ignores the wait and an old fix', async () => {
    const { recorder, controls, finishRun } = await launchRecorder();
    controls.clock.advance(20 * 60_000);
    await recorder.start();
    const startMs = controls.clock.getNowMs();
    await recorder.addFixes(
      createFixes({ durationSec: 0, startMs: startMs - 420_000, startM: -900 }),
    );
    controls.clock.advance(900_000);
    await recorder.addFixes(createFixes({ durationSec: 900, startMs }));
    expect((await finishRun()).workout).toMatchObject({ durationSec: 900, distanceM: 2700 });
  });

  it('R9: refuses a second run and keeps recording the first', async () => {
    const { recorder, controls } = await launchAndStartRun();
    await expect(recorder.start()).rejects.toMatchObject({ code: 'invalidState' });
    expect(recorder.getState().status).toBe('recording');
    expect(controls.location.getStatus().isTracking).toBe(true);
  });

  it('R13: stays idle when the system refuses location updates', async () => {
    const { recorder, controls } = await launchRecorder();
    controls.location.setTrackingRefused(true);
    await expect(recorder.start()).rejects.toMatchObject({ code: 'trackingRefused' });
    expect(recorder.getState().status).toBe('idle');
  });

  it('refuses to start on an approximate location', async () => {
    const { recorder, controls } = await launchRecorder();
    controls.location.setPermission('approximate');
    await expect(recorder.start()).rejects.toMatchObject({ code: 'permissionMissing' });
  });

  it('keeps the weight of the start when the profile changes', async () => {
    const { store, runFor, finishRun } = await launchAndStartRun();
    await store.updateProfile({ weightKg: 100 });
    await runFor(600);
    expect((await finishRun()).workout).toMatchObject({ weightKgSnapshot: 80, calories: 154 });
  });
});

describe('receiving fixes', () => {
  async function recordBatches(splitIntoBatches: <Fix>(fixes: Fix[]) => Fix[][]) {
    const { recorder, controls, finishRun } = await launchAndStartRun();
    const fixes = createFixes({ durationSec: 599, startMs: controls.clock.getNowMs() });
    controls.clock.advance(599_000);
    for (const batch of splitIntoBatches(fixes)) await recorder.addFixes(batch);
    const liveTotals = recorder.getState().liveRun?.totals;
    return { liveTotals, points: (await finishRun()).points };
  }
  const recordOneByOne = () => recordBatches((fixes) => fixes.map((fix) => [fix]));
  const recordMinutes = (minutes: number[]) =>
    recordBatches((fixes) => minutes.map((minute) => fixes.slice(minute * 60, minute * 60 + 60)));

  it('R8: gives the same totals for batches of 60, one of them twice', async () => {
    expect(await recordMinutes([0, 1, 2, 3, 3, 4, 5, 6, 7, 8, 9])).toEqual(await recordOneByOne());
  });

  it('sorts a late batch into the finished track', async () => {
    const { points } = await recordMinutes([0, 1, 2, 4, 3, 5, 6, 7, 8, 9]);
    expect(points).toEqual((await recordOneByOne()).points);
  });

  it('counts a batch from before a pause that arrives during it', async () => {
    const { recorder, controls, finishRun } = await launchAndStartRun();
    const fixes = createFixes({ durationSec: 150, startMs: controls.clock.getNowMs() });
    controls.clock.advance(100_000);
    await recorder.pause();
    controls.clock.advance(50_000);
    await recorder.addFixes(fixes);
    expect((await finishRun()).workout).toMatchObject({ durationSec: 100, distanceM: 300 });
  });

  it('R6: loses nothing when the clock is set back 60 s', async () => {
    const { controls, runFor, finishRun } = await launchAndStartRun();
    await runFor(300);
    controls.clock.adjustWallClock(-60_000);
    await runFor(300, 1);
    const { workout } = await finishRun();
    expectWithin(workout.durationSec, 600);
    expectWithin(workout.distanceM, 1800);
  });

  it('adds no time when the clock is set forwards an hour', async () => {
    const { controls, runFor, finishRun } = await launchAndStartRun();
    await runFor(300);
    controls.clock.adjustWallClock(3_600_000);
    await runFor(300, 1);
    const { workout } = await finishRun();
    expect(workout.durationSec).toBe(600);
    expectWithin(workout.distanceM, 1800);
  });

  it('records fixes from a satellite clock that is an hour ahead of the phone', async () => {
    const { recorder, controls, finishRun } = await launchAndStartRun();
    const startMs = controls.clock.getNowMs() + 3_600_000;
    controls.clock.advance(100_000);
    await recorder.addFixes(createFixes({ durationSec: 100, startMs }));
    expect((await finishRun()).workout).toMatchObject({ durationSec: 100, distanceM: 300 });
  });

  it('stores fractional timestamps, which iOS reports', async () => {
    const { recorder, controls, database } = await launchAndStartRun();
    await recorder.addFixes(
      createFixes({ durationSec: 1, startMs: controls.clock.getNowMs() + 0.4 }),
    );
    expect(await database.read(countFixes)).toBe(2);
  });
});

describe('pausing', () => {
  it('adds neither time nor distance', async () => {
    const { recorder, runFor, finishRun } = await launchAndStartRun();
    await runFor(300);
    await recorder.pause();
    await runFor(100);
    await recorder.resume();
    await runFor(200);
    const { workout } = await finishRun();
    expect(workout.durationSec).toBe(500);
    expectWithin(workout.distanceM, 1500);
  });

  it('turns GPS off', async () => {
    const { recorder, controls } = await launchAndStartRun();
    await recorder.pause();
    expect(controls.location.getStatus().isTracking).toBe(false);
  });

  it('R11: leaves out a pause that ends in the finish', async () => {
    const { recorder, controls, runFor, finishRun } = await launchAndStartRun();
    await runFor(600);
    await recorder.pause();
    controls.clock.advance(2 * 3_600_000);
    const { workout } = await finishRun();
    expect(workout.durationSec).toBe(600);
    expectWithin(workout.distanceM, 1800);
  });

  it('continues when the system refuses to resume', async () => {
    const { recorder, controls } = await launchAndStartRun();
    await recorder.pause();
    controls.location.setTrackingRefused(true);
    await expect(recorder.resume()).rejects.toMatchObject({ code: 'trackingRefused' });
    expect(recorder.getState().status).toBe('paused');
  });

  it.each([
    { backgroundTracking: true, permission: 'always', expectedReason: null },
    { backgroundTracking: true, permission: 'whileUsing', expectedReason: 'background' },
    { backgroundTracking: false, permission: 'always', expectedReason: 'background' },
  ] as const)(
    'in the background with tracking $backgroundTracking and $permission: $expectedReason',
    async ({ backgroundTracking, permission, expectedReason }) => {
      const app = await launchAndStartRun({ backgroundTracking });
      app.controls.location.setPermission(permission);
      app.controls.foreground.setValue(false);
      await app.waitForCommands();
      expect(app.recorder.getState().liveRun?.pauseReason).toBe(expectedReason);
    },
  );
});

describe('a finished run', () => {
  async function finishTenMinuteRun() {
    const app = await launchAndStartRun();
    await app.runFor(600);
    return { ...app, ...(await app.finishRun()) };
  }

  it('turns GPS off', async () => {
    const { controls } = await finishTenMinuteRun();
    expect(controls.location.getStatus().isTracking).toBe(false);
  });

  it('is saved with its points, its changes and its outbox rows', async () => {
    const { recorder, database, workout, points } = await finishTenMinuteRun();
    await recorder.save({ avgHr: 150, maxHr: 170 });
    await database.read(async (sql) => {
      expect(await getWorkout(sql, workout.id)).toMatchObject({ calories: 154, avgHr: 150 });
      expect(await listPoints(sql, workout.id)).toHaveLength(points.length);
      expect((await listOperations(sql)).filter((row) => row.kind === 'workout')).toHaveLength(2);
    });
  });

  it.each(['save', 'discard'] as const)('leaves no fixes after %s', async (command) => {
    const { recorder, database } = await finishTenMinuteRun();
    await recorder[command]();
    expect(recorder.getState().status).toBe('idle');
    expect(await database.read(countFixes)).toBe(0);
  });

  it('resumes without the time spent on the summary', async () => {
    const { recorder, controls, runFor, finishRun } = await finishTenMinuteRun();
    controls.clock.advance(60_000);
    await recorder.resume();
    await runFor(300);
    expect((await finishRun()).workout).toMatchObject({ durationSec: 900, calories: 231 });
  });

  it('is the only kind of run that can be discarded', async () => {
    const { recorder } = await launchAndStartRun();
    await expect(recorder.discard()).rejects.toMatchObject({ code: 'invalidState' });
  });
});

describe('trimming', () => {
  async function finishLateAndTrim() {
    const app = await launchAndStartRun();
    await app.runFor(600);
    await app.controls.location.stand({ durationSec: 400 });
    await app.recorder.trim((await app.finishRun()).forgottenFinishMs);
    return app;
  }

  it('ends the run where the runner stopped', async () => {
    const { recorder } = await finishLateAndTrim();
    expect(recorder.getState().finishedRun).toMatchObject({
      workout: { durationSec: 600, calories: 154 },
      isTrimmed: true,
      forgottenFinishMs: null,
    });
  });

  it('can be undone', async () => {
    const { recorder } = await finishLateAndTrim();
    await recorder.trim(null);
    expect(recorder.getState().finishedRun?.workout.durationSec).toBe(1000);
  });

  it('is undone by resuming', async () => {
    const { recorder } = await finishLateAndTrim();
    await recorder.resume();
    expect(recorder.getElapsedSec()).toBe(1000);
  });
});

describe('auto-pause', () => {
  it('R5: leaves out a stop', async () => {
    const { controls, runFor, finishRun } = await launchAndStartRun({ autoPause: true });
    await runFor(600);
    await controls.location.stand({ durationSec: 120 });
    await runFor(600);
    const { workout } = await finishRun();
    expect(Math.abs(workout.durationSec - 1200)).toBeLessThanOrEqual(10);
    expectWithin(workout.distanceM, 3600);
  });

  it('counts a stop when the setting is off', async () => {
    const { recorder, controls } = await launchAndStartRun();
    await controls.location.stand({ durationSec: 120 });
    expect(recorder.getElapsedSec()).toBe(120);
  });

  it('R4: keeps recording through 40 s of weak GPS', async () => {
    const { controls, runFor, finishRun } = await launchAndStartRun({ autoPause: true });
    await runFor(100);
    controls.location.setAccuracy(60);
    await runFor(40);
    controls.location.setAccuracy(5);
    await runFor(100);
    const { workout } = await finishRun();
    expect(workout.durationSec).toBe(240);
    expectWithin(workout.distanceM, 720);
  });

  it('never ends a manual pause', async () => {
    const { recorder, controls } = await launchAndStartRun({ autoPause: true });
    await controls.location.stand({ durationSec: 30 });
    await recorder.pause();
    await recorder.addFixes(createFixes({ durationSec: 60, startMs: controls.clock.getNowMs() }));
    expect(recorder.getState().liveRun?.pauseReason).toBe('manual');
  });

  it('ends when the setting is switched off', async () => {
    const { recorder, controls, store } = await launchAndStartRun({ autoPause: true });
    await controls.location.stand({ durationSec: 30 });
    await store.updateProfile({ autoPause: false });
    await controls.location.stand({ durationSec: 1 });
    expect(recorder.getState().status).toBe('recording');
  });
});

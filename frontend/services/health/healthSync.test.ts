import { createSqlJsDatabase } from '../../dev/standIns/sqlJsDatabase';
import { launchHealthSync } from '../../test/healthContext';
import { parseTime } from '../../test/healthRecords';
import { buildPoints, buildWorkout } from '../../test/records';
import { listUnsyncedCopyIds } from '../database/healthCopies';
import { deleteWorkouts, getWorkout, upsertWorkouts } from '../database/workouts';

const RUN = buildWorkout();
const ENTRY = buildWorkout({ type: 'rowing', origin: 'manual', distanceM: null, calories: 300 });

let app: Awaited<ReturnType<typeof launchHealthSync>>;
let warn: jest.SpyInstance;

async function saveWorkout(...args: Parameters<typeof app.store.createWorkout>) {
  await app.store.createWorkout(...args);
  await app.healthSync.run();
}

async function relaunch() {
  await app.healthSync.stop();
  app = await launchHealthSync(app.storage, createSqlJsDatabase(app.sqlite.takeSnapshot()));
  await app.healthSync.run();
}

beforeEach(async () => {
  warn = jest.spyOn(console, 'warn').mockImplementation();
  app = await launchHealthSync();
  app.controls.clock.setNow(parseTime('18:31'));
});

afterEach(async () => {
  await app.healthSync.stop();
  warn.mockRestore();
});

describe('copies', () => {
  it('writes a saved run once, with its type, distance and calories', async () => {
    await saveWorkout(RUN);
    await relaunch();

    expect(app.controls.health.getCopies()).toMatchObject([
      { id: RUN.id, type: 'run', distanceM: 5250, calories: 462, version: 1 },
    ]);
  });

  it.each(['health', 'gpx'] as const)('writes no workout imported from %s', async (origin) => {
    await saveWorkout(buildWorkout({ origin }));

    expect(app.controls.health.getCopies()).toEqual([]);
  });

  it('writes no restored workout, even after an edit', async () => {
    await app.database.write((sql) => upsertWorkouts(sql, [ENTRY]));
    await app.store.updateWorkout(ENTRY.id, { calories: 350 });
    await app.healthSync.run();

    expect(app.controls.health.getCopies()).toEqual([]);
  });

  it('does not write back calories that came from the store', async () => {
    await saveWorkout({ ...ENTRY, caloriesSource: 'health' });

    expect(app.controls.health.getCopies()).toMatchObject([{ type: 'rowing', calories: null }]);
  });

  it('writes nothing while access is denied', async () => {
    const save = jest.spyOn(app.device.health, 'saveWorkout');
    app.controls.health.setPermission('denied');

    await saveWorkout(RUN);

    expect(save).not.toHaveBeenCalled();
  });

  it('updates the copy after an edit', async () => {
    await saveWorkout(ENTRY);
    await app.store.updateWorkout(ENTRY.id, { calories: 350 });
    await app.healthSync.run();

    expect(app.controls.health.getCopies()).toMatchObject([{ calories: 350 }]);
  });

  it('leaves the copy alone when only the notes change', async () => {
    await saveWorkout(ENTRY);
    await app.store.updateWorkout(ENTRY.id, { notes: 'Steady' });
    await app.healthSync.run();

    expect(app.controls.health.getCopies()).toMatchObject([{ version: 1 }]);
  });

  it('writes an edit that is made while the first write is in flight', async () => {
    const save = app.device.health.saveWorkout;
    jest.spyOn(app.device.health, 'saveWorkout').mockImplementationOnce(async (...args) => {
      await app.store.updateWorkout(ENTRY.id, { calories: 350 });
      await save(...args);
    });

    await saveWorkout(ENTRY);
    await app.healthSync.run();

    expect(app.controls.health.getCopies()).toMatchObject([{ calories: 350 }]);
  });

  it('removes the copy of a deleted workout', async () => {
    await saveWorkout(RUN);
    await app.store.deleteWorkout(RUN.id);
    await app.healthSync.run();

    expect(app.controls.health.getCopies()).toEqual([]);
  });

  it('updates the copy when an edit arrives by sync', async () => {
    await saveWorkout(ENTRY);
    await app.database.write((sql) => upsertWorkouts(sql, [{ ...ENTRY, distanceM: 4000 }]));
    await app.healthSync.run();

    expect(app.controls.health.getCopies()).toMatchObject([{ distanceM: 4000 }]);
  });

  it('removes the copy when a deletion arrives by sync', async () => {
    await saveWorkout(RUN);
    await app.database.write((sql) => deleteWorkouts(sql, [RUN.id]));
    await app.healthSync.run();

    expect(app.controls.health.getCopies()).toEqual([]);
  });

  it('removes a copy that an earlier installation wrote', async () => {
    await saveWorkout(RUN);
    app = await launchHealthSync(app.storage);
    await app.database.write((sql) => upsertWorkouts(sql, [RUN]));

    await app.store.deleteWorkout(RUN.id);
    await app.healthSync.run();

    expect(app.controls.health.getCopies()).toEqual([]);
  });
});

describe('failures', () => {
  it('leaves a workout unsynced when its write fails', async () => {
    app.controls.health.setFailure('write');

    await saveWorkout(RUN);

    expect(await app.database.read(listUnsyncedCopyIds)).toEqual([RUN.id]);
  });

  it('retries a failed write at the next launch', async () => {
    app.controls.health.setFailure('write');
    await saveWorkout(RUN);
    app.controls.health.setFailure(null);

    await relaunch();

    expect(app.controls.health.getCopies()).toMatchObject([{ id: RUN.id }]);
  });

  it('retries a failed deletion at the next launch', async () => {
    await saveWorkout(RUN);
    app.controls.health.setFailure('write');
    await app.store.deleteWorkout(RUN.id);
    await app.healthSync.run();
    app.controls.health.setFailure(null);

    await relaunch();

    expect(app.controls.health.getCopies()).toEqual([]);
  });

  it('writes the other workouts when the store refuses one', async () => {
    const save = app.device.health.saveWorkout;
    jest
      .spyOn(app.device.health, 'saveWorkout')
      .mockImplementation((copy, version) =>
        copy.id === 'a' ? Promise.reject(new Error('invalid record')) : save(copy, version),
      );

    await saveWorkout(buildWorkout({ id: 'a' }));
    await saveWorkout(buildWorkout({ id: 'b' }));

    expect(app.controls.health.getCopies()).toMatchObject([{ id: 'b' }]);
  });

  it('leaves exactly one copy after a kill at any commit of the save and the write', async () => {
    const killedDatabases: ReturnType<typeof createSqlJsDatabase>[] = [];
    app.sqlite.onCommit(() => killedDatabases.push(createSqlJsDatabase(app.sqlite.takeSnapshot())));
    app.controls.health.setFailure('write');
    await saveWorkout(RUN);

    expect(killedDatabases.length).toBeGreaterThan(1);
    for (const sqlite of killedDatabases) {
      const relaunchedApp = await launchHealthSync(undefined, sqlite);
      await relaunchedApp.healthSync.run();
      expect(relaunchedApp.controls.health.getCopies()).toMatchObject([{ id: RUN.id }]);
    }
  });
});

describe('heart rate', () => {
  function addHeartRate(bpmByTime: Record<string, number>) {
    app.controls.health.addHeartRate(
      Object.entries(bpmByTime).map(([time, bpm]) => ({ timestampMs: parseTime(time), bpm })),
    );
  }

  const readWorkout = (id: string) => app.database.read((sql) => getWorkout(sql, id));

  it('is recomputed when a watch delivers more samples', async () => {
    addHeartRate({ '18:01': 120 });
    await saveWorkout(RUN);
    addHeartRate({ '18:10': 150, '18:20': 168 });

    await relaunch();

    expect(await readWorkout(RUN.id)).toMatchObject({ avgHr: 146, maxHr: 168 });
  });

  it('is filled in when the app is first opened again a week later', async () => {
    await saveWorkout(RUN);
    addHeartRate({ '18:10': 150 });
    app.controls.clock.advance(7 * 24 * 3_600_000);

    await relaunch();

    expect(await readWorkout(RUN.id)).toMatchObject({ avgHr: 150, maxHr: 150 });
  });

  it('leaves out a pause', async () => {
    const points = buildPoints(1800)
      .map((point, index) => ({ ...point, segmentIndex: index < 900 ? 0 : 1 }))
      .filter((_, index) => index < 600 || index >= 1200);
    addHeartRate({ '18:05': 150, '18:15': 70, '18:25': 160 });

    await saveWorkout(RUN, points);

    expect(await readWorkout(RUN.id)).toMatchObject({ avgHr: 155 });
  });

  it('is cleared when an entry moves to a time without samples', async () => {
    addHeartRate({ '18:10': 150 });
    await saveWorkout(ENTRY);

    const times = { startedAtMs: parseTime('08:00'), endedAtMs: parseTime('08:30') };
    await app.store.updateWorkout(ENTRY.id, times);
    await app.healthSync.run();

    expect(await readWorkout(ENTRY.id)).toMatchObject({ avgHr: null, maxHr: null });
  });

  it('is no longer read after one read a day later', async () => {
    await saveWorkout(RUN);
    app.controls.clock.advance(24 * 3_600_000);
    await app.healthSync.run();
    const { heartRateReadCount } = app.controls.health.getStatus();

    await relaunch();

    expect(app.controls.health.getStatus()).toMatchObject({ heartRateReadCount });
  });
});

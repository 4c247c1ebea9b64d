import { strFromU8, unzipSync } from 'fflate';
import { parse } from 'papaparse';

import { createInMemoryApi } from '../../dev/inMemoryApi';
import { buildPoints, buildRoute, buildWorkout } from '../../test/records';
import { createSignedInPhone, type SignedInPhone } from '../../test/testPhone';
import { ApiError } from '../api/apiError';
import { upsertWorkouts } from '../database/workouts';
import { buildDataArchive } from './dataArchive';

const RUN_PATH = 'runs/run-2027-01-12-1800.gpx';

let phone: SignedInPhone;

beforeEach(async () => {
  phone = await createSignedInPhone(createInMemoryApi());
});

async function exportArchive({ account }: SignedInPhone) {
  const archive = await buildDataArchive(account, Date.UTC(2027, 0, 14, 12), jest.fn());
  const files = unzipSync(archive.file.content);
  const readText = (path: string) => strFromU8(files[path] ?? new Uint8Array());
  return {
    ...archive,
    paths: Object.keys(files).sort(),
    rows: parse<Record<string, string>>(readText('workouts.csv'), { header: true }).data,
    countPoints: (path: string) => readText(path).split('<trkpt').length - 1,
  };
}

/** Uploads a run from the first phone, and signs a second one in. */
async function restoreRun(pointCount: number): Promise<SignedInPhone> {
  await phone.account.store.createWorkout(buildWorkout(), buildPoints(pointCount));
  await phone.account.sync.syncNow();
  return createSignedInPhone(phone.server);
}

test('holds a row for each workout and a file for each track and route', async () => {
  const route = buildRoute();
  await phone.account.store.createRoute(route);
  await phone.account.store.createWorkout(buildWorkout({ routeId: route.id }), buildPoints(10));
  await phone.account.store.createWorkout(
    buildWorkout({ type: 'rowing', startedAtMs: Date.UTC(2027, 0, 1) }),
  );

  const { file, paths, rows } = await exportArchive(phone);

  expect(file.fileName).toBe('hopmile-2027-01-14.zip');
  expect(paths).toEqual(['routes/route-River-loop.gpx', RUN_PATH, 'workouts.csv']);
  expect(rows).toMatchObject([
    { type: 'run', route: 'River loop', track_status: 'complete', track_file: RUN_PATH },
    { type: 'rowing', route: '', track_status: '', track_file: '' },
  ]);
});

test('lists every workout of a long history', async () => {
  const workouts = Array.from({ length: 1001 }, () => buildWorkout());
  await phone.account.database.write((sql) => upsertWorkouts(sql, workouts));
  expect((await exportArchive(phone)).rows).toHaveLength(1001);
});

test('gives each route a safe file name of its own', async () => {
  for (const name of ['../loop', 'loop', 'LOOP?', '河 🍺']) {
    await phone.account.store.createRoute(buildRoute({ name }));
  }
  const { paths } = await exportArchive(phone);
  expect(paths.map((path) => path.toLowerCase()).sort()).toEqual([
    'routes/route-loop-2.gpx',
    'routes/route-loop-3.gpx',
    'routes/route-loop.gpx',
    'routes/route-河-🍺.gpx',
    'workouts.csv',
  ]);
});

test('downloads a track that is not on this phone', async () => {
  const { countPoints } = await exportArchive(await restoreRun(5_100));
  expect(countPoints(RUN_PATH)).toBe(5_100);
});

test('fails when a track cannot be downloaded', async () => {
  const secondPhone = await restoreRun(10);
  secondPhone.controls.network.setValue(false);
  await expect(exportArchive(secondPhone)).rejects.toBeInstanceOf(ApiError);
});

test.each([
  ['missing', 0],
  ['partial', 1],
])('marks a track as %s when the server has %i of its chunks', async (status, chunkCount) => {
  const secondPhone = await restoreRun(5_100);
  let requestCount = 0;
  phone.server.setFault(({ path }) =>
    path.includes('/points') && requestCount++ >= chunkCount ? 404 : null,
  );
  expect(await exportArchive(secondPhone)).toMatchObject({
    incompleteTrackCount: 1,
    rows: [{ track_status: status }],
  });
});

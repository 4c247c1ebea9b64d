import { createInMemoryApi } from '../../dev/inMemoryApi';
import { buildGpx } from '../../test/gpx';
import { buildWorkout } from '../../test/records';
import {
  createSignedInPhone,
  listLocalWorkouts,
  listServerWorkouts,
  type SignedInPhone,
} from '../../test/testPhone';
import { createFixes, SNAPSHOT, START_MS } from '../../test/tracks';
import type { PickedFile } from '../device/filePicker';
import { importGpxFile } from './importGpxFile';

const DAY_MS = 86_400_000;
const RUN_GPX = buildGpx([createFixes({ durationSec: 600 })]);

let phone: SignedInPhone;

beforeEach(async () => {
  phone = await createSignedInPhone(createInMemoryApi());
});

function importFile(overrides: Partial<PickedFile> = {}, nowMs = START_MS + DAY_MS) {
  const file = { name: 'run.gpx', sizeBytes: 1, readText: async () => RUN_GPX, ...overrides };
  return importGpxFile(phone.account, file, { snapshot: SNAPSHOT, nowMs, onProgress: jest.fn() });
}

test('stores the run and syncs it', async () => {
  expect((await importFile()).kind).toBe('imported');
  await phone.account.sync.syncNow();
  expect(await listServerWorkouts(phone.server)).toMatchObject([
    { origin: 'gpx', distanceM: 1800 },
  ]);
});

test('does not import the same file twice', async () => {
  await importFile();
  expect((await importFile()).kind).toBe('duplicate');
  expect(await listLocalWorkouts(phone.account)).toHaveLength(1);
});

test("does not import a watch's copy of a run that was recorded here", async () => {
  const recorded = buildWorkout({ startedAtMs: START_MS + 20_000, durationSec: 610 });
  await phone.account.store.createWorkout(recorded);
  expect(await importFile()).toMatchObject({ kind: 'duplicate', workout: { id: recorded.id } });
});

test('imports a run that starts just before another ends', async () => {
  const warmUp = buildWorkout({ startedAtMs: START_MS - 590_000, durationSec: 600 });
  await phone.account.store.createWorkout(warmUp);
  expect((await importFile()).kind).toBe('imported');
});

test('imports a run again after it was deleted', async () => {
  await importFile();
  for (const { id } of await listLocalWorkouts(phone.account)) {
    await phone.account.store.deleteWorkout(id);
  }
  await importFile();
  await phone.account.sync.syncNow();
  expect(await listServerWorkouts(phone.server)).toHaveLength(1);
});

test('refuses a file over 50 MB without reading it', async () => {
  const readText = jest.fn();
  expect(await importFile({ sizeBytes: 60_000_000, readText })).toEqual({
    kind: 'refused',
    message: 'This file is too large. The limit is 50 MB.',
  });
  expect(readText).not.toHaveBeenCalled();
});

test('refuses a run that is dated next week', async () => {
  const outcome = await importFile({}, START_MS - 7 * DAY_MS);
  expect(outcome).toMatchObject({ message: expect.stringContaining('in the future') });
});

test('reports a file that cannot be read', async () => {
  const outcome = await importFile({ readText: () => Promise.reject(new Error('ENOENT')) });
  expect(outcome).toMatchObject({ message: expect.stringContaining('couldn’t be read') });
});

test('reports a full disk and stores nothing', async () => {
  phone.sqlite.setWriteFailure(true);
  expect(await importFile()).toMatchObject({
    message: expect.stringContaining('couldn’t be saved'),
  });
  expect(await listLocalWorkouts(phone.account)).toEqual([]);
});

import { createRunWorkout } from '../../domain/runWorkout';
import { measureTrack } from '../../domain/track';
import { getData, type ApiClient } from '../../services/api/client';
import { parseWorkout, serializeRoute, serializeWorkout } from '../../services/api/wireFormat';
import { createChunk, getChunkCount } from '../../services/database/pointChunks';
import { buildPoints, buildRoute, buildWorkout } from '../../test/records';
import { SNAPSHOT, START_MS } from '../../test/tracks';
import { getLoopPosition } from '../standIns/loop';
import { SERVERS, signUp } from './servers';

const WORKOUT = serializeWorkout(buildWorkout({ notes: 'Windy 🍺', pointCount: 3 }));
const CHUNK = createChunk(buildPoints(3), 0);
const ROUTE = serializeRoute(buildRoute());
const WORKOUT_PATH = { params: { path: { id: WORKOUT.id } } };
const ROUTE_PATH = { params: { path: { id: ROUTE.id } } };

/** Five hours, with the fractional times and accuracies that a phone reports. */
function recordRun() {
  const fixes = Array.from({ length: 18_000 }, (_, index) => ({
    ...getLoopPosition(index * 3.07),
    ...(index % 7 === 0 && { altitudeM: null }),
    timestampMs: START_MS + index * 1000.37,
    accuracyM: 4.748651528 + (index % 5) / 3,
  }));
  const snapshot = { ...SNAPSHOT, weightKgSnapshot: 79.83225712, metMultiplier: 1.0837261934817 };
  const run = measureTrack([fixes.slice(0, 9_000), fixes.slice(9_100)], snapshot);
  return createRunWorkout({ id: WORKOUT.id, origin: 'recorded', run, snapshot, utcOffsetMin: 345 });
}

function getPage(api: ApiClient, path: '/workouts' | '/routes', cursor: number) {
  return getData<{ items: object[]; deletedIds: string[]; nextCursor: number; hasMore: boolean }>(
    api.GET(path, { params: { query: { cursor } } }),
  );
}

function getChunk(api: ApiClient, chunkIndex: number) {
  const params = { ...WORKOUT_PATH.params, query: { chunkIndex } };
  return getData(api.GET('/workouts/{id}/points', { params }));
}

describe.each(SERVERS)('$name', (server) => {
  let api: ApiClient;

  beforeEach(async () => {
    api = await signUp(server);
  });

  test('returns a recorded run and its points exactly as they were sent', async () => {
    const { workout, points } = recordRun();
    const chunks = Array.from({ length: getChunkCount(points.length) }, (_, chunkIndex) =>
      createChunk(points, chunkIndex),
    );
    expect(chunks.length).toBeGreaterThan(1);

    await api.POST('/workouts', { body: serializeWorkout(workout) });
    for (const body of chunks) await api.PUT('/workouts/{id}/points', { ...WORKOUT_PATH, body });

    expect(parseWorkout(await getData(api.GET('/workouts/{id}', WORKOUT_PATH)))).toEqual(workout);
    for (const chunk of chunks) expect(await getChunk(api, chunk.chunkIndex)).toEqual(chunk);
  });

  test('answers a repeated create with the stored workout', async () => {
    const first = await api.POST('/workouts', { body: WORKOUT });

    const second = await api.POST('/workouts', { body: { ...WORKOUT, notes: 'Different' } });

    expect([first.response.status, second.response.status]).toEqual([201, 200]);
    expect(second.data).toEqual(WORKOUT);
  });

  test('answers gone for a second import of one workout', async () => {
    const createImport = () => serializeWorkout(buildWorkout({ origin: 'gpx' }));
    await api.POST('/workouts', { body: createImport() });

    await expect(api.POST('/workouts', { body: createImport() })).rejects.toMatchObject({
      status: 410,
      code: 'gone',
    });
  });

  test('patches only the workout fields that were sent, null included', async () => {
    await api.POST('/workouts', { body: WORKOUT });
    const body = { notes: null, calories: 0, startedAt: '2027-01-12T17:59:00.250Z' };

    const workout = await getData(api.PATCH('/workouts/{id}', { ...WORKOUT_PATH, body }));

    expect(workout).toEqual({ ...WORKOUT, ...body });
  });

  test('answers 404 for a chunk that has not arrived', async () => {
    await api.POST('/workouts', { body: WORKOUT });

    await expect(getChunk(api, 0)).rejects.toMatchObject({ status: 404, code: 'not_found' });
  });

  test('answers 404 for the points of a deleted workout', async () => {
    await api.POST('/workouts', { body: WORKOUT });
    await api.PUT('/workouts/{id}/points', { ...WORKOUT_PATH, body: CHUNK });

    await api.DELETE('/workouts/{id}', WORKOUT_PATH);

    await expect(getChunk(api, 0)).rejects.toMatchObject({ status: 404 });
  });

  test.each<[string, () => Promise<unknown>]>([
    ['a workout', () => api.POST('/workouts', { body: WORKOUT })],
    ['its edit', () => api.PATCH('/workouts/{id}', { ...WORKOUT_PATH, body: { notes: null } })],
    ['its points', () => api.PUT('/workouts/{id}/points', { ...WORKOUT_PATH, body: CHUNK })],
    ['a route', () => api.POST('/routes', { body: ROUTE })],
    ['its name', () => api.PATCH('/routes/{id}', { ...ROUTE_PATH, body: { name: 'Canal' } })],
  ])('answers 410 to %s arriving after the deletion', async (_name, sendWrite) => {
    await api.DELETE('/workouts/{id}', WORKOUT_PATH);
    await api.DELETE('/routes/{id}', ROUTE_PATH);

    await expect(sendWrite()).rejects.toMatchObject({ status: 410, code: 'gone' });
  });

  test("hides one user's workout from another", async () => {
    await api.POST('/workouts', { body: WORKOUT });
    const otherApi = await signUp(server);

    await expect(otherApi.GET('/workouts/{id}', WORKOUT_PATH)).rejects.toMatchObject({
      status: 404,
    });
  });

  test('pulls only what changed after the cursor', async () => {
    const untouched = serializeWorkout(buildWorkout());
    const deleted = serializeWorkout(buildWorkout());
    for (const body of [untouched, deleted, WORKOUT]) await api.POST('/workouts', { body });
    const { nextCursor } = await getPage(api, '/workouts', 0);

    await api.PATCH('/workouts/{id}', { ...WORKOUT_PATH, body: { notes: 'Edited' } });
    await api.DELETE('/workouts/{id}', { params: { path: { id: deleted.id } } });

    expect(await getPage(api, '/workouts', nextCursor)).toEqual({
      items: [{ ...WORKOUT, notes: 'Edited' }],
      deletedIds: [deleted.id],
      nextCursor: expect.any(Number),
      hasMore: false,
    });
  });

  test.each([
    ['/workouts', 500, () => api.POST('/workouts', { body: serializeWorkout(buildWorkout()) })],
    ['/routes', 100, () => api.POST('/routes', { body: serializeRoute(buildRoute()) })],
  ] as const)('pages %s by %i', async (path, pageSize, createRecord) => {
    for (let index = 0; index <= pageSize; index++) await createRecord();

    const firstPage = await getPage(api, path, 0);
    const lastPage = await getPage(api, path, firstPage.nextCursor);

    expect([firstPage.items.length, firstPage.hasMore]).toEqual([pageSize, true]);
    expect([lastPage.items.length, lastPage.hasMore]).toEqual([1, false]);
  });

  test('pulls a renamed route', async () => {
    await api.POST('/routes', { body: ROUTE });

    await api.PATCH('/routes/{id}', { ...ROUTE_PATH, body: { name: 'Canal' } });

    expect((await getPage(api, '/routes', 0)).items).toEqual([{ ...ROUTE, name: 'Canal' }]);
  });

  test('stores null for an unknown route', async () => {
    const body = { ...WORKOUT, routeId: ROUTE.id };

    expect(await getData(api.POST('/workouts', { body }))).toMatchObject({ routeId: null });
  });

  test('pulls a workout again when its route is deleted', async () => {
    await api.POST('/routes', { body: ROUTE });
    await api.POST('/workouts', { body: { ...WORKOUT, routeId: ROUTE.id } });
    const { nextCursor } = await getPage(api, '/workouts', 0);

    await api.DELETE('/routes/{id}', ROUTE_PATH);

    expect((await getPage(api, '/workouts', nextCursor)).items).toEqual([WORKOUT]);
  });
});

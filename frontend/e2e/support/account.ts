/** Users on the dev server, and records seeded through its API. */
import { randomUUID } from 'node:crypto';

import { START_TIME_MS } from '../../dev/standIns/clock';
import { getLoopPosition, LOOP_LENGTH_M } from '../../dev/standIns/loop';
import { calculateBeersEarned } from '../../domain/beers';
import { createProfileSnapshot } from '../../domain/calories';
import type { LocationFix, Profile, Route, Workout } from '../../domain/models';
import { encodePolyline } from '../../domain/polyline';
import { createRunWorkout } from '../../domain/runWorkout';
import { measureTrack } from '../../domain/track';
import { serializeRoute, serializeWorkout, type Schemas } from '../../services/api/wireFormat';
import { createChunk, getChunkCount } from '../../services/database/pointChunks';
import { buildProfile, buildRoute, buildWorkout } from '../../test/records';
import { API_URL } from './settings';

const ROUTE_VERTEX_COUNT = 200;
const DEFAULT_START_MS = START_TIME_MS - 2 * 3_600_000;

export interface TestAccount {
  id: string;
  email: string;
  /** Calls the API as this user. Throws on an error status. */
  request<Body>(method: string, path: string, body?: unknown): Promise<Body>;
  updateProfile(changes: Partial<Profile>): Promise<void>;
  /** A run along the simulated loop, with its points. By default one lap in 30 minutes. */
  createRun(overrides?: Partial<Workout>): Promise<Workout>;
  /** By default 20 minutes and 300 kcal of rowing. */
  createMachineWorkout(overrides?: Partial<Workout>): Promise<Workout>;
  /** By default the simulated loop. */
  createRoute(overrides?: Partial<Route>): Promise<Route>;
}

async function callApi<Body>(method: string, path: string, body?: unknown, token?: string) {
  const response = await fetch(`${API_URL}${path}`, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
  return JSON.parse(text || 'null') as Body;
}

export function createEmail(): string {
  return `runner-${randomUUID().slice(0, 8)}@example.com`;
}

/** Returns the code that the dev server last mailed to `email`. */
export async function readSignInCode(email: string): Promise<string> {
  const path = `/dev/sign-in-code?${new URLSearchParams({ email })}`;
  return (await callApi<{ code: string }>('GET', path)).code;
}

export async function requestSignInCode(email: string): Promise<string> {
  await callApi('POST', '/auth/request-code', { email });
  return readSignInCode(email);
}

/** The pace varies slightly, so that splits and charts have a shape. */
function createLoopFixes(startedAtMs: number, durationSec: number, distanceM: number) {
  return Array.from({ length: durationSec + 1 }, (_, elapsedSec): LocationFix => {
    const timeFraction = elapsedSec / durationSec;
    const distanceFraction = timeFraction - 0.003 * Math.sin(3 * Math.PI * timeFraction);
    const position = getLoopPosition(distanceFraction * distanceM);
    return { ...position, timestampMs: startedAtMs + elapsedSec * 1000, accuracyM: 6 };
  });
}

export async function createAccount(): Promise<TestAccount> {
  const email = createEmail();
  const code = await requestSignInCode(email);
  const { token, account } = await callApi<{ token: string; account: Schemas['Account'] }>(
    'POST',
    '/auth/verify',
    { email, code },
  );
  const request: TestAccount['request'] = (method, path, body) =>
    callApi(method, path, body, token);
  let profile = buildProfile();
  await request('PUT', '/me', profile);

  async function uploadWorkout(draft: Workout, overrides: Partial<Workout>): Promise<Workout> {
    const { calories, beerKcalSnapshot } = { ...draft, ...overrides };
    const beersEarned = calculateBeersEarned(calories, beerKcalSnapshot);
    const workout = { ...draft, beersEarned, ...overrides };
    await request('POST', '/workouts', serializeWorkout(workout));
    return workout;
  }

  return {
    id: account.id,
    email,
    request,
    async updateProfile(changes) {
      profile = { ...profile, ...changes };
      await request('PATCH', '/me', changes);
    },
    async createRun(overrides = {}) {
      const { startedAtMs = DEFAULT_START_MS, durationSec = 1800 } = overrides;
      const distanceM = overrides.distanceM ?? LOOP_LENGTH_M;
      const snapshot = createProfileSnapshot(profile, startedAtMs);
      const run = measureTrack([createLoopFixes(startedAtMs, durationSec, distanceM)], snapshot);
      const { workout: draft, points } = createRunWorkout({
        id: randomUUID(),
        origin: 'recorded',
        run: { ...run, distanceM },
        snapshot,
        utcOffsetMin: 0,
      });
      const workout = await uploadWorkout(draft, overrides);
      for (let index = 0; index < getChunkCount(points.length); index++) {
        await request('PUT', `/workouts/${workout.id}/points`, createChunk(points, index));
      }
      return workout;
    },
    createMachineWorkout(overrides = {}) {
      const draft = buildWorkout({
        ...createProfileSnapshot(profile, DEFAULT_START_MS),
        type: 'rowing',
        origin: 'manual',
        startedAtMs: DEFAULT_START_MS - 24 * 3_600_000,
        durationSec: 1200,
        distanceM: null,
        calories: 300,
        caloriesSource: 'machine',
        ...overrides,
      });
      return uploadWorkout(draft, overrides);
    },
    async createRoute(overrides = {}) {
      const vertices = Array.from({ length: ROUTE_VERTEX_COUNT + 1 }, (_, index) =>
        getLoopPosition((index / ROUTE_VERTEX_COUNT) * LOOP_LENGTH_M),
      );
      const polyline = encodePolyline(vertices);
      const route = buildRoute({ polyline, distanceM: LOOP_LENGTH_M, ...overrides });
      await request('POST', '/routes', serializeRoute(route));
      return route;
    },
  };
}

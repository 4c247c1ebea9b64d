/** Valid records for tests. */

import { randomUUID } from 'node:crypto';

import {
  UNTRACKED_WORKOUT_FIELDS,
  type Profile,
  type Route,
  type TrackPoint,
  type Workout,
} from '../domain/models';

const STARTED_AT_MS = Date.parse('2027-01-12T18:00:00Z');
const DURATION_SEC = 1_800;

/** A 30-minute run without a track. `endedAtMs` follows the start and the duration. */
export function buildWorkout(overrides: Partial<Workout> = {}): Workout {
  const { startedAtMs = STARTED_AT_MS, durationSec = DURATION_SEC } = overrides;
  return {
    id: randomUUID(),
    type: 'run',
    origin: 'recorded',
    startedAtMs,
    endedAtMs: startedAtMs + durationSec * 1000,
    utcOffsetMin: 0,
    durationSec,
    distanceM: 5_250,
    calories: 462,
    caloriesSource: 'computed',
    beersEarned: 3,
    weightKgSnapshot: 80,
    metMultiplier: 1,
    beerNameSnapshot: 'Lager',
    beerKcalSnapshot: 150,
    notes: null,
    ...UNTRACKED_WORKOUT_FIELDS,
    ...overrides,
  };
}

/** One point a second, due north at about 3 m/s. */
export function buildPoints(count: number): TrackPoint[] {
  return Array.from({ length: count }, (_, index) => ({
    timestampMs: STARTED_AT_MS + index * 1000,
    lat: 51.5 + index * 0.000027,
    lon: -0.12,
    accuracyM: 5,
    altitudeM: null,
    segmentIndex: 0,
  }));
}

export function buildRoute(overrides: Partial<Route> = {}): Route {
  return {
    id: randomUUID(),
    name: 'River loop',
    polyline: '_riyH~lVo}@??o}@n}@?',
    distanceM: 2_900,
    createdAtMs: STARTED_AT_MS,
    ...overrides,
  };
}

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    displayName: null,
    weightKg: 80,
    heightCm: 180,
    birthYear: 1990,
    sex: 'male',
    units: 'km',
    bodyUnits: 'metric',
    calorieEstimate: 'standard',
    favouriteBeer: null,
    backgroundTracking: true,
    voiceCues: false,
    autoPause: false,
    ...overrides,
  };
}

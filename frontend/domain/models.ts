/** The records that the app stores and syncs. Times are epoch milliseconds. */

export const MACHINE_TYPES = ['treadmill', 'bike', 'elliptical', 'rowing'] as const;

export type MachineType = (typeof MACHINE_TYPES)[number];
export type WorkoutType = 'run' | MachineType;
export type CaloriesSource = 'computed' | 'machine' | 'health';
export type WorkoutOrigin = 'recorded' | 'manual' | 'gpx' | 'health';
export type Sex = 'female' | 'male' | 'other';
export type DistanceUnit = 'km' | 'mi';
export type BodyUnits = 'metric' | 'imperial';
export type CalorieEstimate = 'standard' | 'personalised';

export interface Coordinate {
  lat: number;
  lon: number;
}

/** A position as the operating system reports it, before any filtering. */
export interface LocationFix extends Coordinate {
  timestampMs: number;
  accuracyM: number | null;
  altitudeM: number | null;
}

/** An accepted fix. Points with different `segmentIndex` values are never joined. */
export interface TrackPoint extends Coordinate {
  timestampMs: number;
  accuracyM: number;
  altitudeM: number | null;
  segmentIndex: number;
}

export interface Beer {
  name: string;
  brewery: string | null;
  /** Whole kcal. */
  kcalPerServing: number;
  servingMl: number;
  abv: number | null;
  /** The beer's id at Untappd. */
  externalId: string | null;
}

export interface Profile {
  displayName: string | null;
  weightKg: number;
  heightCm: number;
  birthYear: number;
  sex: Sex;
  units: DistanceUnit;
  bodyUnits: BodyUnits;
  calorieEstimate: CalorieEstimate;
  /** Null stands for the default beer. */
  favouriteBeer: Beer | null;
  backgroundTracking: boolean;
  voiceCues: boolean;
  autoPause: boolean;
}

/** Profile values copied when a workout starts, so later profile edits do not change it. */
export interface ProfileSnapshot {
  weightKgSnapshot: number;
  metMultiplier: number;
  beerNameSnapshot: string;
  beerKcalSnapshot: number;
}

/** The fastest time, in whole seconds, over each distance within one run. */
export interface BestEfforts {
  best1kSec: number | null;
  bestMileSec: number | null;
  best5kSec: number | null;
  best10kSec: number | null;
  bestHalfMarathonSec: number | null;
}

export interface Workout extends ProfileSnapshot, BestEfforts {
  id: string;
  type: WorkoutType;
  origin: WorkoutOrigin;
  startedAtMs: number;
  /** Wall-clock end, pauses included. */
  endedAtMs: number;
  /** Minutes east of UTC at the start. */
  utcOffsetMin: number;
  /** Whole seconds, pauses excluded. */
  durationSec: number;
  /** Whole metres. */
  distanceM: number | null;
  /** Whole kcal. */
  calories: number;
  caloriesSource: CaloriesSource;
  beersEarned: number;
  /** Whole metres. */
  elevationGainM: number | null;
  avgHr: number | null;
  maxHr: number | null;
  routeId: string | null;
  notes: string | null;
  /** The simplified track, one encoded polyline per segment. Empty without a track. */
  previewPolylines: string[];
  pointCount: number;
}

/** The values of a workout without a track or heart rate samples. */
export const UNTRACKED_WORKOUT_FIELDS = {
  elevationGainM: null,
  avgHr: null,
  maxHr: null,
  best1kSec: null,
  bestMileSec: null,
  best5kSec: null,
  best10kSec: null,
  bestHalfMarathonSec: null,
  routeId: null,
  previewPolylines: [] as string[],
  pointCount: 0,
} satisfies Partial<Workout>;

/** The fields that can change after a workout is saved. */
export type WorkoutChanges = Partial<
  Pick<
    Workout,
    | 'type'
    | 'startedAtMs'
    | 'endedAtMs'
    | 'utcOffsetMin'
    | 'durationSec'
    | 'distanceM'
    | 'calories'
    | 'caloriesSource'
    | 'beersEarned'
    | 'avgHr'
    | 'maxHr'
    | 'routeId'
    | 'notes'
  >
>;

export interface Route {
  id: string;
  name: string;
  /** The path as an encoded polyline of precision 5. */
  polyline: string;
  /** Whole metres. */
  distanceM: number;
  createdAtMs: number;
}

export type SyncStatus = 'synced' | 'pending' | 'failed';

export type StoredWorkout = Workout & { syncStatus: SyncStatus };
export type StoredRoute = Route & { syncStatus: SyncStatus };

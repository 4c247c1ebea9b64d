import { getLocalHour } from './calendar';
import type { DistanceUnit, Workout, WorkoutType } from './models';
import { convertMetresToFeet, convertMetresToUnit } from './units';

export const WORKOUT_TYPE_LABELS: Record<WorkoutType, string> = {
  run: 'Run',
  treadmill: 'Treadmill',
  bike: 'Bike',
  elliptical: 'Elliptical',
  rowing: 'Rowing',
};

const UNKNOWN_PACE = '–:––';
const MAX_PACE_SEC = 3599;
const MIN_PACE_DISTANCE_M = 10;

const integerFormat = new Intl.NumberFormat('en-GB', { maximumFractionDigits: 0 });

export function formatInteger(value: number): string {
  return integerFormat.format(value);
}

/** `noun` must form its plural with an s. */
export function formatCount(count: number, noun: string): string {
  return `${formatInteger(count)} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatDistanceValue(distanceM: number, unit: DistanceUnit): string {
  const distance = convertMetresToUnit(distanceM, unit);
  if (distance >= 1000) return formatInteger(distance);
  return distance.toFixed(distance >= 100 ? 1 : 2);
}

export function formatDistance(distanceM: number, unit: DistanceUnit): string {
  return `${formatDistanceValue(distanceM, unit)} ${unit}`;
}

/** An approximate distance, in metres or feet when it is short. */
export function formatShortDistance(distanceM: number, unit: DistanceUnit): string {
  const length = unit === 'km' ? distanceM : convertMetresToFeet(distanceM);
  const roundedLength = Math.max(10, Math.round(length / 10) * 10);
  if (roundedLength < 1000) return `${roundedLength} ${unit === 'km' ? 'm' : 'ft'}`;
  return `${convertMetresToUnit(distanceM, unit).toFixed(1)} ${unit}`;
}

export function formatElevation(elevationM: number, unit: DistanceUnit): string {
  return unit === 'km'
    ? `${formatInteger(elevationM)} m`
    : `${formatInteger(convertMetresToFeet(elevationM))} ft`;
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

export function formatDuration(durationSec: number): string {
  const totalSec = Math.round(durationSec);
  const hours = Math.floor(totalSec / 3600);
  const minutes = Math.floor(totalSec / 60) % 60;
  const secondsText = padTwoDigits(totalSec % 60);
  return hours > 0
    ? `${hours}:${padTwoDigits(minutes)}:${secondsText}`
    : `${minutes}:${secondsText}`;
}

export function formatMinutes(durationSec: number): string {
  const totalMinutes = Math.round(durationSec / 60);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${formatInteger(hours)} h` : `${formatInteger(hours)} h ${minutes} min`;
}

/** Time per kilometre or mile, without the unit. */
export function formatPace(distanceM: number, durationSec: number, unit: DistanceUnit): string {
  if (distanceM < MIN_PACE_DISTANCE_M || durationSec <= 0) return UNKNOWN_PACE;
  const paceSec = durationSec / convertMetresToUnit(distanceM, unit);
  return paceSec > MAX_PACE_SEC ? UNKNOWN_PACE : formatDuration(paceSec);
}

export function formatBeerValue(beers: number): string {
  return beers === 0 ? '0' : beers.toFixed(1);
}

export function getBeerNoun(beers: number): string {
  return beers === 1 ? 'beer' : 'beers';
}

export function formatBeers(beers: number): string {
  return `${formatBeerValue(beers)} ${getBeerNoun(beers)}`;
}

export function formatWorkoutTitle(
  workout: Pick<Workout, 'type' | 'startedAtMs' | 'utcOffsetMin'>,
): string {
  if (workout.type !== 'run') return WORKOUT_TYPE_LABELS[workout.type];
  const hour = getLocalHour(workout.startedAtMs, workout.utcOffsetMin);
  if (hour < 4 || hour >= 22) return 'Night run';
  if (hour < 11) return 'Morning run';
  if (hour < 14) return 'Lunch run';
  return hour < 17 ? 'Afternoon run' : 'Evening run';
}

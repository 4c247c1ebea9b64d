/** Health store records for tests. */
import type { HealthCopy, HealthWorkout } from '../domain/health';

/** Epoch milliseconds of a UTC time, such as `18:01`, on 12 January 2027. */
export function parseTime(time: string): number {
  return Date.parse(`2027-01-12T${time}Z`);
}

/** A watch's treadmill workout from 18:01 to 18:31. The duration follows the start and the end. */
export function buildHealthWorkout(overrides: Partial<HealthWorkout> = {}): HealthWorkout {
  const { startMs = parseTime('18:01'), endMs = parseTime('18:31') } = overrides;
  return {
    id: `watch-${startMs}`,
    type: 'treadmill',
    startMs,
    endMs,
    durationSec: (endMs - startMs) / 1000,
    distanceM: 5000,
    calories: 300,
    ...overrides,
  };
}

/** Our copy of a run from 18:00 to 18:30. */
export const RUN_COPY: HealthCopy = {
  id: 'run-1',
  type: 'run',
  startMs: parseTime('18:00'),
  endMs: parseTime('18:30'),
  durationSec: 1800,
  distanceM: 5250,
  calories: 462,
  isManualEntry: false,
};

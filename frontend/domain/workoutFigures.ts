/** The figures that describe one workout. */

import {
  formatDistanceValue,
  formatDuration,
  formatElevation,
  formatInteger,
  formatPace,
} from './format';
import type { DistanceUnit, Workout } from './models';
import { convertMetresToUnit } from './units';

const SECONDS_PER_HOUR = 3600;
const ROWING_SPLIT_M = 500;

interface Figure {
  value: string;
  label: string;
}

/** At most six, which fill two rows. The elevation chart also states the gain. */
export function listWorkoutFigures(workout: Workout, units: DistanceUnit): Figure[] {
  const { distanceM, avgHr, maxHr, elevationGainM } = workout;
  const hasDistance = distanceM !== null && distanceM > 0;
  const figures = [
    hasDistance && { value: formatDistanceValue(distanceM, units), label: units },
    { value: formatDuration(workout.durationSec), label: 'Time' },
    hasDistance && getSpeedFigure(workout, distanceM, units),
    { value: formatInteger(workout.calories), label: 'kcal' },
    avgHr !== null && { value: String(avgHr), label: 'Avg bpm' },
    maxHr !== null && { value: String(maxHr), label: 'Max bpm' },
    elevationGainM !== null && { value: formatElevation(elevationGainM, units), label: 'Climbed' },
  ];
  return figures.filter((figure) => figure !== false).slice(0, 6);
}

/** Speed in the form that each sport's machines display. */
function getSpeedFigure(
  { type, durationSec }: Workout,
  distanceM: number,
  units: DistanceUnit,
): Figure {
  switch (type) {
    case 'run':
    case 'treadmill':
      return { value: formatPace(distanceM, durationSec, units), label: `Avg pace /${units}` };
    case 'rowing':
      return {
        value: formatDuration((durationSec * ROWING_SPLIT_M) / distanceM),
        label: 'Avg /500 m',
      };
    case 'bike':
    case 'elliptical': {
      const speed = (convertMetresToUnit(distanceM, units) * SECONDS_PER_HOUR) / durationSec;
      return { value: speed.toFixed(1), label: units === 'km' ? 'Avg km/h' : 'Avg mph' };
    }
  }
}

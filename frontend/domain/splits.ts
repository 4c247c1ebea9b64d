/** Splits and the pace chart's series. */

import type { DistanceUnit } from './models';
import {
  createTimeInterpolator,
  getTimelineDistanceM,
  type SeriesPoint,
  type TimelineSample,
} from './timeline';
import { METRES_PER_UNIT } from './units';

/** Over a shorter remainder, the pace is mostly position error. */
const MIN_PARTIAL_SPLIT_M = 50;
const PACE_INTERVAL_COUNT = 120;
const MIN_PACE_WINDOW_M = 200;

export interface Split {
  /** Counts from 1. */
  number: number;
  distanceM: number;
  durationSec: number;
  isPartial: boolean;
  isFastest: boolean;
}

/** The fastest split is marked only among two or more whole ones. */
export function calculateSplits(timeline: readonly TimelineSample[], unit: DistanceUnit): Split[] {
  const splitLengthM = METRES_PER_UNIT[unit];
  const totalDistanceM = Math.round(getTimelineDistanceM(timeline));
  const getTimeSec = createTimeInterpolator(timeline);

  const splits: Split[] = [];
  for (let startM = 0; totalDistanceM - startM >= MIN_PARTIAL_SPLIT_M; startM += splitLengthM) {
    const distanceM = Math.min(splitLengthM, totalDistanceM - startM);
    const startSec = getTimeSec(startM);
    splits.push({
      number: splits.length + 1,
      distanceM,
      durationSec: getTimeSec(startM + distanceM) - startSec,
      isPartial: splitLengthM - distanceM >= 1,
      isFastest: false,
    });
  }

  const [fastest, secondFastest] = splits
    .filter((split) => !split.isPartial)
    .sort((left, right) => Math.round(left.durationSec) - Math.round(right.durationSec));
  if (fastest && secondFastest) {
    fastest.isFastest = true;
  }
  return splits;
}

/** Pace in seconds per metre at even distances, each averaged over a centred window. */
export function calculatePaceSeries(timeline: readonly TimelineSample[]): SeriesPoint[] {
  const totalDistanceM = getTimelineDistanceM(timeline);
  if (totalDistanceM < 2 * MIN_PACE_WINDOW_M) {
    return [];
  }
  const intervalM = totalDistanceM / PACE_INTERVAL_COUNT;
  const windowM = Math.max(MIN_PACE_WINDOW_M, 2 * intervalM);
  const getStartSec = createTimeInterpolator(timeline);
  const getEndSec = createTimeInterpolator(timeline);

  return Array.from({ length: PACE_INTERVAL_COUNT + 1 }, (_, index) => {
    const distanceM = index * intervalM;
    const startM = Math.min(Math.max(0, distanceM - windowM / 2), totalDistanceM - windowM);
    return { distanceM, value: (getEndSec(startM + windowM) - getStartSec(startM)) / windowM };
  });
}

/** The elevation profile and elevation gain, from altitudes that are noisy or missing. */

import { calculateDistanceM } from './geo';
import type { TrackPoint } from './models';
import { calculateMedian } from './statistics';
import { createTimeline, type SeriesPoint, type TimelineSample } from './timeline';

const BIN_LENGTH_M = 50;
const SMOOTHING_RADIUS_BINS = 2;
const MIN_PROFILE_BINS = 3;
const MAX_SERIES_LENGTH = 150;
/** A barometer's readings need the lower threshold, GPS altitudes up to the higher one. */
const MIN_CLIMB_M = 3;
const MAX_CLIMB_M = 12;
const CLIMB_NOISE_RATIO = 12;
/** After a longer gap between segments, the change in altitude was not climbed during the run. */
const MAX_CONTINUOUS_GAP_M = 100;

/** Whole metres, or null when the track has too few altitudes. */
export function calculateElevationGainM(points: readonly TrackPoint[]): number | null {
  const gainsM = splitAtGaps(points)
    .map((section) => calculateMedianProfile(createTimeline(section)))
    .filter((profile) => profile.length >= MIN_PROFILE_BINS)
    .map((profile) => sumClimbsM(smoothProfile(profile), calculateClimbThresholdM(profile)));
  return gainsM.length === 0 ? null : Math.round(gainsM.reduce((sum, gainM) => sum + gainM));
}

/** Smoothed altitude in metres by distance. Empty when the track has too few altitudes. */
export function calculateElevationSeries(timeline: readonly TimelineSample[]): SeriesPoint[] {
  const profile = smoothProfile(calculateMedianProfile(timeline));
  if (profile.length < MIN_PROFILE_BINS) {
    return [];
  }
  const stride = Math.ceil(profile.length / MAX_SERIES_LENGTH);
  return profile.filter((_, index) => index % stride === 0 || index === profile.length - 1);
}

function splitAtGaps(points: readonly TrackPoint[]): TrackPoint[][] {
  const sections: TrackPoint[][] = [[]];
  points.forEach((point, index) => {
    const previous = points[index - 1];
    const isNewSegment = previous && previous.segmentIndex !== point.segmentIndex;
    if (isNewSegment && calculateDistanceM(previous, point) > MAX_CONTINUOUS_GAP_M) {
      sections.push([]);
    }
    sections.at(-1)?.push(point);
  });
  return sections;
}

/** The median altitude of each distance bin. A median discards spikes, which a mean would spread. */
function calculateMedianProfile(timeline: readonly TimelineSample[]): SeriesPoint[] {
  const altitudesByBin = new Map<number, number[]>();
  for (const { distanceM, altitudeM } of timeline) {
    if (altitudeM !== null) {
      const binIndex = Math.round(distanceM / BIN_LENGTH_M);
      const altitudesM = altitudesByBin.get(binIndex) ?? [];
      altitudesM.push(altitudeM);
      altitudesByBin.set(binIndex, altitudesM);
    }
  }
  return Array.from(altitudesByBin, ([binIndex, altitudesM]) => ({
    distanceM: binIndex * BIN_LENGTH_M,
    value: calculateMedian(altitudesM),
  }));
}

function smoothProfile(profile: readonly SeriesPoint[]): SeriesPoint[] {
  return profile.map(({ distanceM }, index) => {
    const neighbours = profile.slice(
      Math.max(0, index - SMOOTHING_RADIUS_BINS),
      index + SMOOTHING_RADIUS_BINS + 1,
    );
    const sumM = neighbours.reduce((sum, neighbour) => sum + neighbour.value, 0);
    return { distanceM, value: sumM / neighbours.length };
  });
}

/** Noise is how far a bin typically lies from the line through its neighbours; slopes add none. */
function calculateClimbThresholdM(profile: readonly SeriesPoint[]): number {
  const deviationsM = profile.flatMap(({ value }, index) => {
    const previous = profile[index - 1];
    const next = profile[index + 1];
    return previous && next ? [Math.abs(value - (previous.value + next.value) / 2)] : [];
  });
  const thresholdM = CLIMB_NOISE_RATIO * calculateMedian(deviationsM);
  return Math.min(MAX_CLIMB_M, Math.max(MIN_CLIMB_M, thresholdM));
}

/** Hysteresis: a climb counts, from its foot to its top, once it is `thresholdM` high. */
function sumClimbsM(profile: readonly SeriesPoint[], thresholdM: number): number {
  let gainM = 0;
  let isClimbing = false;
  let extremeM = Infinity;
  for (const { value } of profile) {
    const riseM = value - extremeM;
    if (riseM >= (isClimbing ? 0 : thresholdM)) {
      gainM += riseM;
      isClimbing = true;
      extremeM = value;
    } else if (riseM <= (isClimbing ? -thresholdM : 0)) {
      isClimbing = false;
      extremeM = value;
    }
  }
  return gainM;
}

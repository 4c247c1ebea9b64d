import { createTrack, type TrackLeg } from '../test/tracks';
import type { DistanceUnit } from './models';
import { calculatePaceSeries, calculateSplits } from './splits';
import { createTimeline } from './timeline';

function getSplits(legs: TrackLeg[], unit: DistanceUnit = 'km') {
  return calculateSplits(createTimeline(createTrack(legs)), unit);
}

function getSplitSeconds(legs: TrackLeg[], unit: DistanceUnit = 'km') {
  return getSplits(legs, unit).map((split) => Math.round(split.durationSec));
}

describe('calculateSplits', () => {
  const slowFastSlow = [
    { durationSec: 400, speedMps: 2.5 },
    { durationSec: 250, speedMps: 4 },
    { durationSec: 500, speedMps: 2 },
  ];

  it('times each kilometre', () => {
    expect(getSplitSeconds(slowFastSlow)).toEqual([400, 250, 500]);
  });

  it('times each mile', () => {
    expect(getSplitSeconds([{ durationSec: 1_073, speedMps: 3 }], 'mi')).toEqual([536, 536]);
  });

  it('interpolates between points that are far apart', () => {
    const points = createTrack([{ durationSec: 500, speedMps: 4 }]);
    const timeline = createTimeline(points.filter((_, index) => index % 100 === 0));

    expect(calculateSplits(timeline, 'km')[0]?.durationSec).toBeCloseTo(250);
  });

  it('excludes the time and the distance of a pause', () => {
    const legs = [
      { durationSec: 100, speedMps: 4 },
      { durationSec: 120, speedMps: 1.5, isPaused: true },
      { durationSec: 150, speedMps: 4 },
    ];

    expect(getSplitSeconds(legs)).toEqual([250]);
  });

  it('marks the fastest split', () => {
    expect(getSplits(slowFastSlow).map((split) => split.isFastest)).toEqual([false, true, false]);
  });

  it('ends with a partial split for the remainder', () => {
    expect(getSplits([{ durationSec: 300, speedMps: 4 }])[1]).toMatchObject({
      number: 2,
      distanceM: 200,
      isPartial: true,
    });
  });

  it('drops a remainder under 50 m', () => {
    expect(getSplits([{ durationSec: 260, speedMps: 4 }])).toHaveLength(1);
  });

  it('never marks a partial split as the fastest', () => {
    const legs = [...slowFastSlow, { durationSec: 50, speedMps: 6 }];

    expect(getSplits(legs).findIndex((split) => split.isFastest)).toBe(1);
  });

  it('marks nothing when there is only one whole split', () => {
    expect(getSplits([{ durationSec: 300, speedMps: 4 }])[0]?.isFastest).toBe(false);
  });

  it('has no splits without points', () => {
    expect(calculateSplits([], 'km')).toEqual([]);
  });
});

describe('calculatePaceSeries', () => {
  it('follows a change of pace', () => {
    const points = createTrack([
      { durationSec: 400, speedMps: 2.5 },
      { durationSec: 250, speedMps: 4 },
    ]);

    const series = calculatePaceSeries(createTimeline(points));

    expect([series[0]?.value, series.at(-1)?.value]).toEqual([
      expect.closeTo(0.4),
      expect.closeTo(0.25),
    ]);
  });

  it('has the same length for a long run', () => {
    const points = createTrack([{ durationSec: 14_400, speedMps: 3 }]);

    expect(calculatePaceSeries(createTimeline(points))).toHaveLength(121);
  });

  it('is empty for a run under 400 m', () => {
    const points = createTrack([{ durationSec: 100, speedMps: 3 }]);

    expect(calculatePaceSeries(createTimeline(points))).toEqual([]);
  });
});

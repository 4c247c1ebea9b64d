import { createGaussianNoise, createTrack } from '../test/tracks';
import { calculateElevationGainM, calculateElevationSeries } from './elevation';
import { createTimeline } from './timeline';

const SIX_KILOMETRES = [{ durationSec: 2_000, speedMps: 3 }];

/** Three hills of 40 m over 6 km. */
function getHillAltitudeM(distanceM: number): number {
  return 20 - 20 * Math.cos((distanceM * Math.PI) / 1_000);
}

function getGainM(getAltitudeM: (distanceM: number) => number | null) {
  return calculateElevationGainM(createTrack(SIX_KILOMETRES, { getAltitudeM }));
}

describe('calculateElevationGainM', () => {
  it('sums the climbs', () => {
    const gainM = getGainM(getHillAltitudeM);

    expect(gainM).toBeGreaterThanOrEqual(117);
    expect(gainM).toBeLessThanOrEqual(120);
  });

  it('counts no descent', () => {
    expect(getGainM((distanceM) => 500 - distanceM / 50)).toBe(0);
  });

  it('gains nothing from 5 m of noise on flat ground', () => {
    const getNoiseM = createGaussianNoise(5);

    expect(getGainM(() => 30 + getNoiseM())).toBe(0);
  });

  it('finds the hills under 5 m of noise', () => {
    const getNoiseM = createGaussianNoise(5);

    const gainM = getGainM((distanceM) => getHillAltitudeM(distanceM) + getNoiseM());

    expect(gainM).toBeGreaterThanOrEqual(108);
    expect(gainM).toBeLessThanOrEqual(132);
  });

  it('ignores a spike', () => {
    expect(getGainM((distanceM) => (distanceM === 3_000 ? 400 : 30))).toBe(0);
  });

  it('ignores height gained far away during a pause', () => {
    const points = createTrack(
      [
        { durationSec: 300, speedMps: 3 },
        { durationSec: 300, speedMps: 10, isPaused: true },
        { durationSec: 300, speedMps: 3 },
      ],
      { getAltitudeM: (distanceM) => (distanceM < 1_000 ? 0 : 200) },
    );

    expect(calculateElevationGainM(points)).toBe(0);
  });

  it('is null without altitudes', () => {
    expect(getGainM(() => null)).toBeNull();
  });
});

describe('calculateElevationSeries', () => {
  it('skips points without an altitude', () => {
    const points = createTrack(SIX_KILOMETRES, {
      getAltitudeM: (distanceM) => (distanceM % 2 === 0 ? null : 30),
    });

    const altitudesM = calculateElevationSeries(createTimeline(points)).map(({ value }) => value);

    expect(new Set(altitudesM)).toEqual(new Set([30]));
  });

  it('has at most 151 values for a marathon', () => {
    const points = createTrack([{ durationSec: 14_400, speedMps: 3 }], { getAltitudeM: () => 30 });

    expect(calculateElevationSeries(createTimeline(points)).length).toBeLessThanOrEqual(151);
  });

  it('is empty without altitudes', () => {
    expect(calculateElevationSeries(createTimeline(createTrack(SIX_KILOMETRES)))).toEqual([]);
  });
});

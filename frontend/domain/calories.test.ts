import { buildProfile } from '../test/records';
import { SNAPSHOT } from '../test/tracks';
import {
  calculateMachineCalories,
  calculateRunCalories,
  createProfileSnapshot,
  estimateRouteCalories,
  estimateRunDistanceM,
} from './calories';

const NOW_MS = Date.UTC(2026, 5, 15);

describe('calculateRunCalories', () => {
  it.each([
    [7_900, 672],
    [8_000, 823],
    [9_900, 823],
    [9_960, 924],
    [12_000, 924],
    [12_040, 924],
    [12_100, 1075],
  ])('gives %i m in an hour at 80 kg %i kcal', (distanceM, expectedKcal) => {
    expect(calculateRunCalories(distanceM, 3600, SNAPSHOT)).toBe(expectedKcal);
  });

  it('applies the MET multiplier', () => {
    expect(calculateRunCalories(5250, 1800, { ...SNAPSHOT, metMultiplier: 1.5 })).toBe(693);
  });
});

test.each([
  ['treadmill', 378],
  ['bike', 315],
  ['elliptical', 210],
  ['rowing', 294],
] as const)('30 minutes of %s at 80 kg are %i kcal', (type, expectedKcal) => {
  expect(calculateMachineCalories(type, 1800, SNAPSHOT)).toBe(expectedKcal);
});

describe('createProfileSnapshot', () => {
  it('uses the default beer and no multiplier for a standard profile', () => {
    expect(createProfileSnapshot(buildProfile(), NOW_MS)).toMatchObject({
      weightKgSnapshot: 80,
      metMultiplier: 1,
      beerKcalSnapshot: 150,
    });
  });

  // 80 kg, 180 cm and 36 years rest at 1,824.0 kcal a day (male) and 1,584.8 (female).
  it.each([
    ['male', 1.105],
    ['female', 1.272],
    ['other', 1.183],
  ] as const)('personalises the multiplier for sex %s', (sex, expectedMultiplier) => {
    const profile = buildProfile({ sex, calorieEstimate: 'personalised' });
    expect(createProfileSnapshot(profile, NOW_MS).metMultiplier).toBeCloseTo(expectedMultiplier, 3);
  });
});

test('estimateRouteCalories assumes 10 km/h', () => {
  expect(estimateRouteCalories(5000, SNAPSHOT)).toBe(462);
});

test('estimateRunDistanceM uses the band of the given speed', () => {
  expect(estimateRunDistanceM(336, SNAPSHOT, 6)).toBe(3000);
});

import { SNAPSHOT } from '../test/tracks';
import { calculateGoalProgress, estimateDistanceToNextHalfM } from './recordingGoal';

const TOTALS = { distanceM: 3500, calories: 308, recentSpeedKmh: 10.5 };

describe('estimateDistanceToNextHalfM', () => {
  it('uses the current pace', () => {
    expect(estimateDistanceToNextHalfM(TOTALS, SNAPSHOT)).toBe(761);
  });

  it('assumes 10 km/h before the runner has moved', () => {
    const totals = { distanceM: 0, calories: 0, recentSpeedKmh: null };
    expect(estimateDistanceToNextHalfM(totals, SNAPSHOT)).toBe(812);
  });
});

describe('calculateGoalProgress', () => {
  it('counts calories towards a goal in beers', () => {
    expect(calculateGoalProgress({ kind: 'beers', beers: 4 }, TOTALS, SNAPSHOT)).toBeCloseTo(0.513);
  });

  it('counts metres towards a goal in distance', () => {
    expect(calculateGoalProgress({ kind: 'distance', distanceM: 5000 }, TOTALS, SNAPSHOT)).toBe(
      0.7,
    );
  });

  it('stops at 1', () => {
    expect(calculateGoalProgress({ kind: 'beers', beers: 1 }, TOTALS, SNAPSHOT)).toBe(1);
  });
});

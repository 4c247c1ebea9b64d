import { buildWorkout } from '../test/records';
import type { DistanceUnit, Workout } from './models';
import { listWorkoutFigures } from './workoutFigures';

function listFigures(overrides: Partial<Workout>, units: DistanceUnit = 'km') {
  const workout = buildWorkout({ distanceM: 5_000, durationSec: 1_800, ...overrides });
  return listWorkoutFigures(workout, units).map(({ label, value }) => `${label}: ${value}`);
}

describe('listWorkoutFigures', () => {
  it('lists a run with heart rate', () => {
    expect(listFigures({ avgHr: 151, maxHr: 168, elevationGainM: 42 })).toEqual([
      'km: 5.00',
      'Time: 30:00',
      'Avg pace /km: 6:00',
      'kcal: 462',
      'Avg bpm: 151',
      'Max bpm: 168',
    ]);
  });

  it('uses miles and feet together', () => {
    expect(listFigures({ elevationGainM: 42 }, 'mi')).toEqual([
      'mi: 3.11',
      'Time: 30:00',
      'Avg pace /mi: 9:39',
      'kcal: 462',
      'Climbed: 138 ft',
    ]);
  });

  it('gives rowing a time per 500 m', () => {
    expect(listFigures({ type: 'rowing' })).toContain('Avg /500 m: 3:00');
  });

  it('gives a bike a speed', () => {
    expect(listFigures({ type: 'bike', distanceM: 12_000 })).toContain('Avg km/h: 24.0');
  });

  it.each([null, 0])('omits distance and speed for a distance of %s', (distanceM) => {
    expect(listFigures({ type: 'bike', distanceM })).toEqual(['Time: 30:00', 'kcal: 462']);
  });
});

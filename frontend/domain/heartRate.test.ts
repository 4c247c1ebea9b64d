import { buildPoints, buildWorkout } from '../test/records';
import { getActiveIntervals, getLiveHeartRate, summariseHeartRate } from './heartRate';

function createSamples(bpmBySecond: Record<number, number>) {
  return Object.entries(bpmBySecond).map(([sec, bpm]) => ({ timestampMs: +sec * 1000, bpm }));
}

describe('getLiveHeartRate', () => {
  it('returns the latest sample while it is under 60 s old', () => {
    expect(getLiveHeartRate(createSamples({ 0: 140, 10: 152 }), 69_999)).toBe(152);
  });

  it('returns null once the latest sample is 60 s old', () => {
    expect(getLiveHeartRate(createSamples({ 10: 152 }), 70_000)).toBeNull();
  });
});

describe('summariseHeartRate', () => {
  const intervals = [
    { startMs: 0, endMs: 10_000 },
    { startMs: 50_000, endMs: 60_000 },
  ];

  it('leaves out samples taken during a pause', () => {
    const samples = createSamples({ 0: 140, 10: 151, 30: 70, 55: 168 });

    expect(summariseHeartRate(samples, intervals)).toEqual({ avgHr: 153, maxHr: 168 });
  });

  it('leaves out readings from a sensor without skin contact', () => {
    const samples = createSamples({ 0: 0, 5: 150, 10: 255 });

    expect(summariseHeartRate(samples, intervals)).toEqual({ avgHr: 150, maxHr: 150 });
  });

  it('returns null without samples', () => {
    expect(summariseHeartRate([], intervals)).toBeNull();
  });
});

describe('getActiveIntervals', () => {
  const workout = buildWorkout();
  const startMs = workout.startedAtMs;

  it('returns one interval for each track segment', () => {
    const points = buildPoints(6).map((point, index) => ({
      ...point,
      segmentIndex: index < 2 ? 0 : 1,
    }));

    expect(getActiveIntervals(workout, points)).toEqual([
      { startMs, endMs: startMs + 1000 },
      { startMs: startMs + 2000, endMs: startMs + 5000 },
    ]);
  });

  it('returns the whole workout when it has no track', () => {
    expect(getActiveIntervals(workout, [])).toEqual([{ startMs, endMs: startMs + 1_800_000 }]);
  });
});

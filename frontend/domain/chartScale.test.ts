import {
  createBarTicks,
  createElevationTicks,
  createPaceTicks,
  createTicks,
  getDecimalStep,
} from './chartScale';

describe('getDecimalStep', () => {
  it.each([
    [0.13, 0.2],
    [1, 1],
    [3, 5],
    [70, 100],
  ])('rounds %d up to %d', (minStep, expectedStep) => {
    expect(getDecimalStep(minStep)).toBeCloseTo(expectedStep);
  });
});

describe('createTicks', () => {
  it('encloses the range', () => {
    expect(createTicks(-3, 12, 10)).toEqual([-10, 0, 10, 20]);
  });

  it('gives an empty range two ticks', () => {
    expect(createTicks(0, 0, 5)).toEqual([0, 5]);
  });

  it('has no floating-point noise', () => {
    expect(createTicks(0.4, 0.6, 0.2)).toEqual([0.4, 0.6]);
  });
});

describe('createBarTicks', () => {
  it('runs from zero past the tallest bar', () => {
    expect(createBarTicks([3, 13.5])).toEqual([0, 5, 10, 15]);
  });

  it('has a range when every bar is zero', () => {
    expect(createBarTicks([0, 0])).toEqual([0, 1]);
  });
});

describe('createPaceTicks', () => {
  it('puts the slowest pace first and centres a steady one', () => {
    expect(createPaceTicks([359.9, 360, 360.1])).toEqual([390, 360, 330]);
  });

  it('is not stretched by a stop', () => {
    expect(createPaceTicks([300, 300, 300, 3_000])).toEqual([480, 360, 240]);
  });
});

describe('createElevationTicks', () => {
  it('does not magnify flat ground', () => {
    expect(createElevationTicks([20, 21], 1)).toEqual([20, 25, 30, 35]);
  });

  it('is round in the displayed unit', () => {
    expect(createElevationTicks([0, 100], 4)).toEqual([0, 50, 100]);
  });
});

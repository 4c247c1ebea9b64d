import { createTicks, getDecimalStep } from './chartScale';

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

import {
  formatBeers,
  formatDistance,
  formatDuration,
  formatMinutes,
  formatPace,
  formatShortDistance,
  formatWorkoutTitle,
} from './format';

describe('formatPace', () => {
  test('N3: 5 km in 30:00 is 6:00 per km', () => {
    expect(formatPace(5000, 1800, 'km')).toBe('6:00');
  });

  test('N3: 5 km in 30:00 is 9:39 per mile', () => {
    expect(formatPace(5000, 1800, 'mi')).toBe('9:39');
  });

  test('N3: rounds 359.6 s up to the next minute', () => {
    expect(formatPace(1000, 359.6, 'km')).toBe('6:00');
  });

  test('shows no pace without distance', () => {
    expect(formatPace(0, 30, 'km')).toBe('–:––');
  });
});

test.each([
  [0, '0:00'],
  [1800, '30:00'],
  [3723, '1:02:03'],
])('formats a duration of %d s as %s', (durationSec, expectedText) => {
  expect(formatDuration(durationSec)).toBe(expectedText);
});

test.each([
  [1200, '20 min'],
  [3590, '1 h'],
  [3900, '1 h 5 min'],
])('formats %d s in minutes as %s', (durationSec, expectedText) => {
  expect(formatMinutes(durationSec)).toBe(expectedText);
});

test.each([
  [5250, 'km', '5.25 km'],
  [5250, 'mi', '3.26 mi'],
  [123_456, 'km', '123.5 km'],
  [1_234_567, 'km', '1,235 km'],
] as const)('formats %d m in %s as %s', (distanceM, unit, expectedText) => {
  expect(formatDistance(distanceM, unit)).toBe(expectedText);
});

test.each([
  [347, 'km', '350 m'],
  [998, 'km', '1.0 km'],
  [90, 'mi', '300 ft'],
  [650, 'mi', '0.4 mi'],
] as const)('approximates %d m in %s as %s', (distanceM, unit, expectedText) => {
  expect(formatShortDistance(distanceM, unit)).toBe(expectedText);
});

test.each([
  [0, '0 beers'],
  [1, '1.0 beer'],
  [4.5, '4.5 beers'],
])('formats %d beers as %s', (beers, expectedText) => {
  expect(formatBeers(beers)).toBe(expectedText);
});

test('names a run after the hour at its own UTC offset', () => {
  const startedAtMs = Date.parse('2027-01-14T09:05:00Z');
  expect(formatWorkoutTitle({ type: 'run', startedAtMs, utcOffsetMin: 540 })).toBe('Evening run');
});

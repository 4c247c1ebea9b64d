import { START_MS } from '../test/tracks';
import { isAccurateFix } from './trackFilter';

test.each([
  [30, true],
  [30.1, false],
])('a fix with an accuracy of %s m is accurate: %s', (accuracyM, expected) => {
  const fix = { lat: 51.5, lon: -0.12, timestampMs: START_MS, accuracyM, altitudeM: null };

  expect(isAccurateFix(fix)).toBe(expected);
});

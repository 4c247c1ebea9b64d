import { addNoise, createFixes, createLegFixes, START_MS } from '../test/tracks';
import type { LocationFix } from './models';
import {
  createDepartureDetector,
  createStopDetector,
  type MotionDetector,
} from './recordingAutoPause';

function findChangeSec(detectChange: MotionDetector, fixes: LocationFix[]): number | null {
  const changeFix = fixes.map(detectChange).find((fix) => fix !== null);
  return changeFix ? (changeFix.timestampMs - START_MS) / 1000 : null;
}

describe('createStopDetector', () => {
  it('dates a stop to its beginning', () => {
    const fixes = createLegFixes([{ durationSec: 60 }, { durationSec: 20, speedMps: 0 }]);
    expect(findChangeSec(createStopDetector(), fixes)).toBe(60);
  });

  it('takes a slow walk for movement', () => {
    const fixes = createFixes({ durationSec: 300, speedMps: 0.8 });
    expect(findChangeSec(createStopDetector(), fixes)).toBeNull();
  });

  it('ignores inaccurate fixes that do not move', () => {
    const fixes = createFixes({ durationSec: 60, speedMps: 0, accuracyM: 60 });
    expect(findChangeSec(createStopDetector(), fixes)).toBeNull();
  });

  it('ignores a gap that ends where it began', () => {
    const fixes = [0, 120_000].flatMap((offsetMs) =>
      createFixes({ durationSec: 1, startMs: START_MS + offsetMs }),
    );
    expect(findChangeSec(createStopDetector(), fixes)).toBeNull();
  });
});

describe('createDepartureDetector', () => {
  it('dates a departure to the last fix at the stop', () => {
    const fixes = createLegFixes([{ durationSec: 60, speedMps: 0 }, { durationSec: 20 }]);
    expect(findChangeSec(createDepartureDetector(), fixes)).toBe(62);
  });

  it('takes drift for standing', () => {
    const fixes = addNoise(createFixes({ durationSec: 600, speedMps: 0.1 }), {
      jitterM: 1,
      seed: 3,
    });
    expect(findChangeSec(createDepartureDetector(), fixes)).toBeNull();
  });
});

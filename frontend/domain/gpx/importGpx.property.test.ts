import fc from 'fast-check';

import { buildGpx } from '../../test/gpx';
import { createFixes, createLegFixes, SNAPSHOT } from '../../test/tracks';
import { GpxError } from './gpxError';
import { importGpx } from './importGpx';

const OPTIONS = { workoutId: 'run-1', snapshot: SNAPSHOT };
const SEED = 20270110;

const legsArbitrary = fc.array(
  fc.record({
    durationSec: fc.integer({ min: 70, max: 200 }),
    speedMps: fc.integer({ min: 20, max: 50 }).map((value) => value / 10),
  }),
  { minLength: 1, maxLength: 4 },
);

test('any division into laps gives the true distance and duration', async () => {
  const property = fc.asyncProperty(
    legsArbitrary,
    fc.integer({ min: 1, max: 300 }),
    async (legs, lapLength) => {
      const fixes = createLegFixes(legs);
      const laps = Array.from({ length: Math.ceil(fixes.length / lapLength) }, (_, index) =>
        fixes.slice(index * lapLength, (index + 1) * lapLength),
      );
      const distanceM = legs.reduce((sum, leg) => sum + leg.durationSec * leg.speedMps, 0);
      expect(await importGpx(buildGpx(laps), OPTIONS)).toMatchObject({
        workout: { distanceM: expect.closeTo(distanceM, -0.5), durationSec: fixes.length - 1 },
      });
    },
  );
  await fc.assert(property, { seed: SEED, numRuns: 40 });
});

test('a corrupted file gives a refusal with a cause, a route or a plausible run', async () => {
  const text = buildGpx([createFixes({ durationSec: 90 })], { name: 'Loop', type: 'running' });
  const editArbitrary = fc.record({
    index: fc.nat(text.length),
    removedLength: fc.nat(3),
    insertion: fc.oneof(
      fc.stringMatching(/^[0-9eE+\-.<>&"/]{0,3}$/),
      fc.string({ unit: 'binary' }),
    ),
  });
  const property = fc.asyncProperty(fc.array(editArbitrary, { maxLength: 3 }), async (edits) => {
    const corruptedText = edits.reduce(
      (current, { index, removedLength, insertion }) =>
        current.slice(0, index) + insertion + current.slice(index + removedLength),
      text,
    );
    const result = await importGpx(corruptedText, OPTIONS).catch((error: unknown) => {
      expect(error).toBeInstanceOf(GpxError);
      return null;
    });
    if (result?.kind !== 'run') return;
    const { distanceM, durationSec, calories } = result.workout;
    expect([distanceM, durationSec, calories].every(Number.isSafeInteger)).toBe(true);
    expect(distanceM).toBeLessThanOrEqual((durationSec * 25) / 3.6);
    expect(result.points.every(({ lat, lon }) => Math.abs(lat) <= 90 && Math.abs(lon) <= 180)).toBe(
      true,
    );
  });
  await fc.assert(property, { seed: SEED, numRuns: 400 });
});

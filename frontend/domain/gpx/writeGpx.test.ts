import { addNoise, createFixes, createLegFixes, SNAPSHOT, START_MS } from '../../test/tracks';
import type { LocationFix } from '../models';
import { encodePolyline } from '../polyline';
import { createRunWorkout } from '../runWorkout';
import { measureTrack } from '../track';
import { importGpx } from './importGpx';
import { writeRouteGpx, writeRunGpx } from './writeGpx';

const OPTIONS = { workoutId: 'copy', snapshot: SNAPSHOT };

function recordRun(segments: LocationFix[][]) {
  const noisySegments = segments.map((fixes) =>
    addNoise(fixes, { driftM: 3, jitterM: 1, seed: 7 }),
  );
  const run = measureTrack(noisySegments, SNAPSHOT);
  const { workout, points } = createRunWorkout({
    id: 'original',
    origin: 'recorded',
    run,
    snapshot: SNAPSHOT,
    utcOffsetMin: 540,
  });
  const text = Array.from(writeRunGpx(workout, points), (chunk) => chunk.text).join('');
  return { workout, text };
}

const RUN = { durationSec: 600 };
const STAND = { durationSec: 180, speedMps: 0 };
const createLaterFixes = (startSec: number, startM: number) =>
  createFixes({ durationSec: 300, startMs: START_MS + startSec * 1000, startM });

test.each<[string, LocationFix[][]]>([
  ['a three-hour run', [createFixes({ durationSec: 10_800 })]],
  ['a pause', [createFixes(RUN), createLaterFixes(720, 2000)]],
  ['a pause of two seconds', [createFixes(RUN), createLaterFixes(602, 1806)]],
  ['a GPS jump', [[...createFixes(RUN), ...createLaterFixes(605, 2300)]]],
  ['standstills', [createLegFixes([STAND, RUN, STAND, RUN, STAND])]],
  ['a drive at the end', [createLegFixes([RUN, { durationSec: 200, speedMps: 12 }])]],
  ['the antimeridian', [createFixes({ ...RUN, origin: { lat: -16.8, lon: 179.99 } })]],
])('export then import keeps the distance and times of %s', async (_, segments) => {
  const { workout, text } = recordRun(segments);
  const { startedAtMs, endedAtMs, durationSec, utcOffsetMin } = workout;
  const distanceM = workout.distanceM ?? 0;

  const result = await importGpx(text, OPTIONS);

  expect(result).toMatchObject({ workout: { startedAtMs, endedAtMs, durationSec, utcOffsetMin } });
  const importedM = result.kind === 'run' ? (result.workout.distanceM ?? 0) : 0;
  expect(Math.abs(importedM - distanceM)).toBeLessThanOrEqual(distanceM * 0.001);
});

test('an export that was cropped elsewhere is timed by its remaining points', async () => {
  const { text } = recordRun([createFixes(RUN), createLaterFixes(720, 2000)]);
  const croppedText = text.replace(/<trkseg>[^]*?<\/trkseg>/, '');
  expect(await importGpx(croppedText, OPTIONS)).toMatchObject({ workout: { durationSec: 300 } });
});

test('an export that was moved in time elsewhere starts at its new time', async () => {
  const movedText = recordRun([createFixes(RUN)]).text.replace(/2026-01-15/g, '2026-01-16');
  const startedAtMs = START_MS + 86_400_000;
  expect(await importGpx(movedText, OPTIONS)).toMatchObject({ workout: { startedAtMs } });
});

test('an exported route keeps a name that contains markup', async () => {
  const name = '</name> & "Pub" 🍺';
  const polyline = encodePolyline([
    { lat: 51.5, lon: -0.12 },
    { lat: 51.51, lon: -0.12 },
  ]);
  const text = writeRouteGpx({
    id: 'route',
    name,
    polyline,
    distanceM: 1112,
    createdAtMs: START_MS,
  });
  expect(await importGpx(text, OPTIONS)).toMatchObject({ kind: 'route', name, distanceM: 1112 });
});

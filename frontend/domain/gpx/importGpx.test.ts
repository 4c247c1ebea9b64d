import {
  buildGpx,
  buildGpxDocument,
  buildGpxTrack,
  removeTimestamps,
  type SamplePoint,
} from '../../test/gpx';
import { createFixes, expectWithin, SNAPSHOT, START_MS } from '../../test/tracks';
import { importGpx } from './importGpx';

const OPTIONS = { workoutId: 'run-1', snapshot: SNAPSHOT };

/** 1,800 m in 600 s. */
const FIXES = createFixes({ durationSec: 600 });
const RUN_GPX = buildGpx([FIXES]);

async function importWorkout(text: string) {
  const result = await importGpx(text, OPTIONS);
  if (result.kind !== 'run') throw new Error(`expected kind run, got ${result.kind}`);
  return result.workout;
}

async function expectTotals(text: string, distanceM: number, durationSec: number) {
  const workout = await importWorkout(text);
  expectWithin(workout.distanceM, distanceM);
  expect(workout.durationSec).toBe(durationSec);
}

function createSecondLeg(gapSec: number, gapM: number) {
  const startMs = START_MS + (600 + gapSec) * 1000;
  return createFixes({ durationSec: 300, startMs, startM: 1800 + gapM });
}

function shiftTimestamps(shiftMs: number, shouldShift: (index: number) => boolean): SamplePoint[] {
  return FIXES.map((fix, index) =>
    shouldShift(index) ? { ...fix, timestampMs: fix.timestampMs + shiftMs } : fix,
  );
}

describe('a run', () => {
  test('gets its distance, duration, calories and beers', async () => {
    // 11 MET x 1.05 x 80 kg x 1/6 h = 154 kcal.
    expect(await importWorkout(RUN_GPX)).toMatchObject({
      id: 'run-1',
      origin: 'gpx',
      startedAtMs: START_MS,
      distanceM: 1800,
      durationSec: 600,
      calories: 154,
      beersEarned: 1,
    });
  });

  test.each<[string, (text: string) => string]>([
    ['a byte-order mark', (text) => `\uFEFF${text}`],
    ['CRLF line ends', (text) => text.replace(/\n/g, '\r\n')],
    ['a blank line before the declaration', (text) => `\n${text}`],
    ['a namespace prefix', (text) => text.replace(/<(\/?)(?=\w)/g, '<$1g:')],
    ['GPX 1.0', (text) => text.replace('version="1.1"', 'version="1.0"').replace('1/1', '1/0')],
    ['single quotes', (text) => text.replace(/"/g, "'")],
    ['decimal commas', (text) => text.replace(/(l(?:at|on)="-?\d+)\./g, '$1,')],
    ['times without a zone', (text) => text.replace(/Z</g, '<')],
    ['a space between date and time', (text) => text.replace(/(\d)T(\d)/g, '$1 $2')],
    ['white space around times', (text) => text.replace(/<time>/g, '<time>\n  ')],
    ['times in CDATA', (text) => text.replace(/<time>(.*?)</g, '<time><![CDATA[$1]]><')],
    ['empty segments', (text) => text.replace('<trkseg>', '<trkseg/><trkseg></trkseg><trkseg>')],
    ['an unescaped ampersand', (text) => text.replace('<trk>', '<trk><name>Out & back</name>')],
    ['padding after the root element', (text) => `${text}\0\0\0`],
    [
      'a timed waypoint',
      (text) =>
        text.replace('<trk>', '<wpt lat="9" lon="9"><time>2020-01-01T00:00:00Z</time></wpt>$&'),
    ],
    [
      'points without a position',
      (text) => text.replace('<trkseg>', '$&<trkpt><time>2026-01-15T17:00:00Z</time></trkpt>'),
    ],
  ])('is the same with %s', async (_, transform) => {
    expect(await importWorkout(transform(RUN_GPX))).toEqual(await importWorkout(RUN_GPX));
  });

  test.each([
    ['+05:30', 330],
    ['-0800', -480],
    ['+02', 120],
  ])('keeps the local time of the zone %s', async (zone, utcOffsetMin) => {
    expect(await importWorkout(RUN_GPX.replace(/Z</g, `${zone}<`))).toMatchObject({
      startedAtMs: START_MS - utcOffsetMin * 60_000,
      utcOffsetMin,
      durationSec: 600,
    });
  });

  test.each([
    '<gpxtpx:TrackPointExtension><gpxtpx:hr>BPM</gpxtpx:hr></gpxtpx:TrackPointExtension>',
    '<gpxdata:hr>BPM</gpxdata:hr>',
    '<heartrate>BPM</heartrate>',
  ])('reads heart rate from %s and ignores zeros', async (element) => {
    const samplesBpm = [0, 140, 160];
    const points = FIXES.map((fix, index) => ({
      ...fix,
      extra: `<extensions>${element.replace('BPM', String(samplesBpm[index % 3]))}</extensions>`,
    }));
    expect(await importWorkout(buildGpx([points]))).toMatchObject({ avgHr: 150, maxHr: 160 });
  });

  test('is measured from one point every two minutes', async () => {
    await expectTotals(buildGpx([FIXES.filter((_, index) => index % 120 === 0)]), 1800, 600);
  });

  test('is measured when some points have no time', async () => {
    const points = FIXES.map((fix, index) =>
      index % 7 === 3 ? { lat: fix.lat, lon: fix.lon } : fix,
    );
    await expectTotals(buildGpx([points]), 1800, 600);
  });

  test('gains no distance from a GPS jump', async () => {
    await expectTotals(buildGpx([[...FIXES, ...createSecondLeg(1, 500)]]), 2700, 901);
  });

  test('reports rising progress up to 1', async () => {
    const fractions: number[] = [];
    await importGpx(RUN_GPX, {
      ...OPTIONS,
      onProgress: async (value) => void fractions.push(value),
    });
    expect(fractions.length).toBeGreaterThan(2);
    expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
    expect(fractions.at(-1)).toBe(1);
  });
});

describe('pauses', () => {
  test('laps a second apart are not pauses', async () => {
    const laps = [FIXES.slice(0, 200), FIXES.slice(200, 400), FIXES.slice(400)];
    expect(await importWorkout(buildGpx(laps))).toEqual(await importWorkout(RUN_GPX));
  });

  test('laps ten seconds apart at running speed are not pauses', async () => {
    await expectTotals(buildGpx([FIXES, createSecondLeg(10, 30)]), 2730, 910);
  });

  test('a stop of ten seconds between segments is a pause', async () => {
    await expectTotals(buildGpx([FIXES, createSecondLeg(10, 0)]), 2700, 900);
  });

  test('the time and distance between two segments are excluded', async () => {
    await expectTotals(buildGpx([FIXES, createSecondLeg(120, 200)]), 2700, 900);
  });

  test('tracks listed newest first are put in order', async () => {
    const body = buildGpxTrack([createSecondLeg(120, 200)]) + buildGpxTrack([FIXES]);
    await expectTotals(buildGpxDocument(body), 2700, 900);
  });

  test('a track that is listed twice counts once', async () => {
    await expectTotals(buildGpxDocument(buildGpxTrack([FIXES]).repeat(2)), 1800, 600);
  });

  test('a watch paused inside one segment adds nothing', async () => {
    await expectTotals(buildGpx([[...FIXES, ...createSecondLeg(300, 200)]]), 2700, 900);
  });

  test('a signal lost at running speed counts', async () => {
    await expectTotals(buildGpx([[...FIXES, ...createSecondLeg(100, 300)]]), 3000, 1000);
  });

  test('a cached first point from the day before does not set the start', async () => {
    const cachedPoint = { lat: 51.4, lon: -0.1, timestampMs: START_MS - 86_400_000 };
    const workout = await importWorkout(buildGpx([[cachedPoint, ...FIXES]]));
    expect(workout).toMatchObject({ startedAtMs: START_MS, durationSec: 600 });
  });
});

describe('faulty timestamps', () => {
  test('repeated timestamps are ordinary', async () => {
    await expectTotals(buildGpx([shiftTimestamps(-1000, (index) => index % 10 === 5)]), 1800, 600);
  });

  test('stray timestamps lose no distance and add no time', async () => {
    const points = shiftTimestamps(900_000, (index) => index % 50 === 25);
    await expectTotals(buildGpx([points]), 1800, 600);
  });

  test('a stray timestamp at the end of a lap does not hide the next lap', async () => {
    const points = shiftTimestamps(900_000, (index) => index === 299);
    await expectTotals(buildGpx([points.slice(0, 300), points.slice(300)]), 1800, 600);
  });

  test('an early timestamp next to a stray one loses no distance', async () => {
    const points = FIXES.filter((_, index) => index < 300 || index > 310).map((fix, index) => {
      if (index === 299) return { ...fix, timestampMs: START_MS };
      return index >= 300 && index < 306 ? { ...fix, timestampMs: fix.timestampMs - 11_000 } : fix;
    });
    await expectTotals(buildGpx([points]), 1800, 600);
  });

  test('backdated copies of a position are ignored', async () => {
    const points = FIXES.flatMap((fix) => [fix, { ...fix, timestampMs: fix.timestampMs - 20_000 }]);
    await expectTotals(buildGpx([points]), 1800, 600);
  });

  test('a clock that is set back an hour is refused', async () => {
    const text = buildGpx([shiftTimestamps(-3_600_000, (index) => index > 500)]);
    await expect(importGpx(text, OPTIONS)).rejects.toThrow('timestamps in this file run backwards');
  });

  test('an unreadable time is quoted', async () => {
    const text = RUN_GPX.replace(/2026-01-15T(.{8})\.000Z/g, '15/01/2026 $1');
    await expect(importGpx(text, OPTIONS)).rejects.toThrow('such as “15/01/2026 18:00:00”');
  });
});

describe('a route', () => {
  const untimedGpx = buildGpx([removeTimestamps(FIXES)], { name: 'Canal &amp; park' });

  test.each([
    ['no timestamps', untimedGpx],
    ['<rte> points', untimedGpx.replace(/<\/?trkseg>/g, '').replace(/trk/g, 'rte')],
    [
      'one timestamp on all points',
      untimedGpx.replace(/<\/trkpt/g, '<time>2026-01-15T18:00:00Z</time>$&'),
    ],
    [
      'placeholder timestamps',
      RUN_GPX.replace(/2026/g, '1970').replace('<trk>', '$&<name>Canal &amp; park</name>'),
    ],
  ])('is offered for a file with %s', async (_, text) => {
    const expected = { kind: 'route', name: 'Canal & park', distanceM: 1800 };
    expect(await importGpx(text, OPTIONS)).toMatchObject(expected);
  });
});

describe('refusals', () => {
  const nextDayFixes = createFixes({ durationSec: 600, startMs: START_MS + 86_400_000 });
  // 200 hours at 3.6 km/h would be 134,400 kcal.
  const trekFixes = createFixes({ durationSec: 200, speedMps: 3600 }).map((fix, hour) => ({
    ...fix,
    timestampMs: START_MS + hour * 3_600_000,
  }));
  const poleToPolePoints = [89, -89, 89, -89, 89, -89, 89].map((lat) => ({ lat, lon: 0 }));

  test.each([
    ['notGpx', 'an empty file', ''],
    ['notGpx', 'a CSV file', 'lat,lon\n51.5,-0.12\n'],
    ['notGpx', 'a TCX file', '<?xml version="1.0"?><TrainingCenterDatabase/>'],
    ['malformed', 'a truncated file', RUN_GPX.slice(0, 20_000)],
    ['malformed', 'a missing end tag', RUN_GPX.replace('</time>', '')],
    ['noTrack', 'a file without points', buildGpx([[]])],
    ['otherSport', 'a declared ride', buildGpx([FIXES], { type: 'cycling' })],
    ['tooFast', 'an undeclared ride', buildGpx([createFixes({ durationSec: 600, speedMps: 6.5 })])],
    ['tooShort', 'a run of 40 s', buildGpx([FIXES.slice(0, 41)])],
    ['tooLong', 'a run over 100,000 kcal', buildGpx([trekFixes])],
    ['tooLong', 'a route over 100,000 km', buildGpx([poleToPolePoints])],
    ['severalRuns', 'runs on two days', buildGpx([FIXES, nextDayFixes])],
    ['tooLarge', 'a file over 50 MB', ' '.repeat(50 * 1024 * 1024 + 1)],
  ])('gives %s for %s', async (code, _, text) => {
    await expect(importGpx(text, OPTIONS)).rejects.toMatchObject({ code });
  });

  test('accepts 21 km/h from a file that says it is a run', async () => {
    const fixes = createFixes({ durationSec: 300, speedMps: 5.8 });
    await expectTotals(buildGpx([fixes], { type: 'running' }), 1740, 300);
  });

  test('imports only the running of a multisport file', async () => {
    const body =
      buildGpxTrack([FIXES], { type: 'cycling' }) +
      buildGpxTrack([createSecondLeg(60, 0)], { type: 'running' });
    await expectTotals(buildGpxDocument(body), 900, 300);
  });
});

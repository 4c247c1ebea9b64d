import { createFixes, SNAPSHOT, START_MS } from '../../test/tracks';
import { replayTrack } from './replayTrack';

const HEADER = 'timestamp_ms,lat,lon,accuracy_m,altitude_m,segment_index';
const CSV = [
  HEADER,
  ...[0, 1].flatMap((segmentIndex) =>
    createFixes({ durationSec: 300, startMs: START_MS + segmentIndex * 400_000 }).map(
      ({ timestampMs, lat, lon }) => `${timestampMs},${lat},${lon},5,,${segmentIndex}`,
    ),
  ),
].join('\n');
const EXPECTED_RESULT = { distanceM: 1800, durationSec: 600, calories: 154, beersEarned: 1 };

const replayCsv = (text: string) => replayTrack('run.csv', text, SNAPSHOT);

test.each([
  ['plain', CSV],
  ['a byte-order mark and CRLF', `\uFEFF${CSV.replaceAll('\n', '\r\n')}\r\n`],
  ['semicolons and decimal commas', CSV.replaceAll(',', ';').replaceAll('.', ',')],
  ['a title and blank rows', `Evening run\n\n${CSV}\n,,,,,\n`],
])('measures a CSV track with a pause: %s', async (_, text) => {
  expect(await replayCsv(text)).toEqual(EXPECTED_RESULT);
});

test.each([
  ['a,b\n1,2', 'header row'],
  [HEADER, 'no rows'],
  [`${HEADER}\n1000,north,0,5,,0`, 'line 2: lat must be a number, got "north"'],
  [`${HEADER}\n1000,95,0,5,,0`, 'line 2: lat must be within ±90'],
  [`${HEADER}\n1.7E+12,51,0,5,,0`, 'line 2: timestamp_ms must be epoch milliseconds'],
  [`${HEADER}\n1735725600,51,0,5,,0`, 'line 2: timestamp_ms must be epoch milliseconds'],
  [`${HEADER}\n1000,51,5,0,1,5,,0`, 'line 2: expected 6 fields, got 8'],
])('names the cause in %j', async (text, expectedMessage) => {
  await expect(replayCsv(text)).rejects.toThrow(expectedMessage);
});

test('refuses a GPX file without timestamps', async () => {
  const points = '<trkpt lat="51" lon="0"/><trkpt lat="51.01" lon="0"/>';
  const gpx = `<gpx><trk><trkseg>${points}</trkseg></trk></gpx>`;
  await expect(replayTrack('plan.GPX', gpx, SNAPSHOT)).rejects.toThrow('a route, not a workout');
});

import { parse } from 'papaparse';

import type { Workout } from '../../domain/models';
import { buildWorkout } from '../../test/records';
import { writeWorkoutsCsv } from './workoutsCsv';

function writeCsv(overrides: Partial<Workout>): string {
  const workout = buildWorkout(overrides);
  return writeWorkoutsCsv([{ workout, routeName: null, trackStatus: null, trackFile: null }]);
}

function readRow(overrides: Partial<Workout>) {
  return parse<Record<string, string>>(writeCsv(overrides), { header: true }).data[0];
}

test('writes the local start and keeps a negative offset numeric', () => {
  const startedAtMs = Date.parse('2027-01-12T01:30Z');
  expect(readRow({ startedAtMs, utcOffsetMin: -300 })).toMatchObject({
    start_local: '2027-01-11 20:30:00',
    utc_offset_min: '-300',
    distance_m: '5250',
    avg_hr: '',
  });
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', ' =1', '=1+1\nsecond line'])(
  'keeps the note %j from running as a formula',
  (notes) => expect(readRow({ notes })?.notes).toBe(`'${notes}`),
);

test('keeps commas, quotes, line breaks and emoji in one cell', () => {
  const notes = 'Hot, "very";\nhot 🍺';
  expect(readRow({ notes })?.notes).toBe(notes);
});

test('starts with a byte-order mark', () => {
  expect(writeCsv({}).charCodeAt(0)).toBe(0xfeff);
});

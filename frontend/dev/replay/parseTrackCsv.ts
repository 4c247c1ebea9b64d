/** Reads the replay command's CSV format. */

import Papa from 'papaparse';

import type { LocationFix } from '../../domain/models';

const REQUIRED_COLUMNS = ['timestamp_ms', 'lat', 'lon', 'accuracy_m'] as const;
const DELIMITERS = [',', ';', '\t', '|'];
const DECIMAL_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)(e[+-]?\d+)?$/i;
const MISSING_VALUE_PATTERN = /^(|null|none|nan|n\/?a)$/i;

type Column = (typeof REQUIRED_COLUMNS)[number] | 'altitude_m' | 'segment_index';

function normaliseColumnName(name: string): string {
  return name
    .trim()
    .toLowerCase()
    .replace(/[\s-]+/g, '_');
}

/** The header is the first row that names every required column, with whichever delimiter. */
function findTable(text: string): { rows: string[][]; columns: string[]; headerIndex: number } {
  for (const delimiter of DELIMITERS) {
    const rows = Papa.parse<string[]>(text.replace(/\r\n?/g, '\n'), { delimiter }).data;
    for (const [headerIndex, row] of rows.entries()) {
      const columns = row.map(normaliseColumnName);
      if (REQUIRED_COLUMNS.every((column) => columns.includes(column))) {
        return { rows, columns, headerIndex };
      }
    }
  }
  throw new Error(`no UTF-8 header row with the columns ${REQUIRED_COLUMNS.join(', ')}`);
}

function parseRow(row: string[], columns: string[], lineNumber: number) {
  const getText = (column: Column) => row[columns.indexOf(column)]?.trim() ?? '';
  const createError = (column: Column, expected: string) =>
    new Error(`line ${lineNumber}: ${column} must be ${expected}, got "${getText(column)}"`);

  function readNumber(column: Column, maxMagnitude = Number.MAX_SAFE_INTEGER): number {
    if (!DECIMAL_PATTERN.test(getText(column))) throw createError(column, 'a number');
    const value = Number(getText(column).replace(',', '.'));
    if (Math.abs(value) > maxMagnitude) throw createError(column, `within ±${maxMagnitude}`);
    return value;
  }

  function readOptionalNumber(column: Column): number | null {
    return MISSING_VALUE_PATTERN.test(getText(column)) ? null : readNumber(column);
  }

  if (row.slice(columns.length).some((cell) => cell.trim() !== '')) {
    throw new Error(`line ${lineNumber}: expected ${columns.length} fields, got ${row.length}`);
  }
  // A spreadsheet's 1.73573E+12 has lost the digits that tell the rows apart.
  // Ten digits are epoch seconds.
  if (/e|^\d{10}([.,]|$)/i.test(getText('timestamp_ms'))) {
    throw createError('timestamp_ms', 'epoch milliseconds in plain digits');
  }
  const fix: LocationFix = {
    timestampMs: readNumber('timestamp_ms'),
    lat: readNumber('lat', 90),
    lon: readNumber('lon', 180),
    accuracyM: readOptionalNumber('accuracy_m'),
    altitudeM: readOptionalNumber('altitude_m'),
  };
  return { fix, segmentIndex: columns.includes('segment_index') ? readNumber('segment_index') : 0 };
}

/** Returns the fixes in file order, split wherever `segment_index` changes. */
export function parseTrackCsv(text: string): LocationFix[][] {
  const { rows, columns, headerIndex } = findTable(text);
  const segments: LocationFix[][] = [];
  let previousSegmentIndex: number | null = null;
  for (const [index, row] of rows.entries()) {
    if (index <= headerIndex || row.every((cell) => cell.trim() === '')) continue;
    const { fix, segmentIndex } = parseRow(row, columns, index + 1);
    if (segmentIndex !== previousSegmentIndex) segments.push([]);
    segments.at(-1)?.push(fix);
    previousSegmentIndex = segmentIndex;
  }
  if (segments.length === 0) throw new Error('no rows after the header');
  return segments;
}

/** Converts the text of GPX elements and attributes. Each function gives null for unusable text. */
import { parseISO } from 'date-fns/parseISO';

import type { Coordinate } from '../models';

const ZONE_PATTERN = /:\d\d(?:[.,]\d+)? ?(Z|([+-])(\d\d):?(\d\d)?)$/i;

// Route planners fill <time> with placeholders such as 0001-01-01 or 1970-01-01.
export const MIN_TIMESTAMP_MS = Date.UTC(2000, 0, 1);
export const MAX_UTC_OFFSET_MIN = 14 * 60;

/** Accepts a decimal comma, which exporters that format by locale write. */
function parseDecimal(text: string | undefined): number | null {
  if (text === undefined || text.trim() === '') return null;
  const value = Number(text.replace(',', '.'));
  return Number.isFinite(value) ? value : null;
}

export function parseDecimalInRange(text: string | undefined, min: number, max: number) {
  const value = parseDecimal(text);
  return value !== null && value >= min && value <= max ? value : null;
}

/** (0, 0) is what a watch writes while it has no position. */
export function parseCoordinate(latText?: string, lonText?: string): Coordinate | null {
  const lat = parseDecimalInRange(latText, -90, 90);
  const lon = parseDecimalInRange(lonText, -180, 180);
  if (lat === null || lon === null || (lat === 0 && lon === 0)) return null;
  return { lat, lon };
}

/** Parses ISO 8601. A time without a zone is UTC, as the GPX schema defines. */
export function parseTimestampMs(text: string): number | null {
  const zonedText = ZONE_PATTERN.test(text) ? text.replace(/ (?=[Z+-])/i, '') : `${text}Z`;
  // parseISO ignores a zone that it cannot read, which would shift the run by hours.
  if (!ZONE_PATTERN.test(zonedText)) return null;
  const timestampMs = parseISO(zonedText.toUpperCase()).getTime();
  return Number.isNaN(timestampMs) ? null : timestampMs;
}

/** Null for UTC, which says nothing about the local time. */
export function parseUtcOffsetMin(timeText: string): number | null {
  const [, , sign, hours = '0', minutes = '0'] = ZONE_PATTERN.exec(timeText) ?? [];
  const offsetMin = Number(hours) * 60 + Number(minutes);
  if (offsetMin === 0 || offsetMin > MAX_UTC_OFFSET_MIN) return null;
  return sign === '-' ? -offsetMin : offsetMin;
}

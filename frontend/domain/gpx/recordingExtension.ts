/**
 * The `<hopmile:recording>` element of an exported run. Track points alone cannot restore the
 * duration: none are stored while the runner stands, and a GPS jump ends a segment as a pause does.
 */
import { z } from 'zod/v3';

import type { LocationFix } from '../models';
import { MAX_DURATION_SEC } from '../serverLimits';
import { MAX_UTC_OFFSET_MIN, MIN_TIMESTAMP_MS } from './gpxValues';

export const RECORDING_NAMESPACE = 'urn:hopmile:gpx:1';

const MAX_TIMESTAMP_MS = Date.UTC(2100, 0, 1);

const createIntegerSchema = (min: number, max: number) => z.coerce.number().int().min(min).max(max);

const recordingSchema = z.object({
  startedAtMs: createIntegerSchema(MIN_TIMESTAMP_MS, MAX_TIMESTAMP_MS),
  endedAtMs: createIntegerSchema(MIN_TIMESTAMP_MS, MAX_TIMESTAMP_MS),
  utcOffsetMin: createIntegerSchema(-MAX_UTC_OFFSET_MIN, MAX_UTC_OFFSET_MIN),
  durationSec: createIntegerSchema(0, MAX_DURATION_SEC),
  pointCount: createIntegerSchema(0, Number.MAX_SAFE_INTEGER),
});

export type RecordingExtension = z.infer<typeof recordingSchema>;

export function parseRecordingExtension(attributes: unknown): RecordingExtension | null {
  return recordingSchema.safeParse(attributes).data ?? null;
}

/** False once another program has cropped the track or moved it in time. */
export function matchesTrack(
  recording: RecordingExtension,
  fixes: readonly LocationFix[],
): boolean {
  const { startedAtMs, endedAtMs, pointCount } = recording;
  return (
    fixes.length === pointCount &&
    fixes.every(({ timestampMs }) => timestampMs >= startedAtMs && timestampMs <= endedAtMs)
  );
}

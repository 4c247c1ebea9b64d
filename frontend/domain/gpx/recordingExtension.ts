/**
 * The `<hopmile:recording>` element of an exported run. Track points alone cannot restore the
 * duration: none are stored while the runner stands, and a GPS jump ends a segment as a pause does.
 */
import * as z from 'zod/mini';

export const RECORDING_NAMESPACE = 'urn:hopmile:gpx:1';

const MAX_UTC_OFFSET_MIN = 14 * 60;

const createIntegerSchema = (min: number, max: number) =>
  z.pipe(z.coerce.number(), z.int().check(z.gte(min), z.lte(max)));

const recordingSchema = z.object({
  startedAtMs: createIntegerSchema(0, Number.MAX_SAFE_INTEGER),
  endedAtMs: createIntegerSchema(0, Number.MAX_SAFE_INTEGER),
  utcOffsetMin: createIntegerSchema(-MAX_UTC_OFFSET_MIN, MAX_UTC_OFFSET_MIN),
  durationSec: createIntegerSchema(0, Number.MAX_SAFE_INTEGER),
  /** Differs from the file's point count once another program has edited the track. */
  pointCount: createIntegerSchema(0, Number.MAX_SAFE_INTEGER),
});

export type RecordingExtension = z.infer<typeof recordingSchema>;

export function parseRecordingExtension(attributes: unknown): RecordingExtension | null {
  return recordingSchema.safeParse(attributes).data ?? null;
}

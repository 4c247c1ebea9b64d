/** Track points are stored as they travel: in chunks, with one array per field. */

import type { TrackPoint } from '../../domain/models';
import type { Sql } from './database';

const POINTS_PER_CHUNK = 5_000;

export interface PointChunk {
  chunkIndex: number;
  timestampsMs: number[];
  lats: number[];
  lons: number[];
  accuraciesM: number[];
  altitudesM: (number | null)[];
  segmentIndexes: number[];
}

export function getChunkCount(pointCount: number): number {
  return Math.ceil(pointCount / POINTS_PER_CHUNK);
}

export function createChunk(track: TrackPoint[], chunkIndex: number): PointChunk {
  const points = track.slice(chunkIndex * POINTS_PER_CHUNK, (chunkIndex + 1) * POINTS_PER_CHUNK);
  return {
    chunkIndex,
    // iOS reports fractional milliseconds, and the server takes integers.
    timestampsMs: points.map((point) => Math.round(point.timestampMs)),
    lats: points.map((point) => point.lat),
    lons: points.map((point) => point.lon),
    accuraciesM: points.map((point) => point.accuracyM),
    altitudesM: points.map((point) => point.altitudeM),
    segmentIndexes: points.map((point) => point.segmentIndex),
  };
}

/** The arrays of a chunk have equal lengths. */
export function getChunkPoints(chunk: PointChunk): TrackPoint[] {
  return chunk.timestampsMs.map((timestampMs, index) => ({
    timestampMs,
    lat: chunk.lats[index] as number,
    lon: chunk.lons[index] as number,
    accuracyM: chunk.accuraciesM[index] as number,
    altitudeM: chunk.altitudesM[index] ?? null,
    segmentIndex: chunk.segmentIndexes[index] as number,
  }));
}

export async function getChunk(
  sql: Sql,
  workoutId: string,
  chunkIndex: number,
): Promise<PointChunk | null> {
  const row = await sql.getFirst<{ chunk_json: string }>(
    'SELECT chunk_json FROM point_chunks WHERE workout_id = ? AND chunk_index = ?',
    [workoutId, chunkIndex],
  );
  return row && (JSON.parse(row.chunk_json) as PointChunk);
}

/** The points of the chunks that are on this phone. */
export async function listPoints(sql: Sql, workoutId: string): Promise<TrackPoint[]> {
  const rows = await sql.getAll<{ chunk_json: string }>(
    'SELECT chunk_json FROM point_chunks WHERE workout_id = ? ORDER BY chunk_index',
    [workoutId],
  );
  return rows.flatMap((row) => getChunkPoints(JSON.parse(row.chunk_json) as PointChunk));
}

/** Does nothing when the workout is gone, as it can be by the end of a download. */
export async function saveChunk(sql: Sql, workoutId: string, chunk: PointChunk): Promise<void> {
  await sql.run(
    `INSERT OR REPLACE INTO point_chunks (workout_id, chunk_index, chunk_json)
     SELECT id, ?, ? FROM workouts WHERE id = ?`,
    [chunk.chunkIndex, JSON.stringify(chunk), workoutId],
  );
}

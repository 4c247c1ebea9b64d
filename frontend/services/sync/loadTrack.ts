import type { TrackPoint, Workout } from '../../domain/models';
import { hasStatus } from '../api/apiError';
import { getData } from '../api/client';
import {
  getChunk,
  getChunkCount,
  getChunkPoints,
  saveChunk,
  type PointChunk,
} from '../database/pointChunks';
import type { SyncContext } from './syncContext';

export interface LoadedTrack {
  points: TrackPoint[];
  /** False while the phone that recorded the run has not uploaded all of its points. */
  isComplete: boolean;
}

type TrackSource = Pick<SyncContext, 'api' | 'database'>;

/**
 * Reads the workout's points, and downloads the chunks that this phone lacks. The result stops at
 * the first chunk that the server lacks too. Rejects with `ApiError` when a download fails.
 */
export async function loadTrack(
  source: TrackSource,
  { id, pointCount }: Pick<Workout, 'id' | 'pointCount'>,
  onProgress?: (fraction: number) => void,
): Promise<LoadedTrack> {
  const chunkCount = getChunkCount(pointCount);
  const points: TrackPoint[] = [];
  for (let chunkIndex = 0; chunkIndex < chunkCount; chunkIndex++) {
    const chunk =
      (await source.database.read((sql) => getChunk(sql, id, chunkIndex))) ??
      (await downloadChunk(source, id, chunkIndex));
    if (!chunk) return { points, isComplete: false };
    points.push(...getChunkPoints(chunk));
    onProgress?.((chunkIndex + 1) / chunkCount);
  }
  return { points, isComplete: true };
}

async function downloadChunk(
  { api, database }: TrackSource,
  id: string,
  chunkIndex: number,
): Promise<PointChunk | null> {
  try {
    const params = { path: { id }, query: { chunkIndex } };
    const chunk = await getData(api.GET('/workouts/{id}/points', { params }));
    await database.write((sql) => saveChunk(sql, id, chunk));
    return chunk;
  } catch (error) {
    if (hasStatus(error, 404)) return null;
    throw error;
  }
}

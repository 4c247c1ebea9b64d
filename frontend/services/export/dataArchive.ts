/** Builds the "Export my data" archive: `workouts.csv`, `runs/*.gpx` and `routes/*.gpx`. */
import { strToU8, Zip, ZipDeflate } from 'fflate';

import { getLocalDate } from '../../domain/calendar';
import { writeRouteGpx, writeRunGpx, type TextChunk } from '../../domain/gpx/writeGpx';
import type { Workout } from '../../domain/models';
import { createProgressReporter } from '../createProgressReporter';
import { listRoutes } from '../database/routes';
import { listAllWorkouts } from '../database/workouts';
import type { SharedFile } from '../device/sharing';
import type { Account } from '../session/account';
import { loadTrack } from '../sync/loadTrack';
import { concatBytes } from './concatBytes';
import { createNameAllocator, getRouteBaseName, getRunBaseName } from './fileNames';
import { writeWorkoutsCsv, type WorkoutCsvRow } from './workoutsCsv';

/** The fastest level, since compression runs on the JavaScript thread. */
const COMPRESSION_LEVEL = 1;
/** The part of a run's progress that reading or downloading its track takes. */
const LOAD_PROGRESS_RATIO = 0.2;

type Source = Pick<Account, 'api' | 'database'>;
type ProgressReporter = (fraction: number) => Promise<void>;

interface DataArchive {
  file: SharedFile;
  /** Tracks that another phone has not finished uploading. `workouts.csv` marks each. */
  incompleteTrackCount: number;
}

/** Compresses each file as it is added, so that only one track is in memory at a time. */
function createArchiveWriter() {
  const chunks: Uint8Array[] = [];
  const allocateName = createNameAllocator();
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });

  /** Resolves to the file's path, which is numbered when `basePath` is taken. */
  async function addFile(
    basePath: string,
    extension: string,
    content: Iterable<TextChunk>,
    reportProgress: ProgressReporter,
  ): Promise<string> {
    const entry = new ZipDeflate(`${allocateName(basePath)}.${extension}`, {
      level: COMPRESSION_LEVEL,
    });
    zip.add(entry);
    for (const { text, progress } of content) {
      entry.push(strToU8(text));
      await reportProgress(progress);
    }
    entry.push(new Uint8Array(), true);
    return entry.filename;
  }

  function finishArchive(): Uint8Array {
    zip.end();
    return concatBytes(chunks);
  }

  return { addFile, finishArchive };
}

async function addTrack(
  source: Source,
  archive: ReturnType<typeof createArchiveWriter>,
  workout: Workout,
  reportProgress: ProgressReporter,
): Promise<Pick<WorkoutCsvRow, 'trackStatus' | 'trackFile'>> {
  if (workout.pointCount === 0) return { trackStatus: null, trackFile: null };
  const { points, isComplete } = await loadTrack(source, workout);
  if (points.length === 0) return { trackStatus: 'missing', trackFile: null };

  const trackFile = await archive.addFile(
    `runs/${getRunBaseName(workout)}`,
    'gpx',
    writeRunGpx(workout, points),
    (fraction) => reportProgress(LOAD_PROGRESS_RATIO + fraction * (1 - LOAD_PROGRESS_RATIO)),
  );
  return { trackStatus: isComplete ? 'complete' : 'partial', trackFile };
}

/** Downloads the tracks that this phone lacks, and rejects with `ApiError` when it cannot. */
export async function buildDataArchive(
  source: Source,
  nowMs: number,
  onProgress: (fraction: number) => void,
): Promise<DataArchive> {
  const { workouts, routes } = await source.database.read(async (sql) => ({
    workouts: await listAllWorkouts(sql),
    routes: await listRoutes(sql),
  }));
  const routeNames = new Map(routes.map((route) => [route.id, route.name]));
  const totalPointCount = workouts.reduce((sum, workout) => sum + workout.pointCount, 0);
  const reportProgress = createProgressReporter(onProgress);
  const archive = createArchiveWriter();

  const rows: WorkoutCsvRow[] = [];
  let writtenPointCount = 0;
  for (const workout of workouts) {
    const track = await addTrack(source, archive, workout, (fraction) =>
      reportProgress((writtenPointCount + fraction * workout.pointCount) / totalPointCount),
    );
    rows.push({ workout, routeName: routeNames.get(workout.routeId ?? '') ?? null, ...track });
    writtenPointCount += workout.pointCount;
  }

  const addTextFile = (basePath: string, extension: string, text: string) =>
    archive.addFile(basePath, extension, [{ text, progress: 1 }], reportProgress);
  for (const route of routes) {
    await addTextFile(`routes/${getRouteBaseName(route)}`, 'gpx', writeRouteGpx(route));
  }
  await addTextFile('workouts', 'csv', writeWorkoutsCsv(rows));

  return {
    file: {
      fileName: `hopmile-${getLocalDate(nowMs)}.zip`,
      mimeType: 'application/zip',
      content: archive.finishArchive(),
    },
    incompleteTrackCount: rows.filter(
      ({ trackStatus }) => trackStatus === 'partial' || trackStatus === 'missing',
    ).length,
  };
}

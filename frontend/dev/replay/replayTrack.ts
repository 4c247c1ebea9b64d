import { calculateBeersEarned } from '../../domain/beers';
import { importGpx } from '../../domain/gpx/importGpx';
import type { ProfileSnapshot, Workout } from '../../domain/models';
import { measureTrack } from '../../domain/track';
import { parseTrackCsv } from './parseTrackCsv';

type ReplayResult = Pick<Workout, 'distanceM' | 'durationSec' | 'calories' | 'beersEarned'>;

async function measureGpx(text: string, snapshot: ProfileSnapshot): Promise<Workout> {
  const imported = await importGpx(text, { workoutId: 'replay', snapshot });
  if (imported.kind === 'run') return imported.workout;
  throw new Error('no timestamps: the file is a route, not a workout');
}

/** Measures the text of a GPX file or, for any other extension, of a CSV track. */
export async function replayTrack(
  fileName: string,
  text: string,
  snapshot: ProfileSnapshot,
): Promise<ReplayResult> {
  const { distanceM, durationSec, calories } = /\.gpx$/i.test(fileName)
    ? await measureGpx(text, snapshot)
    : measureTrack(parseTrackCsv(text), snapshot);
  const beersEarned = calculateBeersEarned(calories, snapshot.beerKcalSnapshot);
  return { distanceM, durationSec, calories, beersEarned };
}

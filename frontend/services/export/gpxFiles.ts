/** Builds the GPX file of one run or route for the share sheet. */
import { strToU8 } from 'fflate';

import { writeRouteGpx, writeRunGpx } from '../../domain/gpx/writeGpx';
import type { Route, TrackPoint, Workout } from '../../domain/models';
import { createProgressReporter } from '../createProgressReporter';
import type { SharedFile } from '../device/sharing';
import { concatBytes } from './concatBytes';
import { getRouteBaseName, getRunBaseName } from './fileNames';

function buildGpxFile(baseName: string, content: Uint8Array): SharedFile {
  return { fileName: `${baseName}.gpx`, mimeType: 'application/gpx+xml', content };
}

export async function buildRunFile(
  workout: Workout,
  points: readonly TrackPoint[],
  onProgress: (fraction: number) => void,
): Promise<SharedFile> {
  const reportProgress = createProgressReporter(onProgress);
  const chunks: Uint8Array[] = [];
  for (const { text, progress } of writeRunGpx(workout, points)) {
    chunks.push(strToU8(text));
    await reportProgress(progress);
  }
  return buildGpxFile(getRunBaseName(workout), concatBytes(chunks));
}

export function buildRouteFile(route: Route): SharedFile {
  return buildGpxFile(getRouteBaseName(route), strToU8(writeRouteGpx(route)));
}

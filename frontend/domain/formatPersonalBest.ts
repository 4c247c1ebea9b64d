/** The words and figures that describe a personal best. */

import type { NewPersonalBest, PersonalBestField } from './bestEfforts';
import { formatDistance, formatDuration, formatShortDistance } from './format';
import type { DistanceUnit } from './models';

export const PERSONAL_BEST_LABELS: Record<PersonalBestField, string> = {
  best1kSec: 'Fastest 1 km',
  bestMileSec: 'Fastest mile',
  best5kSec: 'Fastest 5 km',
  best10kSec: 'Fastest 10 km',
  bestHalfMarathonSec: 'Fastest half marathon',
  distanceM: 'Longest run',
};

export function formatBestValue(
  { field, value }: Pick<NewPersonalBest, 'field' | 'value'>,
  units: DistanceUnit,
): string {
  return field === 'distanceM' ? formatDistance(value, units) : formatDuration(value);
}

export function formatImprovement(
  { field, value, previousValue }: NewPersonalBest,
  units: DistanceUnit,
): string {
  if (previousValue === null) {
    return 'Your first at this distance';
  }
  if (field === 'distanceM') {
    return `${formatShortDistance(value - previousValue, units)} further`;
  }
  const savedSec = previousValue - value;
  return `${savedSec < 60 ? `${savedSec} s` : formatDuration(savedSec)} faster`;
}

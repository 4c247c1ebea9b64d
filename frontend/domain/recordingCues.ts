/** The texts of voice cues. Units are spelled out, as speech engines misread "5:43/km". */

import { formatCount, getBeerNoun } from './format';
import type { DistanceUnit } from './models';
import { convertMetresToUnit } from './units';

export const PAUSE_CUE = 'Run paused.';
export const RESUME_CUE = 'Run resumed.';
export const GOAL_CUE = 'Goal reached. Well run.';

const UNIT_NAMES: Record<DistanceUnit, string> = { km: 'kilometre', mi: 'mile' };

interface DistanceCueInput {
  distanceM: number;
  elapsedSec: number;
  beersEarned: number;
  unit: DistanceUnit;
}

export function countWholeUnits(distanceM: number, unit: DistanceUnit): number {
  return Math.floor(convertMetresToUnit(distanceM, unit));
}

function formatSpokenDuration(durationSec: number): string {
  const totalSec = Math.round(durationSec);
  const parts = [
    { count: Math.floor(totalSec / 3600), noun: 'hour' },
    { count: Math.floor(totalSec / 60) % 60, noun: 'minute' },
    { count: totalSec % 60, noun: 'second' },
  ];
  return parts
    .filter(({ count }) => count > 0)
    .map(({ count, noun }) => formatCount(count, noun))
    .join(' ');
}

function formatSpokenBeers(beers: number): string {
  if (beers === 0) return 'Your first half beer is on its way.';
  if (beers === 0.5) return 'Half a beer earned.';
  const half = Number.isInteger(beers) ? '' : ' and a half';
  return `${Math.floor(beers)}${half} ${getBeerNoun(beers)} earned.`;
}

export function formatDistanceCue({ distanceM, elapsedSec, beersEarned, unit }: DistanceCueInput) {
  const paceSec = elapsedSec / convertMetresToUnit(distanceM, unit);
  return [
    `${formatCount(countWholeUnits(distanceM, unit), UNIT_NAMES[unit])}.`,
    `Time, ${formatSpokenDuration(elapsedSec)}.`,
    `Average pace, ${formatSpokenDuration(paceSec)} per ${UNIT_NAMES[unit]}.`,
    formatSpokenBeers(beersEarned),
  ].join(' ');
}

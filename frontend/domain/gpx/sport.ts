/** Reads which sport a track declares. GPX defines no vocabulary, so each app has its own. */
import type { GpxTrack } from './parseGpx';

/** `description` completes the sentence "This file says it is ...". */
type Sport = { kind: 'run' } | { kind: 'other'; description: string } | { kind: 'unknown' };

const RUN_PATTERN = /run|jog/i;

/** The first match wins, so "motorcycling" is a drive and not a bike ride. */
const OTHER_SPORTS: [pattern: RegExp, description: string][] = [
  [/motor|driv|^car$|^bus$|^train$|transport/i, 'a drive'],
  [/horse|equestrian/i, 'a horse ride'],
  [/bik|cycl|ride|riding|mtb|bmx|gravel|velo/i, 'a bike ride'],
  [/hik|trek|mountaineer|backpack|snowshoe/i, 'a hike'],
  [/walk/i, 'a walk'],
  [/swim/i, 'a swim'],
  [/ski|snowboard/i, 'a ski or snowboard outing'],
  [/skat/i, 'a skating session'],
  [/rowing|kayak|canoe|paddl|sail|surf|boat/i, 'a water sport'],
  [/climb/i, 'a climb'],
  [/fly|flight|glid/i, 'a flight'],
  [/golf|tennis|soccer|football|wheelchair|triathlon|multi.?sport/i, 'another sport'],
];

/** Older Strava exports hold a number in `<type>`. Other apps' numbers mean other things. */
const STRAVA_TYPES = new Map([
  ['1', 'ride'],
  ['2', 'ski'],
  ['3', 'ski'],
  ['4', 'hike'],
  ['6', 'skate'],
  ['7', 'ski'],
  ['9', 'run'],
  ['10', 'walk'],
  ['12', 'snowboard'],
  ['13', 'snowshoe'],
  ['16', 'swim'],
  ['17', 'ride'],
  ['18', 'ride'],
  ['23', 'rowing'],
  ['53', 'run'],
]);

/**
 * Track names that an app generates from the sport. Names that people type are not read, because
 * "Bike path loop" is a run.
 */
const GENERATED_NAME_PATTERNS = [
  /^([a-z -]+) \d+\/\d+\/\d+ \d+:\d\d/i, // Runkeeper: "Cycling 10/2/17 10:49 am"
  /^(?:suuntoapp|RunnerUp)-(\w+)-\d{4}/, // "suuntoapp-Cycling-2023-12-21T11-26-59Z"
  /^(?:Morning|Lunch|Afternoon|Evening|Night) (\w+)$/, // Strava: "Morning Ride"
];

function getSportText({ activityType, name }: GpxTrack, creator: string): string {
  if (activityType !== null) {
    return (/strava/i.test(creator) && STRAVA_TYPES.get(activityType)) || activityType;
  }
  return GENERATED_NAME_PATTERNS.map((pattern) => pattern.exec(name ?? '')?.[1]).join('');
}

export function detectSport(track: GpxTrack, creator: string): Sport {
  const text = getSportText(track, creator);
  if (RUN_PATTERN.test(text)) return { kind: 'run' };
  const match = OTHER_SPORTS.find(([pattern]) => pattern.test(text));
  return match ? { kind: 'other', description: match[1] } : { kind: 'unknown' };
}

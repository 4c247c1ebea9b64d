/** When a venue search is repeated, and what of a cached one may be shown. */

import type { ListedBeer } from './beerCatalog';
import { calculateDistanceM } from './geo';
import type { Coordinate } from './models';

const VENUE_RADIUS_M = 5_000;

const SEARCH_MAX_MOVE_M = 1_000;
const SEARCH_MAX_AGE_MS = 30 * 60_000;

/** A thousandth of a degree of latitude is 111 m. */
const POSITION_FRACTION_DIGITS = 3;

export interface RatedBeer extends ListedBeer {
  rating: number;
}

export interface Venue extends Coordinate {
  externalId: string;
  name: string;
  distanceM: number;
  /** Best rated first. */
  topBeers: RatedBeer[];
}

/** One answer from the server. All times are by the phone's clock. */
export interface VenueSearch {
  origin: Coordinate;
  searchedAtMs: number;
  /** When the server fetched the data from Untappd. */
  fetchedAtMs: number;
  expiresAtMs: number;
  /** The server could not refresh its own cache. */
  isStale: boolean;
  venues: Venue[];
}

export function roundPosition({ lat, lon }: Coordinate): Coordinate {
  return {
    lat: Number(lat.toFixed(POSITION_FRACTION_DIGITS)),
    lon: Number(lon.toFixed(POSITION_FRACTION_DIGITS)),
  };
}

/** A search that lies in the future, because the clock was set back, is due too. */
export function isSearchDue(search: VenueSearch, position: Coordinate, nowMs: number): boolean {
  const ageMs = nowMs - search.searchedAtMs;
  return (
    search.isStale ||
    ageMs < 0 ||
    ageMs > SEARCH_MAX_AGE_MS ||
    calculateDistanceM(search.origin, position) > SEARCH_MAX_MOVE_M
  );
}

export function isWithinSearchRadius(search: VenueSearch, position: Coordinate): boolean {
  return calculateDistanceM(search.origin, position) <= VENUE_RADIUS_M;
}

/** Measures each venue from `position`, and returns those within the radius, nearest first. */
export function selectNearbyVenues(venues: Venue[], position: Coordinate): Venue[] {
  return venues
    .map((venue) => ({ ...venue, distanceM: calculateDistanceM(position, venue) }))
    .filter((venue) => venue.distanceM <= VENUE_RADIUS_M)
    .sort((left, right) => left.distanceM - right.distanceM);
}

export function formatCacheAge(ageMs: number): string {
  const minutes = Math.floor(ageMs / 60_000);
  if (minutes < 1) return 'just now';
  return minutes < 60 ? `${minutes} min ago` : `${Math.floor(minutes / 60)} h ago`;
}

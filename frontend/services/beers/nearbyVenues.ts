/** Finds the venues around the phone, from the cache while it is recent and close enough. */

import type { Coordinate } from '../../domain/models';
import {
  isSearchDue,
  isWithinSearchRadius,
  roundPosition,
  selectNearbyVenues,
  type Venue,
  type VenueSearch,
} from '../../domain/venues';
import { ApiError } from '../api/apiError';
import { getData, type ApiClient } from '../api/client';
import type { DeviceServices } from '../device';
import { readVenueCache, writeVenueCache } from './venueCache';

export interface FoundVenues {
  status: 'found';
  /** Null when the phone has no position; distances are then from the last search. */
  position: Coordinate | null;
  venues: Venue[];
  ageMs: number;
  /** The phone, the server or Untappd is unreachable, and the venues come from a cache. */
  isOffline: boolean;
}

export type BeerServiceFailure = 'offline' | 'unavailable' | 'notConfigured';

export type NearbyVenuesResult = FoundVenues | { status: BeerServiceFailure | 'noPosition' };

interface NearbyVenuesRequest {
  device: Pick<DeviceServices, 'clock' | 'isOnline' | 'location'>;
  api: ApiClient;
  userId: string;
  /** Once aborted, nothing more is cached: the account may have been closed. */
  signal: AbortSignal;
  /** Receives what the cache can show while the server is asked. */
  onSearchStart(cachedResult: FoundVenues | null): void;
}

export function getBeerServiceFailure(error: ApiError): BeerServiceFailure {
  if (error.status === null) return 'offline';
  return error.code === 'beer_service_not_configured' ? 'notConfigured' : 'unavailable';
}

export async function findNearbyVenues(request: NearbyVenuesRequest): Promise<NearbyVenuesResult> {
  const { device, userId } = request;
  const position = await device.location.getCurrentPosition().catch(() => null);
  const nowMs = device.clock.getNowMs();
  const stored = await readVenueCache(userId, nowMs);
  const cached = stored && (!position || isWithinSearchRadius(stored, position)) ? stored : null;
  const cachedResult = cached && createResult(cached, position, nowMs);

  if (!device.isOnline.getValue()) return createFallback(cachedResult, 'offline');
  if (!position) return cachedResult ?? { status: 'noPosition' };
  if (cachedResult && !isSearchDue(cached, position, nowMs)) return cachedResult;

  request.onSearchStart(cachedResult);
  try {
    const search = await fetchVenues(request.api, roundPosition(position), nowMs);
    if (!request.signal.aborted) await writeVenueCache(userId, search);
    return createResult(search, position, nowMs);
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return createFallback(cachedResult, getBeerServiceFailure(error));
  }
}

/** Converts the server's durations to the phone's clock, which may differ from the server's. */
async function fetchVenues(
  api: ApiClient,
  origin: Coordinate,
  nowMs: number,
): Promise<VenueSearch> {
  const body = await getData(api.GET('/venues', { params: { query: origin } }));
  return {
    origin,
    searchedAtMs: nowMs,
    fetchedAtMs: nowMs - body.ageSec * 1000,
    expiresAtMs: nowMs + body.expiresInSec * 1000,
    isStale: body.isStale,
    venues: body.venues,
  };
}

function createResult(
  search: VenueSearch,
  position: Coordinate | null,
  nowMs: number,
): FoundVenues {
  return {
    status: 'found',
    position,
    venues: selectNearbyVenues(search.venues, position ?? search.origin),
    ageMs: nowMs - search.fetchedAtMs,
    isOffline: search.isStale,
  };
}

/** A server without a key is not "Offline", so it gets no cached venues. */
function createFallback(
  cachedResult: FoundVenues | null,
  failure: BeerServiceFailure,
): NearbyVenuesResult {
  if (!cachedResult?.venues.length || failure === 'notConfigured') return { status: failure };
  return { ...cachedResult, isOffline: true };
}

/** The latest venue search of each account, kept for offline use. */

import AsyncStorage from '@react-native-async-storage/async-storage';

import type { VenueSearch } from '../../domain/venues';
import { logFailure } from '../logFailure';

function getStorageKey(userId: string): string {
  return `venueSearch:${userId}`;
}

/** Deletes an expired search, which Untappd's terms require. */
export async function readVenueCache(userId: string, nowMs: number): Promise<VenueSearch | null> {
  const json = await AsyncStorage.getItem(getStorageKey(userId));
  if (json === null) return null;
  const search = JSON.parse(json) as VenueSearch;
  if (nowMs < search.expiresAtMs) return search;
  await clearVenueCache(userId);
  return null;
}

/** Never rejects, because the search is still worth showing when storage is full. */
export function writeVenueCache(userId: string, search: VenueSearch): Promise<void> {
  return AsyncStorage.setItem(getStorageKey(userId), JSON.stringify(search)).catch(
    logFailure('Caching the venue search'),
  );
}

export function clearVenueCache(userId: string): Promise<void> {
  return AsyncStorage.removeItem(getStorageKey(userId));
}

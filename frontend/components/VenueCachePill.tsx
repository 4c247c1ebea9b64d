import { formatCacheAge } from '../domain/venues';
import type { FoundVenues } from '../services/beers/nearbyVenues';
import { Pill } from './Pill';

/** Says why the venues may be out of date. Renders nothing when they are current. */
export function VenueCachePill({ result }: { result: FoundVenues }) {
  if (result.isOffline) {
    const label = `Offline · ${formatCacheAge(result.ageMs)}`;
    return <Pill variant="soft" icon="cloud-offline-outline" label={label} />;
  }
  if (!result.position) {
    return <Pill variant="soft" icon="location-outline" label="Last known location" />;
  }
  return null;
}

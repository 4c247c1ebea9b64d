import { Platform } from 'react-native';

import type { Venue } from '../../domain/venues';

/** A URL that opens the phone's maps app on a pin labelled with the venue's name. */
export function createMapsUrl({ name, lat, lon }: Pick<Venue, 'name' | 'lat' | 'lon'>): string {
  // A `geo:` label ends at the first closing parenthesis, which encodeURIComponent leaves as it is.
  const label = encodeURIComponent(name).replace(/\(/g, '%28').replace(/\)/g, '%29');
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?ll=${lat},${lon}&q=${label}`
    : `geo:${lat},${lon}?q=${lat},${lon}(${label})`;
}

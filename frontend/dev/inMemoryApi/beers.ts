/** Made-up venues around the requested position, and a search over their beers. */

import { offsetCoordinate } from '../../domain/geo';
import type { Coordinate } from '../../domain/models';

const RETENTION_SEC = 24 * 60 * 60;
const BEARING_STEP_RAD = 2.2;

const BEERS = [
  { externalId: '1', name: 'Harbour IPA', brewery: 'Acme Brewing', abv: 6.2 },
  { externalId: '2', name: 'Little Wave', brewery: 'Acme Brewing', abv: 3.8 },
  { externalId: '3', name: 'Towpath Pale', brewery: 'Canalside', abv: 4.5 },
  { externalId: '4', name: 'Night Stout', brewery: 'Crane Brewery', abv: 5.8 },
  { externalId: '5', name: 'Clear Head Lager', brewery: 'Canalside', abv: null },
];

const VENUES = [
  { name: 'Hop House', distanceM: 350, ratingsByBeerId: { '1': 4.2, '2': 3.9 } },
  { name: 'The Lock Keeper', distanceM: 800, ratingsByBeerId: { '3': 4 } },
  { name: 'Copper & Crane', distanceM: 1400, ratingsByBeerId: { '4': 3.9 } },
  { name: 'The Finish Line', distanceM: 2100, ratingsByBeerId: { '5': 3.6 } },
];

function listTopBeers(ratingsByBeerId: Partial<Record<string, number>>) {
  return BEERS.flatMap((beer) => {
    const rating = ratingsByBeerId[beer.externalId];
    return rating === undefined ? [] : [{ ...beer, rating }];
  });
}

export function listVenues(position: Coordinate) {
  const venues = VENUES.map(({ name, distanceM, ratingsByBeerId }, index) => {
    const bearingRad = index * BEARING_STEP_RAD;
    return {
      ...offsetCoordinate(
        position,
        distanceM * Math.sin(bearingRad),
        distanceM * Math.cos(bearingRad),
      ),
      externalId: String(index + 1),
      name,
      distanceM,
      topBeers: listTopBeers(ratingsByBeerId),
      fetchedAt: new Date().toISOString(),
    };
  });
  return { venues, ageSec: 0, expiresInSec: RETENTION_SEC, isStale: false };
}

export function searchBeers({ q }: { q: string }) {
  const terms = q.toLowerCase().split(/\s+/);
  const beers = BEERS.filter(({ name, brewery }) =>
    terms.every((term) => `${name} ${brewery}`.toLowerCase().includes(term)),
  );
  return { beers, isStale: false };
}

import { offsetCoordinate } from './geo';
import {
  formatCacheAge,
  isSearchDue,
  roundPosition,
  selectNearbyVenues,
  type Venue,
  type VenueSearch,
} from './venues';

const ORIGIN = { lat: 51.5, lon: -0.12 };
const MINUTE_MS = 60_000;

const SEARCH: VenueSearch = {
  origin: ORIGIN,
  searchedAtMs: 0,
  fetchedAtMs: 0,
  expiresAtMs: 1440 * MINUTE_MS,
  isStale: false,
  venues: [],
};

function buildVenue(name: string, eastM: number): Venue {
  const position = offsetCoordinate(ORIGIN, eastM, 0);
  return { ...position, externalId: name, name, distanceM: Math.abs(eastM), topBeers: [] };
}

test('roundPosition keeps three decimal places', () => {
  expect(roundPosition({ lat: 51.53949, lon: -0.04051 })).toEqual({ lat: 51.539, lon: -0.041 });
});

describe('isSearchDue', () => {
  test.each([
    { movedM: 990, ageMin: 30, expectedIsDue: false },
    { movedM: 1010, ageMin: 0, expectedIsDue: true },
    { movedM: 0, ageMin: 31, expectedIsDue: true },
    { movedM: 0, ageMin: -60, expectedIsDue: true },
  ])('is $expectedIsDue after $movedM m and $ageMin min', ({ movedM, ageMin, expectedIsDue }) => {
    const position = offsetCoordinate(ORIGIN, movedM, 0);

    expect(isSearchDue(SEARCH, position, ageMin * MINUTE_MS)).toBe(expectedIsDue);
  });

  test('is true at once for a stale answer', () => {
    expect(isSearchDue({ ...SEARCH, isStale: true }, ORIGIN, 0)).toBe(true);
  });
});

describe('selectNearbyVenues', () => {
  const position = offsetCoordinate(ORIGIN, 900, 0);

  test('orders venues by their distance from the current position', () => {
    const venues = selectNearbyVenues(
      [buildVenue('West', 100), buildVenue('East', 1000)],
      position,
    );

    expect(venues.map(({ name, distanceM }) => [name, Math.round(distanceM)])).toEqual([
      ['East', 100],
      ['West', 800],
    ]);
  });

  test('excludes a venue that is now more than 5 km away', () => {
    expect(selectNearbyVenues([buildVenue('West', -4200)], position)).toEqual([]);
  });
});

test.each([
  [-5, 'just now'],
  [0.9, 'just now'],
  [59, '59 min ago'],
  [179, '2 h ago'],
])('formatCacheAge shows %d minutes as %p', (ageMin, expectedText) => {
  expect(formatCacheAge(ageMin * MINUTE_MS)).toBe(expectedText);
});

import { getData } from '../../services/api/client';
import { SERVERS, signUp } from './servers';

const POSITION = { lat: 51.539, lon: -0.04 };
const HARBOUR_IPA = {
  externalId: expect.any(String),
  name: 'Harbour IPA',
  brewery: 'Acme Brewing',
  abv: 6.2,
};

describe.each(SERVERS)('$name', (server) => {
  async function listVenues() {
    const api = await signUp(server);
    return getData(api.GET('/venues', { params: { query: POSITION } }));
  }

  async function searchBeers(q: string) {
    const api = await signUp(server);
    return getData(api.GET('/beers/search', { params: { query: { q } } }));
  }

  test('lists venues with their beers and the age of the cache', async () => {
    expect(await listVenues()).toEqual({
      ageSec: expect.any(Number),
      expiresInSec: expect.any(Number),
      isStale: false,
      venues: expect.arrayContaining([
        {
          externalId: expect.any(String),
          name: 'Hop House',
          lat: expect.closeTo(POSITION.lat, 1),
          lon: expect.closeTo(POSITION.lon, 1),
          distanceM: expect.any(Number),
          fetchedAt: expect.stringMatching(/^\d{4}-.+\.\d{3}Z$/),
          topBeers: expect.arrayContaining([{ ...HARBOUR_IPA, rating: 4.2 }]),
        },
      ]),
    });
  });

  test('lists the nearest venue first', async () => {
    const distancesM = (await listVenues()).venues.map((venue) => venue.distanceM);

    expect(distancesM).toEqual([...distancesM].sort((left, right) => left - right));
  });

  test('finds a beer by words from its name and brewery', async () => {
    expect(await searchBeers(' ACME harbour')).toEqual({ beers: [HARBOUR_IPA], isStale: false });
  });

  test('finds nothing for an unknown name', async () => {
    expect((await searchBeers('no such beer')).beers).toEqual([]);
  });
});

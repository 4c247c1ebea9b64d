import AsyncStorage from '@react-native-async-storage/async-storage';

import { listVenues } from '../../dev/inMemoryApi/beers';
import { createStandInServices } from '../../dev/standIns';
import { createSqlJsDatabase } from '../../dev/standIns/sqlJsDatabase';
import { createApiClient } from '../api/client';
import { findNearbyVenues } from './nearbyVenues';
import { clearVenueCache } from './venueCache';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

function createFixture() {
  const fetch = jest.fn(async (_request: Request) => createVenuesResponse());
  const { device, controls } = createStandInServices({ database: createSqlJsDatabase(), fetch });
  const api = createApiClient(device);
  const abortController = new AbortController();
  const onSearchStart = jest.fn();
  const { signal } = abortController;
  const findVenues = (userId = 'user-a') =>
    findNearbyVenues({ device, api, userId, signal, onSearchStart });
  return { fetch, controls, abortController, onSearchStart, findVenues };
}

async function createFixtureWithCache() {
  const fixture = createFixture();
  await fixture.findVenues();
  return fixture;
}

function createVenuesResponse(overrides: Partial<ReturnType<typeof listVenues>> = {}) {
  return Response.json({ ...listVenues({ lat: 51.539, lon: -0.04 }), ...overrides });
}

function createErrorResponse(code: string) {
  return Response.json({ code, message: '', field: null }, { status: 503 });
}

describe('searching', () => {
  test('sends the position rounded to about 100 m', async () => {
    const { fetch, controls, findVenues } = createFixture();
    controls.location.jump({ northM: 137, eastM: 20 });

    await findVenues();

    expect(fetch.mock.calls[0]?.[0].url).toBe('http://localhost/venues?lat=51.54&lon=-0.04');
  });

  test('is not repeated within 1 km and 30 minutes', async () => {
    const { fetch, controls, findVenues } = await createFixtureWithCache();
    controls.location.jump({ northM: 900, eastM: 0 });
    controls.clock.advance(29 * MINUTE_MS);

    expect(await findVenues()).toMatchObject({ status: 'found', isOffline: false });
    expect(fetch).toHaveBeenCalledTimes(1);
  });

  test('is repeated after a move of more than 1 km', async () => {
    const { fetch, controls, findVenues } = await createFixtureWithCache();
    controls.location.jump({ northM: 1100, eastM: 0 });

    await findVenues();

    expect(fetch).toHaveBeenCalledTimes(2);
  });

  test('offers the cache while it is repeated after 30 minutes', async () => {
    const { controls, onSearchStart, findVenues } = await createFixtureWithCache();
    controls.clock.advance(31 * MINUTE_MS);

    expect(await findVenues()).toMatchObject({ ageMs: 0 });
    expect(onSearchStart).toHaveBeenLastCalledWith(
      expect.objectContaining({ ageMs: 31 * MINUTE_MS }),
    );
  });
});

describe('failures', () => {
  test('a stale answer counts as offline and keeps the age that the server gave', async () => {
    const { fetch, findVenues } = createFixture();
    fetch.mockResolvedValue(createVenuesResponse({ isStale: true, ageSec: 7200 }));

    expect(await findVenues()).toMatchObject({ isOffline: true, ageMs: 2 * HOUR_MS });
  });

  test('an unreachable server falls back to the cache', async () => {
    const { fetch, controls, findVenues } = await createFixtureWithCache();
    controls.clock.advance(HOUR_MS);
    fetch.mockRejectedValue(new TypeError('Network request failed'));

    expect(await findVenues()).toMatchObject({ status: 'found', isOffline: true, ageMs: HOUR_MS });
  });

  test('an unavailable service without a cache is not reported as offline', async () => {
    const { fetch, findVenues } = createFixture();
    fetch.mockResolvedValue(createErrorResponse('beer_service_unavailable'));

    expect(await findVenues()).toEqual({ status: 'unavailable' });
  });

  test('a server without a key is not reported as offline, even with a cache', async () => {
    const { fetch, controls, findVenues } = await createFixtureWithCache();
    controls.clock.advance(HOUR_MS);
    fetch.mockResolvedValue(createErrorResponse('beer_service_not_configured'));

    expect(await findVenues()).toEqual({ status: 'notConfigured' });
  });

  test('the cache is shown without a position', async () => {
    const { controls, findVenues } = await createFixtureWithCache();
    controls.location.setHasSignal(false);

    expect(await findVenues()).toMatchObject({ status: 'found', position: null });
  });

  test('full storage does not hide the venues', async () => {
    const { findVenues } = createFixture();
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('disk full'));
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);

    expect(await findVenues()).toMatchObject({ status: 'found' });
  });
});

describe('the cache', () => {
  test('is deleted 24 hours after the server fetched its data', async () => {
    const { fetch, controls, findVenues } = createFixture();
    fetch.mockResolvedValue(createVenuesResponse({ ageSec: 23 * 3600, expiresInSec: 3600 }));
    await findVenues();
    controls.network.setValue(false);
    controls.clock.advance(HOUR_MS);

    expect(await findVenues()).toEqual({ status: 'offline' });
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  test('is hidden more than 5 km from where it was filled', async () => {
    const { controls, findVenues } = await createFixtureWithCache();
    controls.network.setValue(false);
    controls.location.jump({ northM: 5100, eastM: 0 });

    expect(await findVenues()).toEqual({ status: 'offline' });
  });

  test('is not shown to another account', async () => {
    const { controls, findVenues } = await createFixtureWithCache();
    controls.network.setValue(false);

    expect(await findVenues('user-b')).toEqual({ status: 'offline' });
  });

  test('is not refilled by a search that outlives its account', async () => {
    const { fetch, abortController, findVenues } = createFixture();
    fetch.mockImplementation(async () => {
      abortController.abort();
      await clearVenueCache('user-a');
      return createVenuesResponse();
    });

    await findVenues();

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });
});

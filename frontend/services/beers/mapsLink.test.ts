import { Platform } from 'react-native';

import { createMapsUrl } from './mapsLink';

const VENUE = { name: 'Copper & Crane (Docks)', lat: 51.5, lon: -0.12 };

afterEach(() => jest.restoreAllMocks());

test.each([
  ['ios', 'https://maps.apple.com/?ll=51.5,-0.12&q=Copper%20%26%20Crane%20%28Docks%29'],
  ['android', 'geo:51.5,-0.12?q=51.5,-0.12(Copper%20%26%20Crane%20%28Docks%29)'],
] as const)('encodes the venue name in the %s maps URL', (platform, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(createMapsUrl(VENUE)).toBe(expectedUrl);
});

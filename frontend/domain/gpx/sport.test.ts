import { detectSport } from './sport';

function detect(activityType: string | null, name: string | null = null, creator = '') {
  return detectSport({ activityType, name, segments: [] }, creator);
}

test.each(['running', 'Run', 'trail_running', 'STREET_RUNNING', 'TrailRun', 'jogging'])(
  'reads the type %s as a run',
  (type) => expect(detect(type)).toEqual({ kind: 'run' }),
);

test.each([
  ['mountain biking', 'a bike ride'],
  ['road_biking', 'a bike ride'],
  ['VirtualRide', 'a bike ride'],
  ['touringbicycle', 'a bike ride'],
  ['e_mtb', 'a bike ride'],
  ['motorcycling', 'a drive'],
  ['hike', 'a hike'],
  ['NORDIC_WALKING', 'a walk'],
  ['open_water_swimming', 'a swim'],
])('reads the type %s as %s', (type, description) => {
  expect(detect(type)).toEqual({ kind: 'other', description });
});

test.each(['other', 'generic', 'Trail', 'Laufen', '1'])('does not judge the type %s', (type) => {
  expect(detect(type)).toEqual({ kind: 'unknown' });
});

test('reads the numeric types of Strava', () => {
  expect(detect('9', null, 'StravaGPX Android').kind).toBe('run');
  expect(detect('1', null, 'StravaGPX').kind).toBe('other');
});

test.each(['Cycling 10/2/17 10:49 am', 'suuntoapp-Hiking-2023-12-21T11-26-59Z', 'Morning Ride'])(
  'reads another sport from the generated name %s',
  (name) => expect(detect(null, name).kind).toBe('other'),
);

test('does not read a sport from a typed name', () => {
  expect(detect(null, 'Bike path loop')).toEqual({ kind: 'unknown' });
});

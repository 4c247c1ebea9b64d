import { calculateDistanceM, calculatePathDistanceM, offsetCoordinate } from './geo';

describe('calculateDistanceM', () => {
  it('measures a degree of latitude', () => {
    expect(calculateDistanceM({ lat: 51, lon: 0 }, { lat: 52, lon: 0 })).toBeCloseTo(111_195, 0);
  });

  it('takes the short way across the antimeridian', () => {
    const distanceM = calculateDistanceM({ lat: 0, lon: 179.9995 }, { lat: 0, lon: -179.9995 });
    expect(distanceM).toBeCloseTo(111.2, 1);
  });

  it('measures antipodal points', () => {
    const distanceM = calculateDistanceM({ lat: 10, lon: 0 }, { lat: -10, lon: 180 });
    expect(distanceM).toBeCloseTo(20_015_087, -1);
  });
});

test('calculatePathDistanceM sums every step', () => {
  const path = [0, 0.001, 0].map((lat) => ({ lat, lon: 0 }));
  expect(calculatePathDistanceM(path)).toBeCloseTo(222.4, 1);
});

test('offsetCoordinate wraps the longitude', () => {
  expect(offsetCoordinate({ lat: 0, lon: 179.9995 }, 111.195, 0).lon).toBeCloseTo(-179.9995, 6);
});

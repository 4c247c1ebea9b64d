import { createMapStandIn } from '../../dev/standIns/map';
import { calculateDistanceM, offsetCoordinate } from '../../domain/geo';
import { createCardMap, takeCardSnapshot } from './cardMap';

const HOME = { lat: 0, lon: 0 };

function createPath(...eastOffsetsM: number[]) {
  return [eastOffsetsM.map((eastM) => offsetCoordinate(HOME, eastM, 0))];
}

it('frames the visible path, not the hidden start', () => {
  const center = createCardMap(createPath(0, 2000, 0), true)?.snapshotRequest.center;

  // The visible part reaches from 271 m to 2,000 m east of the start.
  expect(calculateDistanceM(HOME, { ...HOME, lon: center?.lon ?? 0 })).toBeCloseTo(1135, 0);
});

it('requests the zoom level at which the imagery matches the path', () => {
  const cardMap = createCardMap(createPath(0, 2960), false);

  // 10 m a point; at the equator, zoom 0 has 40,030 km over 512 points.
  expect(cardMap?.pathData).toBe('M32.0 159.0L328.0 159.0');
  expect(cardMap?.snapshotRequest.zoom).toBeCloseTo(12.93, 2);
});

it('has no map when the whole path is hidden', () => {
  expect(createCardMap(createPath(0, 150, 0), true)).toBeNull();
});

it('gives up on a snapshot after 5 s', async () => {
  jest.useFakeTimers();
  const map = createMapStandIn();
  map.setSnapshotOutcome('timeout');

  const snapshot = takeCardSnapshot(map, { center: HOME, zoom: 13, width: 360, height: 300 });
  jest.advanceTimersByTime(5000);
  jest.useRealTimers();

  await expect(snapshot).rejects.toThrow('map snapshot timed out after 5000 ms');
});

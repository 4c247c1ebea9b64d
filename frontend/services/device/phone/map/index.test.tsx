import { Camera, MapView, setAccessToken, snapshotManager } from '@rnmapbox/maps';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { createPhoneMap } from '.';
import type { MapViewProps } from '../../map';

jest.mock('@rnmapbox/maps', () => ({
  MapView: 'MapView',
  Camera: 'Camera',
  MarkerView: 'MarkerView',
  ShapeSource: 'ShapeSource',
  LineLayer: 'LineLayer',
  CircleLayer: 'CircleLayer',
  setAccessToken: jest.fn(async () => null),
  setTelemetryEnabled: jest.fn(),
  snapshotManager: { takeSnap: jest.fn(async () => 'file:///snapshot.png') },
}));

const START = { lat: 51.5, lon: -0.04 };
const END = { lat: 51.51, lon: -0.03 };
const SNAPSHOT_REQUEST = { center: START, zoom: 13.5, width: 360, height: 300 };

function renderMap(token: string | undefined, props: Partial<MapViewProps> = {}) {
  const { MapView: PhoneMap } = createPhoneMap(token);
  const createMap = (changes: Partial<MapViewProps>) => (
    <PhoneMap camera="fit" path={[[START, END]]} {...props} {...changes} />
  );
  render(createMap({}), { wrapper: GestureHandlerRootView });
  return (changes: Partial<MapViewProps>) => screen.rerender(createMap(changes));
}

const getMapbox = () => screen.UNSAFE_getByType(MapView);
const getCameraCenter = () => screen.UNSAFE_getByType(Camera).props.centerCoordinate;
const getPathLines = () =>
  screen
    .UNSAFE_getByProps({ id: 'path' })
    .props.shape.features.map(
      (line: GeoJSON.Feature<GeoJSON.LineString>) => line.geometry.coordinates,
    );

afterEach(() => {
  jest.clearAllMocks();
  jest.restoreAllMocks();
});

describe('without a token', () => {
  test('draws the path and never creates a Mapbox view', () => {
    renderMap(undefined);

    expect(screen.getByTestId('map-path')).toBeOnTheScreen();
    expect(screen.UNSAFE_queryByType(MapView)).toBeNull();
    expect(setAccessToken).not.toHaveBeenCalled();
  });

  test('rejects a snapshot', async () => {
    await expect(createPhoneMap('').takeSnapshot(SNAPSHOT_REQUEST)).rejects.toThrow('MAPBOX_TOKEN');
  });
});

describe('with a token', () => {
  test('draws the path on a blank background until the style has loaded', () => {
    renderMap('pk.test');
    expect(screen.getByTestId('map-path')).toBeOnTheScreen();

    fireEvent(getMapbox(), 'didFinishLoadingStyle');

    expect(screen.queryByTestId('map-path')).toBeNull();
  });

  test('sends one line for each segment and omits a segment of one point', () => {
    renderMap('pk.test', { path: [[START, END], [END]] });

    expect(getPathLines()).toEqual([
      [
        [-0.04, 51.5],
        [-0.03, 51.51],
      ],
    ]);
  });

  test('keeps a line across the antimeridian short', () => {
    renderMap('pk.test', {
      path: [
        [
          { lat: 0, lon: 179.5 },
          { lat: 0, lon: -179.5 },
        ],
      ],
    });

    expect(getPathLines()).toEqual([
      [
        [179.5, 0],
        [180.5, 0],
      ],
    ]);
  });

  test('keeps the logo and the attribution above the panel', () => {
    renderMap('pk.test', { padding: { top: 0, right: 0, bottom: 200, left: 0 } });

    expect(getMapbox().props.logoPosition.bottom).toBeGreaterThan(200);
    expect(getMapbox().props.attributionPosition.bottom).toBeGreaterThan(200);
  });

  test('stops following after a gesture and follows again after a reset', () => {
    const updateMap = renderMap('pk.test', { camera: 'follow', userPosition: START });
    expect(getCameraCenter()).toEqual([-0.04, 51.5]);

    fireEvent(getMapbox(), 'cameraChanged', { gestures: { isGestureActive: true } });
    updateMap({ userPosition: END });
    expect(getCameraCenter()).toBeUndefined();

    updateMap({ userPosition: END, cameraResetCount: 1 });
    expect(getCameraCenter()).toEqual([-0.03, 51.51]);
  });

  test('reports a press on a pin', () => {
    const onPinPress = jest.fn();
    const pin = {
      ...END,
      id: 'venue',
      label: '1',
      accessibilityLabel: 'Hop House',
      isSelected: false,
    };
    renderMap('pk.test', { pins: [pin], onPinPress });
    fireEvent(getMapbox(), 'didFinishLoadingStyle');

    fireEvent.press(screen.getByRole('button', { name: 'Hop House' }));

    expect(onPinPress).toHaveBeenCalledWith('venue');
  });

  test.each([
    ['android', { zoomLevel: 13.5, width: 360, height: 300 }],
    ['ios', { zoomLevel: 14.5, width: 720, height: 600 }],
  ] as const)(
    'takes a credited snapshot of the same area on %s',
    async (platform, expectedFrame) => {
      jest.replaceProperty(Platform, 'OS', platform);

      const snapshot = await createPhoneMap('pk.test').takeSnapshot(SNAPSHOT_REQUEST);

      expect(snapshotManager.takeSnap).toHaveBeenCalledWith(
        expect.objectContaining({
          ...expectedFrame,
          centerCoordinate: [-0.04, 51.5],
          withLogo: true,
        }),
      );
      expect(snapshot).toEqual({ uri: 'file:///snapshot.png', credit: '© Mapbox © OpenStreetMap' });
    },
  );
});

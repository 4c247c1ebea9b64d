import { setAccessToken, setTelemetryEnabled, snapshotManager } from '@rnmapbox/maps';
import { Platform } from 'react-native';

import type { MapService, MapSnapshot, MapSnapshotRequest } from '../../map';
import { PlainMap } from '../../plainMap/PlainMap';
import { MapboxMap, STYLE_URLS } from './MapboxMap';

async function takeSnapshot(request: MapSnapshotRequest): Promise<MapSnapshot> {
  const { center, zoom, width, height } = request;
  // iOS renders one pixel per point. Twice the size at the next zoom level shows the same area.
  const scale = Platform.OS === 'ios' ? 2 : 1;
  const uri = await snapshotManager.takeSnap({
    centerCoordinate: [center.lon, center.lat],
    zoomLevel: zoom + Math.log2(scale),
    width: width * scale,
    height: height * scale,
    styleURL: STYLE_URLS.dark,
    withLogo: true,
    writeToDisk: true,
  });
  return { uri, credit: '© Mapbox © OpenStreetMap' };
}

/** Without `accessToken`, no Mapbox view is created and maps have a blank background. */
export function createPhoneMap(accessToken: string | undefined): MapService {
  if (!accessToken) {
    return {
      MapView: PlainMap,
      takeSnapshot: () => Promise.reject(new Error('EXPO_PUBLIC_MAPBOX_TOKEN is not set')),
    };
  }
  void setAccessToken(accessToken).then(() => setTelemetryEnabled(false));
  return { MapView: MapboxMap, takeSnapshot };
}

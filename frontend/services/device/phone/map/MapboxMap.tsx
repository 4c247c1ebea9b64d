import { Camera, MapView, MarkerView, type CameraStop, type MapState } from '@rnmapbox/maps';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useTheme } from '../../../../theme';
import type { MapViewProps } from '../../map';
import { calculateViewport } from '../../plainMap/camera';
import { MapPinButton } from '../../plainMap/MapPinButton';
import { PlainMap } from '../../plainMap/PlainMap';
import { useMapSize } from '../../plainMap/useMapSize';
import { calculateZoom } from '../../plainMap/viewport';
import { MapboxMarks } from './MapboxMarks';

export const STYLE_URLS = {
  light: 'mapbox://styles/mapbox/outdoors-v12',
  dark: 'mapbox://styles/mapbox/dark-v11',
};

const CAMERA_ANIMATION_MS = 600;

export function MapboxMap(props: MapViewProps) {
  const { pins = [], padding, cameraResetCount = 0, isInteractive = true } = props;
  const { isDark } = useTheme();
  const [size, handleLayout] = useMapSize();
  const [loadedStyleUrl, setLoadedStyleUrl] = useState<string | null>(null);
  /** The value of `cameraResetCount` when the user last moved the map. */
  const [movedAtResetCount, setMovedAtResetCount] = useState<number | null>(null);
  const styleUrl = STYLE_URLS[isDark ? 'dark' : 'light'];
  const isStyleLoaded = loadedStyleUrl === styleUrl;

  const viewport = calculateViewport(props, size);
  const cameraStop: CameraStop | undefined = viewport
    ? {
        centerCoordinate: [viewport.center.lon, viewport.center.lat],
        zoomLevel: calculateZoom(viewport),
      }
    : undefined;
  const ornamentBottom = (padding?.bottom ?? 0) + spacing.xxs;

  function handleCameraChange({ gestures }: MapState): void {
    if (gestures.isGestureActive) setMovedAtResetCount(cameraResetCount);
  }

  return (
    <View style={styles.map} onLayout={handleLayout}>
      {cameraStop && (
        <MapView
          style={styles.map}
          styleURL={styleUrl}
          projection="mercator"
          // A SurfaceView ignores rounded corners and screen transitions.
          surfaceView={false}
          requestDisallowInterceptTouchEvent={isInteractive}
          scrollEnabled={isInteractive}
          zoomEnabled={isInteractive}
          rotateEnabled={false}
          pitchEnabled={false}
          scaleBarEnabled={false}
          logoPosition={{ bottom: ornamentBottom, left: spacing.sm }}
          attributionPosition={{ bottom: ornamentBottom, right: spacing.sm }}
          onDidFinishLoadingStyle={() => setLoadedStyleUrl(styleUrl)}
          onCameraChanged={handleCameraChange}
        >
          <Camera
            defaultSettings={cameraStop}
            {...(movedAtResetCount !== cameraResetCount && cameraStop)}
            animationMode="easeTo"
            animationDuration={isStyleLoaded ? CAMERA_ANIMATION_MS : 0}
          />
          <MapboxMarks path={props.path} route={props.route} userPosition={props.userPosition} />
          {isStyleLoaded &&
            pins.map((pin) => (
              <MarkerView
                key={pin.id}
                coordinate={[pin.lon, pin.lat]}
                allowOverlap
                isSelected={pin.isSelected}
              >
                <MapPinButton pin={pin} onPress={props.onPinPress} />
              </MarkerView>
            ))}
        </MapView>
      )}
      {/* Mapbox draws no layer until a style has loaded, which offline may be never. */}
      {!(cameraStop && isStyleLoaded) && (
        <View style={StyleSheet.absoluteFill}>
          <PlainMap {...props} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});

/** A map without imagery: the path, route, position and pins, drawn as SVG. */
import { useState, type ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, G, Path } from 'react-native-svg';

import type { Coordinate } from '../../../domain/models';
import { lightColors, TOUCH_TARGET, useTheme } from '../../../theme';
import type { MapViewProps } from '../map';
import { calculateViewport } from './camera';
import { MapPinButton } from './MapPinButton';
import { MARK_SIZES } from './markSizes';
import { useMapSize } from './useMapSize';
import {
  formatPathData,
  panViewport,
  projectCoordinate,
  type Vector,
  type Viewport,
} from './viewport';

const NO_PAN: Vector = [0, 0];
const LINE_STYLE = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

interface Props extends MapViewProps {
  /** SVG elements to draw under everything else. */
  Background?: ComponentType<{ viewport: Viewport }>;
}

export function PlainMap({ Background, ...props }: Props) {
  const { pins = [], cameraResetCount, isInteractive = true } = props;
  const { colors } = useTheme();
  const [size, handleLayout] = useMapSize();
  const [pan, setPan] = useState({ offset: NO_PAN, cameraResetCount });
  const getPanOffset = (state: typeof pan) =>
    state.cameraResetCount === cameraResetCount ? state.offset : NO_PAN;

  const panGesture = Gesture.Pan()
    .enabled(isInteractive)
    .runOnJS(true)
    .onChange(({ changeX, changeY }) =>
      setPan((previous) => {
        const [x, y] = getPanOffset(previous);
        return { offset: [x + changeX, y + changeY], cameraResetCount };
      }),
    );

  const targetViewport = calculateViewport(props, size);
  const viewport = targetViewport && panViewport(targetViewport, getPanOffset(pan));

  return (
    <View
      testID="map"
      style={[styles.map, { backgroundColor: colors.mapBackground }]}
      onLayout={handleLayout}
    >
      <GestureDetector gesture={panGesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          {viewport && (
            <Svg width={size.width} height={size.height}>
              {Background && <Background viewport={viewport} />}
              <Marks {...props} viewport={viewport} />
            </Svg>
          )}
        </View>
      </GestureDetector>
      {viewport &&
        pins.map((pin) => {
          const [left, top] = projectCoordinate(viewport, pin);
          return (
            <View key={pin.id} style={[styles.pin, { left, top, zIndex: pin.isSelected ? 1 : 0 }]}>
              <MapPinButton pin={pin} onPress={props.onPinPress} />
            </View>
          );
        })}
    </View>
  );
}

function Marks({
  path = [],
  route = [],
  userPosition,
  viewport,
}: MapViewProps & { viewport: Viewport }) {
  const { colors } = useTheme();
  const project = (coordinate: Coordinate) => projectCoordinate(viewport, coordinate);
  const pathData = formatPathData(path.map((segment) => segment.map(project)));
  const start = path[0]?.[0];

  function renderCircle(center: Coordinate, radius: number, fill: string) {
    const [cx, cy] = project(center);
    return <Circle cx={cx} cy={cy} r={radius} fill={fill} />;
  }

  const renderDot = (center: Coordinate, radius: number, fill: string) => (
    <>
      {renderCircle(center, radius + MARK_SIZES.ringWidth, lightColors.surface)}
      {renderCircle(center, radius, fill)}
    </>
  );

  return (
    <>
      {route.length > 1 && (
        <Path
          testID="map-route"
          d={formatPathData([route.map(project)])}
          stroke={colors.route}
          strokeWidth={MARK_SIZES.routeWidth}
          strokeDasharray="3 9"
          {...LINE_STYLE}
        />
      )}
      {start && (
        <G testID="map-path" {...LINE_STYLE}>
          <Path
            d={pathData}
            stroke={colors.pathOutline}
            strokeWidth={MARK_SIZES.pathOutlineWidth}
          />
          <Path d={pathData} stroke={colors.path} strokeWidth={MARK_SIZES.pathWidth} />
          {renderDot(start, MARK_SIZES.startRadius, colors.success)}
        </G>
      )}
      {userPosition && (
        <G testID="map-user-position">
          {renderCircle(userPosition, MARK_SIZES.positionHaloRadius, colors.positionHalo)}
          {renderDot(userPosition, MARK_SIZES.positionRadius, colors.position)}
        </G>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
  pin: { position: 'absolute', marginLeft: -TOUCH_TARGET / 2, marginTop: -TOUCH_TARGET / 2 },
});

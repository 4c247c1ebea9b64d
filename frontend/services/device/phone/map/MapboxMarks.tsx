/** The route, path, start and position as Mapbox layers. */
import { CircleLayer, LineLayer, ShapeSource } from '@rnmapbox/maps';
import type { FeatureCollection, Geometry } from 'geojson';
import { useMemo } from 'react';

import type { Coordinate } from '../../../../domain/models';
import { unwrapLongitudes } from '../../../../domain/polyline';
import { lightColors, useTheme } from '../../../../theme';
import type { MapViewProps } from '../../map';
import { MARK_SIZES } from '../../plainMap/markSizes';

const ROUND_LINE = { lineCap: 'round', lineJoin: 'round' } as const;

function createCollection(geometries: Geometry[]): FeatureCollection {
  return {
    type: 'FeatureCollection',
    features: geometries.map((geometry) => ({ type: 'Feature', properties: {}, geometry })),
  };
}

/** The native GeoJSON parsers reject a line of fewer than two positions. */
function createLines(polylines: Coordinate[][]): FeatureCollection {
  return createCollection(
    polylines
      .filter((polyline) => polyline.length > 1)
      .map((polyline) => ({
        type: 'LineString',
        coordinates: unwrapLongitudes(polyline).map(({ lon, lat }) => [lon, lat]),
      })),
  );
}

function createPoint(point: Coordinate | null | undefined): FeatureCollection {
  return createCollection(point ? [{ type: 'Point', coordinates: [point.lon, point.lat] }] : []);
}

function createDotStyle(circleRadius: number, circleColor: string) {
  const ring = { circleStrokeWidth: MARK_SIZES.ringWidth, circleStrokeColor: lightColors.surface };
  return { circleRadius, circleColor, ...ring };
}

type Props = Pick<MapViewProps, 'path' | 'route' | 'userPosition'>;

/** Every source stays mounted, even when empty, because layers stack in the order they mount. */
export function MapboxMarks({ path, route, userPosition }: Props) {
  const { colors } = useTheme();
  const routeShape = useMemo(() => createLines([route ?? []]), [route]);
  const pathShape = useMemo(() => createLines(path ?? []), [path]);

  return (
    <>
      <ShapeSource id="route" shape={routeShape}>
        <LineLayer
          id="route-line"
          style={{
            ...ROUND_LINE,
            lineColor: colors.route,
            lineWidth: MARK_SIZES.routeWidth,
            lineDasharray: [0.75, 2.25],
          }}
        />
      </ShapeSource>
      <ShapeSource id="path" shape={pathShape}>
        <LineLayer
          id="path-outline"
          style={{
            ...ROUND_LINE,
            lineColor: colors.pathOutline,
            lineWidth: MARK_SIZES.pathOutlineWidth,
          }}
        />
        <LineLayer
          id="path-line"
          style={{ ...ROUND_LINE, lineColor: colors.path, lineWidth: MARK_SIZES.pathWidth }}
        />
      </ShapeSource>
      <ShapeSource id="start" shape={createPoint(path?.[0]?.[0])}>
        <CircleLayer
          id="start-dot"
          style={createDotStyle(MARK_SIZES.startRadius, colors.success)}
        />
      </ShapeSource>
      <ShapeSource id="position" shape={createPoint(userPosition)}>
        <CircleLayer
          id="position-halo"
          style={{ circleRadius: MARK_SIZES.positionHaloRadius, circleColor: colors.positionHalo }}
        />
        <CircleLayer
          id="position-dot"
          style={createDotStyle(MARK_SIZES.positionRadius, colors.position)}
        />
      </ShapeSource>
    </>
  );
}

/** The app's plain map, drawn over a made-up town. */
import { useEffect } from 'react';
import { Path } from 'react-native-svg';

import type { MapService, MapSnapshotRequest, MapViewProps } from '../../../services/device/map';
import { PlainMap } from '../../../services/device/plainMap/PlainMap';
import { calculateMetresPerPoint, type Viewport } from '../../../services/device/plainMap/viewport';
import { useTheme } from '../../../theme';
import { createScenery } from './scenery';

type SnapshotOutcome = 'image' | 'failure' | 'timeout';

interface MapStats {
  renderCount: number;
  /** The path's and the route's vertices in the latest render. */
  vertexCount: number;
}

interface MapStandIn extends MapService {
  /** With `timeout`, `takeSnapshot` never settles. */
  setSnapshotOutcome(outcome: SnapshotOutcome): void;
  getStats(): MapStats;
}

function Scenery({ viewport }: { viewport: Viewport }) {
  const { isDark } = useTheme();
  return createScenery(viewport, isDark).map((layer, index) => <Path key={index} {...layer} />);
}

function renderSnapshot({ center, zoom, width, height }: MapSnapshotRequest): string {
  const metresPerPoint = calculateMetresPerPoint(zoom, center.lat);
  const paths = createScenery({ center, metresPerPoint, width, height }, true).map(
    ({ d, fill, stroke, strokeWidth }) =>
      `<path d="${d}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}"/>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">${paths.join('')}</svg>`;
  return `data:image/svg+xml;base64,${btoa(svg)}`;
}

export function createMapStandIn(): MapStandIn {
  let snapshotOutcome: SnapshotOutcome = 'image';
  let stats: MapStats = { renderCount: 0, vertexCount: 0 };

  function recordRender({ path = [], route = [] }: MapViewProps): void {
    stats = { renderCount: stats.renderCount + 1, vertexCount: path.flat().length + route.length };
  }

  function MapView(props: MapViewProps) {
    useEffect(() => recordRender(props));
    return <PlainMap {...props} Background={Scenery} />;
  }

  return {
    MapView,
    async takeSnapshot(request) {
      if (snapshotOutcome === 'failure') throw new Error('simulated map snapshot failure');
      if (snapshotOutcome === 'timeout') return new Promise(() => undefined);
      return { uri: renderSnapshot(request), credit: 'Preview map' };
    },
    setSnapshotOutcome(outcome) {
      snapshotOutcome = outcome;
    },
    getStats: () => stats,
  };
}

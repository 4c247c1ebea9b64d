import type { ComponentType } from 'react';

import type { Coordinate } from '../../domain/models';

export interface MapPin extends Coordinate {
  id: string;
  /** One or two characters drawn on the pin. */
  label: string;
  accessibilityLabel: string;
  isSelected: boolean;
}

export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface MapViewProps {
  /** `follow` centres on `userPosition`; `fit` shows the path, the route and the pins. */
  camera: 'follow' | 'fit';
  /** A new value returns the camera after the user has moved it. */
  cameraResetCount?: number;
  /** The edges that other views cover. */
  padding?: MapPadding;
  /** One polyline per segment, with a marker at the start. */
  path?: Coordinate[][];
  /** A saved route, drawn faintly under the path. */
  route?: Coordinate[];
  userPosition?: Coordinate | null;
  pins?: MapPin[];
  onPinPress?: (id: string) => void;
  /** Defaults to true. */
  isInteractive?: boolean;
}

export interface MapSnapshotRequest {
  center: Coordinate;
  /** Web Mercator zoom level with 512-point tiles. */
  zoom: number;
  width: number;
  height: number;
}

export interface MapSnapshot {
  uri: string;
  /** The attribution that must be printed with the image. */
  credit: string;
}

export interface MapService {
  /** Fills its parent. */
  MapView: ComponentType<MapViewProps>;
  /** Renders the dark base map without any path. Rejects when no imagery is available. */
  takeSnapshot(request: MapSnapshotRequest): Promise<MapSnapshot>;
}

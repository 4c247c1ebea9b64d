import { useServices } from '../../contexts/ServicesContext';
import type { LocationFix } from '../../domain/models';
import { isAccurateFix } from '../../domain/trackFilter';
import { useRecorderState } from '../../hooks/useRecorderState';
import { useRouteOverlay } from '../../hooks/useRouteOverlay';
import type { MapPadding } from '../../services/device/map';

interface LiveMapProps {
  padding: MapPadding;
  cameraResetCount: number;
  /** Replaces the recorder's position while the run is paused. */
  watchedFix: LocationFix | null;
}

/** Subscribes to the path and the position only, so the ticking time does not render it. */
export function LiveMap({ padding, cameraResetCount, watchedFix }: LiveMapProps) {
  const { MapView } = useServices().device.map;
  const path = useRecorderState((state) => state.liveRun?.path);
  const position = useRecorderState((state) => state.liveRun?.position);
  const route = useRouteOverlay(useRecorderState((state) => state.liveRun?.routeId ?? null));

  return (
    <MapView
      camera="follow"
      cameraResetCount={cameraResetCount}
      padding={padding}
      path={path}
      route={route}
      userPosition={watchedFix && isAccurateFix(watchedFix) ? watchedFix : position}
    />
  );
}

import { StyleSheet, View } from 'react-native';

import { Pill } from '../../components/Pill';
import { useServices } from '../../contexts/ServicesContext';
import type { Coordinate } from '../../domain/models';
import { useRouteOverlay } from '../../hooks/useRouteOverlay';
import type { MapPadding } from '../../services/device/map';

interface SetupMapProps {
  padding: MapPadding;
  routeId: string | null;
  position: Coordinate | null;
}

export function SetupMap({ padding, routeId, position }: SetupMapProps) {
  const { MapView } = useServices().device.map;
  const route = useRouteOverlay(routeId);

  return (
    <>
      <MapView
        camera={route ? 'fit' : 'follow'}
        padding={padding}
        route={route}
        userPosition={position}
      />
      {!route && !position && (
        <View style={[StyleSheet.absoluteFill, styles.overlay, { paddingTop: padding.top }]}>
          <Pill label="Locating you" icon="navigate" variant="floating" />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});

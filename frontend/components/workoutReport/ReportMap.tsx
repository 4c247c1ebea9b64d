import { useMemo, useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '../../contexts/ServicesContext';
import type { Coordinate } from '../../domain/models';
import { radii, spacing, useTheme } from '../../theme';
import { IconButton } from '../IconButton';

/** The map takes no gestures, so that the page scrolls over it; a full-screen copy takes them. */
export function ReportMap({ path }: { path: Coordinate[][] }) {
  const { MapView } = useServices().device.map;
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const [isExpanded, setIsExpanded] = useState(false);
  const padding = useMemo(() => ({ ...insets, bottom: radii.xl }), [insets]);
  const mapStyle = [styles.fill, { backgroundColor: colors.mapBackground }];
  const handleClose = () => setIsExpanded(false);

  return (
    <View style={mapStyle}>
      <MapView camera="fit" path={path} padding={padding} isInteractive={false} />
      <View style={styles.expandButton}>
        <IconButton icon="expand-outline" label="Open map" onPress={() => setIsExpanded(true)} />
      </View>
      <Modal
        visible={isExpanded}
        aria-label="Map"
        animationType={isMotionReduced ? 'none' : 'fade'}
        statusBarTranslucent
        navigationBarTranslucent
        onRequestClose={handleClose}
      >
        {/* On Android, a modal is a separate window that the app's gesture root does not cover. */}
        <GestureHandlerRootView style={mapStyle}>
          <MapView camera="fit" path={path} padding={insets} />
          <View style={[styles.closeButton, { top: insets.top + spacing.xs }]}>
            <IconButton icon="close" label="Close map" onPress={handleClose} />
          </View>
        </GestureHandlerRootView>
      </Modal>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // The bottom corners belong to the map's logo and attribution, so the button sits above them.
  expandButton: { position: 'absolute', right: spacing.md, bottom: radii.xl + spacing.xl },
  closeButton: { position: 'absolute', left: spacing.md },
});

import { useMemo, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { MapPadding } from '../services/device/map';
import { radii, shadows, spacing, TAB_BUTTON_OVERHANG, TOUCH_TARGET, useTheme } from '../theme';

const PANEL_PADDING = 20;

interface MapPanelLayoutProps {
  /** `padding` is the part of the map that the controls and the panel cover. */
  renderMap: (padding: MapPadding) => ReactNode;
  topLeft?: ReactNode;
  topRight?: ReactNode;
  /** Stays visible while the panel's content scrolls. */
  footer?: ReactNode;
  isInTabs?: boolean;
  /** The largest share of the screen's height that the panel takes. */
  panelHeightRatio?: number;
  children: ReactNode;
}

/** A full-bleed map above a rounded panel. */
export function MapPanelLayout({
  renderMap,
  topLeft,
  topRight,
  footer,
  isInTabs = false,
  panelHeightRatio = 0.7,
  children,
}: MapPanelLayoutProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [mapHeight, setMapHeight] = useState(0);
  const bottomPadding = (isInTabs ? TAB_BUTTON_OVERHANG : insets.bottom) + spacing.sm;
  // On a short map, reserving the controls' whole row would leave no room for the path.
  const topPadding = Math.min(insets.top + TOUCH_TARGET, mapHeight / 4);
  const mapPadding = useMemo(
    () => ({ top: topPadding, right: 0, bottom: radii.xl, left: 0 }),
    [topPadding],
  );

  return (
    <View style={[styles.screen, { backgroundColor: colors.mapBackground }]}>
      <View style={styles.map} onLayout={(event) => setMapHeight(event.nativeEvent.layout.height)}>
        {renderMap(mapPadding)}
      </View>
      <View style={[styles.controls, { top: insets.top + spacing.xs }]}>
        <View style={styles.controlGroup}>{topLeft}</View>
        <View style={styles.controlGroup}>{topRight}</View>
      </View>
      <View
        style={[
          styles.panel,
          { backgroundColor: colors.surface, maxHeight: `${panelHeightRatio * 100}%` },
        ]}
      >
        <ScrollView
          bounces={false}
          tabIndex={0}
          style={styles.scroll}
          contentContainerStyle={[
            styles.content,
            { paddingBottom: footer ? spacing.xs : bottomPadding },
          ]}
        >
          {children}
        </ScrollView>
        {footer && <View style={[styles.footer, { paddingBottom: bottomPadding }]}>{footer}</View>}
      </View>
    </View>
  );
}

const topCorners = { borderTopLeftRadius: radii.xl, borderTopRightRadius: radii.xl };

const styles = StyleSheet.create({
  screen: { flex: 1 },
  map: { flex: 1, marginBottom: -radii.xl, overflow: 'hidden' },
  controls: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    justifyContent: 'space-between',
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  controlGroup: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  panel: { ...topCorners, ...shadows.panel },
  scroll: { ...topCorners, flexGrow: 0 },
  content: { gap: spacing.md, paddingHorizontal: PANEL_PADDING, paddingTop: PANEL_PADDING },
  footer: { gap: spacing.xs, paddingHorizontal: PANEL_PADDING, paddingTop: spacing.xs },
});

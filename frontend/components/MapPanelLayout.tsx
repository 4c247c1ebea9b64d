import { useMemo, useState, type ReactNode, type Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { MapPadding } from '../services/device/map';
import {
  radii,
  shadows,
  spacing,
  TAB_BUTTON_OVERHANG,
  TOUCH_TARGET,
  useTheme,
  type ColorName,
} from '../theme';

const PANEL_PADDING = 20;

interface MapPanelLayoutProps {
  /** `padding` is the part of the map that the controls and the panel cover. */
  renderMap: (padding: MapPadding) => ReactNode;
  topLeft?: ReactNode;
  topRight?: ReactNode;
  /** The header and footer stay visible while the panel's content scrolls. */
  header?: ReactNode;
  footer?: ReactNode;
  scrollRef?: Ref<ScrollView>;
  panelColor?: ColorName;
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
  header,
  footer,
  scrollRef,
  panelColor = 'surface',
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
          { backgroundColor: colors[panelColor], maxHeight: `${panelHeightRatio * 100}%` },
        ]}
      >
        {header && <View style={styles.header}>{header}</View>}
        <ScrollView
          ref={scrollRef}
          bounces={false}
          tabIndex={0}
          style={[styles.scroll, !header && topCorners]}
          contentContainerStyle={[
            styles.content,
            { paddingTop: header ? spacing.xxs : PANEL_PADDING },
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
  header: { padding: PANEL_PADDING, paddingBottom: spacing.xs },
  scroll: { flexGrow: 0 },
  content: { gap: spacing.md, paddingHorizontal: PANEL_PADDING },
  footer: { gap: spacing.xs, paddingHorizontal: PANEL_PADDING, paddingTop: spacing.xs },
});

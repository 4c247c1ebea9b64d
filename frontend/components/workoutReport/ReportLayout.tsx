import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Coordinate, WorkoutType } from '../../domain/models';
import { radii, shadows, spacing, TOUCH_TARGET, useTheme } from '../../theme';
import { Text } from '../Text';
import { ReportMap } from './ReportMap';
import { WorkoutIllustration } from './WorkoutIllustration';

const SECTION_GAP = 20;
const MAP_HEIGHT_RATIO = 0.42;
const ILLUSTRATION_HEIGHT_RATIO = 0.34;

interface ReportLayoutProps {
  /** Shown in the top bar once the picture has scrolled away. */
  title: string;
  workoutType: WorkoutType;
  /** Without a path, an illustration of `workoutType` replaces the map. */
  path: Coordinate[][];
  topLeft?: ReactNode;
  topRight?: ReactNode;
  /** Stays visible while the content scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A map that scrolls away with the panel below it, leaving the whole screen to the content. */
export function ReportLayout({
  title,
  workoutType,
  path,
  topLeft,
  topRight,
  footer,
  children,
}: ReportLayoutProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [isPictureHidden, setIsPictureHidden] = useState(false);
  const hasPath = path.length > 0;
  const pictureHeight =
    useWindowDimensions().height * (hasPath ? MAP_HEIGHT_RATIO : ILLUSTRATION_HEIGHT_RATIO);
  const barHeight = insets.top + TOUCH_TARGET + 2 * spacing.xs;
  const hiddenOffset = pictureHeight - radii.xl - barHeight;
  const surface = { backgroundColor: colors.surface, borderColor: colors.border };

  return (
    <View style={[styles.screen, surface]}>
      <View
        style={[
          styles.bar,
          { height: barHeight, paddingTop: insets.top },
          isPictureHidden && [surface, styles.solidBar],
        ]}
      >
        <View style={styles.barLeft}>{topLeft}</View>
        {isPictureHidden && (
          <Text variant="heading" numberOfLines={1} style={styles.barTitle}>
            {title}
          </Text>
        )}
        <View style={styles.barRight}>{topRight}</View>
      </View>
      <ScrollView
        bounces={false}
        tabIndex={0}
        scrollEventThrottle={32}
        onScroll={(event) => setIsPictureHidden(event.nativeEvent.contentOffset.y > hiddenOffset)}
      >
        <View style={[styles.picture, { height: pictureHeight }]}>
          {hasPath ? <ReportMap path={path} /> : <WorkoutIllustration type={workoutType} />}
        </View>
        <View
          style={[
            styles.panel,
            surface,
            { paddingBottom: spacing.lg + (footer ? 0 : insets.bottom) },
          ]}
        >
          {children}
        </View>
      </ScrollView>
      {footer && (
        <View
          style={[
            styles.footer,
            surface,
            shadows.panel,
            { paddingBottom: Math.max(insets.bottom, spacing.xs) },
          ]}
        >
          {footer}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    pointerEvents: 'box-none',
  },
  solidBar: { ...shadows.card, borderBottomWidth: StyleSheet.hairlineWidth },
  // Equal sides centre the title. The left one holds a single button, and gives way to a long title.
  barLeft: { flexGrow: 1, flexBasis: 0, minWidth: TOUCH_TARGET, flexDirection: 'row' },
  barRight: {
    flexGrow: 1,
    flexBasis: 0,
    minWidth: 2 * TOUCH_TARGET + spacing.xs,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
  barTitle: { flexShrink: 1 },
  picture: { marginBottom: -radii.xl, overflow: 'hidden' },
  panel: {
    gap: SECTION_GAP,
    paddingHorizontal: spacing.md,
    paddingTop: SECTION_GAP,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
  },
  footer: {
    gap: spacing.xxs,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});

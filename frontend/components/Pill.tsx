import { StyleSheet, View } from 'react-native';

import { radii, shadows, spacing, useTheme, type ColorName } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface PillProps {
  label: string;
  icon?: IconName;
  dotColor?: ColorName;
  /** `floating` is for use over a map. */
  variant?: 'muted' | 'soft' | 'floating';
}

export function Pill({ label, icon, dotColor, variant = 'muted' }: PillProps) {
  const { colors } = useTheme();
  const contentColor = variant === 'soft' ? 'accentText' : 'text';
  const variantStyles = {
    muted: { backgroundColor: colors.surfaceMuted },
    soft: { backgroundColor: colors.primarySoft },
    floating: { backgroundColor: colors.surface, ...shadows.floating },
  };

  return (
    <View style={[styles.pill, variantStyles[variant]]}>
      {dotColor && <View style={[styles.dot, { backgroundColor: colors[dotColor] }]} />}
      {icon && <Icon name={icon} size={15} color={contentColor} />}
      <Text variant="label" color={contentColor} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
    borderRadius: radii.pill,
  },
  dot: { width: 8, height: 8, borderRadius: radii.pill },
  label: { flexShrink: 1 },
});

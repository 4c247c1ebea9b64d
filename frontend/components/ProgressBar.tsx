import { StyleSheet, View } from 'react-native';

import { radii, useTheme } from '../theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  value: number;
  label: string;
}

export function ProgressBar({ value, label }: ProgressBarProps) {
  const { colors } = useTheme();
  const percentage = Math.round(Math.min(1, Math.max(0, value)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.bar, { backgroundColor: colors.track }]}
    >
      <View style={[styles.bar, { backgroundColor: colors.primary, width: `${percentage}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: radii.pill },
});

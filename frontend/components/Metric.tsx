import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { Text } from './Text';

const VALUE_VARIANTS = { regular: 'number', large: 'numberLarge', hero: 'numberHero' } as const;

interface MetricProps {
  value: string;
  label: string;
  /** Drawn smaller, after the value. */
  unit?: string;
  size?: keyof typeof VALUE_VARIANTS;
  align?: 'left' | 'right';
}

/** A large number over a small label, read as one element. */
export function Metric({ value, label, unit, size = 'regular', align = 'left' }: MetricProps) {
  return (
    <View
      accessible
      role="group"
      aria-label={unit ? `${label}: ${value} ${unit}` : `${label}: ${value}`}
      style={align === 'right' && styles.alignRight}
    >
      <View style={styles.valueRow}>
        <Text variant={VALUE_VARIANTS[size]}>{value}</Text>
        {unit && (
          <Text variant={size === 'hero' ? 'number' : 'numberSmall'} color="textMuted">
            {unit}
          </Text>
        )}
      </View>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  alignRight: { alignItems: 'flex-end' },
  valueRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xxs },
});

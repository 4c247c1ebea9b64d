import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { BucketTotals } from '../../domain/progress';
import { radii, shadows, spacing, useTheme } from '../../theme';
import { MEASURE_NAMES, type Measure, type MeasureName } from './measures';

interface MeasurePickerProps {
  measures: Record<MeasureName, Measure>;
  totals: BucketTotals;
  value: MeasureName;
  onChange: (name: MeasureName) => void;
}

/** Shows all three totals of the selected period and chooses the one to chart. */
export function MeasurePicker({ measures, totals, value, onChange }: MeasurePickerProps) {
  const { colors } = useTheme();

  return (
    <View role="radiogroup" aria-label="Chart" style={styles.row}>
      {MEASURE_NAMES.map((name) => {
        const { label, formatTotal } = measures[name];
        const isSelected = name === value;
        return (
          <Touchable
            key={name}
            role="radio"
            aria-label={`${label}: ${formatTotal(totals)}`}
            aria-checked={isSelected}
            onPress={() => onChange(name)}
            style={[
              styles.tile,
              isSelected
                ? { backgroundColor: colors.primarySoft, borderColor: colors.primary }
                : { backgroundColor: colors.surface, borderColor: colors.surface },
            ]}
          >
            <Text variant="numberSmall" align="center">
              {formatTotal(totals)}
            </Text>
            <Text variant="caption" color="textMuted" align="center">
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  tile: {
    ...shadows.card,
    flexGrow: 1,
    minWidth: '30%',
    justifyContent: 'center',
    paddingHorizontal: spacing.xxs,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
    borderWidth: 2,
  },
});

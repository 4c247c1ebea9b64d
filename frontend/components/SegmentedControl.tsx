import { StyleSheet, View } from 'react-native';

import { radii, shadows, spacing, useIsLargeText, useTheme } from '../theme';
import { FieldFrame } from './FieldFrame';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TRACK_PADDING = 3;

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
  isLabelVisible?: boolean;
  error?: string;
  hint?: string;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  isLabelVisible = false,
  error,
  hint,
}: SegmentedControlProps<Value>) {
  const { colors } = useTheme();
  // Large labels need segments as wide as their text.
  const flexBasis = useIsLargeText() ? 'auto' : 0;
  const selectedStyle = { backgroundColor: colors.surfaceRaised, ...shadows.floating };

  return (
    <FieldFrame label={isLabelVisible ? label : undefined} error={error} hint={hint}>
      <View
        role="radiogroup"
        aria-label={label}
        style={[styles.track, { backgroundColor: colors.surfaceMuted }]}
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={[styles.segment, { flexBasis }, isSelected && selectedStyle]}
            >
              <Text
                variant="label"
                color={isSelected ? 'text' : 'textMuted'}
                align="center"
                style={styles.label}
              >
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', padding: TRACK_PADDING, borderRadius: radii.sm },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xxs,
    borderRadius: radii.sm - TRACK_PADDING,
  },
  label: { fontSize: 14 },
});

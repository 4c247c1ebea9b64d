import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { WORKOUT_TYPE_LABELS } from '../../domain/format';
import { MACHINE_TYPES, type MachineType } from '../../domain/models';
import { radii, shadows, spacing, useTheme } from '../../theme';

interface MachineTypePickerProps {
  value: MachineType;
  onChange: (type: MachineType) => void;
}

export function MachineTypePicker({ value, onChange }: MachineTypePickerProps) {
  const { colors } = useTheme();
  const flexBasis = useWindowDimensions().fontScale > 1.1 ? '40%' : 0;

  return (
    <View role="radiogroup" aria-label="Machine" style={styles.options}>
      {MACHINE_TYPES.map((type) => (
        <Touchable
          key={type}
          role="radio"
          aria-checked={type === value}
          onPress={() => onChange(type)}
          style={[
            styles.option,
            { flexBasis },
            type === value
              ? { backgroundColor: colors.primarySoft, borderColor: colors.primary }
              : { backgroundColor: colors.surface, borderColor: colors.surface },
          ]}
        >
          <Icon name={type} size={30} />
          <Text variant="label">{WORKOUT_TYPE_LABELS[type]}</Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  option: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    borderWidth: 2,
    ...shadows.card,
  },
});

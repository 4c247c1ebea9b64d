import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { radii, spacing, TOUCH_TARGET, useTheme } from '../../theme';

const STEP_NUMBERS = [1, 2, 3];

interface StepLayoutProps {
  /** Omitted when the step is shown by itself. */
  stepNumber?: number;
  title: string;
  message: string;
  onBack?: () => void;
  footer: ReactNode;
  children: ReactNode;
}

export function StepLayout({
  stepNumber,
  title,
  message,
  onBack,
  footer,
  children,
}: StepLayoutProps) {
  const { colors } = useTheme();
  const header = (
    <View style={styles.header}>
      {onBack && <IconButton icon="chevron-back" label="Back" onPress={onBack} />}
      {stepNumber !== undefined &&
        STEP_NUMBERS.map((number) => (
          <View
            key={number}
            style={[
              styles.bar,
              { backgroundColor: number <= stepNumber ? colors.primary : colors.border },
            ]}
          />
        ))}
    </View>
  );

  return (
    <Screen header={header} footer={footer}>
      <View style={styles.texts}>
        {stepNumber !== undefined && (
          <Text variant="caption" color="textMuted">
            Step {stepNumber} of {STEP_NUMBERS.length}
          </Text>
        )}
        <Text variant="largeTitle">{title}</Text>
        <Text color="textMuted">{message}</Text>
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: TOUCH_TARGET + spacing.sm,
    paddingHorizontal: spacing.md,
  },
  bar: { flex: 1, height: 5, borderRadius: radii.pill },
  texts: { gap: spacing.xxs, paddingBottom: spacing.xxs },
});

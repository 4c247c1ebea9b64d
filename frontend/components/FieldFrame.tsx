import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, type Colors } from '../theme';
import { Text } from './Text';

interface FieldFrameProps {
  label?: string;
  error?: string;
  hint?: string;
  children: ReactNode;
}

/** The bordered box of an input. */
export function getFieldBoxStyle(colors: Colors, state: 'idle' | 'focused' | 'invalid') {
  const borderColors = { idle: colors.border, focused: colors.primary, invalid: colors.danger };
  return [styles.box, { backgroundColor: colors.surface, borderColor: borderColors[state] }];
}

/** A label above an input, and its error or hint below. */
export function FieldFrame({ label, error, hint, children }: FieldFrameProps) {
  return (
    <View style={styles.field}>
      {label && (
        <Text aria-hidden variant="label" color="textMuted">
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" variant="label" color="danger">
          {error}
        </Text>
      ) : (
        hint && (
          <Text variant="caption" color="textMuted">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 54,
    paddingRight: spacing.md,
    borderRadius: radii.sm,
    borderWidth: 1.5,
  },
});

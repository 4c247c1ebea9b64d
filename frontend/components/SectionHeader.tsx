import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SectionHeaderProps {
  title: string;
  detail?: string;
  actionLabel?: string;
  onAction?: () => void;
}

export function SectionHeader({ title, detail, actionLabel, onAction }: SectionHeaderProps) {
  return (
    <View style={styles.header}>
      <Text variant="heading" style={styles.title}>
        {title}
      </Text>
      {detail && (
        <Text variant="caption" color="textMuted">
          {detail}
        </Text>
      )}
      {actionLabel && (
        <Touchable onPress={onAction} style={styles.action}>
          <Text variant="bodyStrong" color="accentText">
            {actionLabel}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flex: 1 },
  // The negative margin keeps the touch target from making the row taller than its text.
  action: { justifyContent: 'center', alignItems: 'flex-end', marginVertical: -spacing.sm },
});

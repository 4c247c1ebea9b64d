import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, TOUCH_TARGET } from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface ScreenHeaderProps {
  title: string;
  onClose?: () => void;
  onBack?: () => void;
  trailing?: ReactNode;
}

export function ScreenHeader({ title, onClose, onBack, trailing }: ScreenHeaderProps) {
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {onClose && <IconButton icon="close" label="Close" onPress={onClose} />}
        {onBack && <IconButton icon="chevron-back" label="Back" onPress={onBack} />}
      </View>
      <Text variant="heading" align="center" numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      <View style={styles.side}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  side: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET },
  title: { flex: 1 },
});

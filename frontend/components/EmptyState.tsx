import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { BeerGlass } from './BeerGlass';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface EmptyStateProps {
  /** Defaults to an empty glass. */
  icon?: IconName;
  title: string;
  message?: string;
  actionLabel?: string;
  onAction?: () => void;
}

export function EmptyState({ icon, title, message, actionLabel, onAction }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      {icon ? <IconTile icon={icon} size={72} /> : <BeerGlass fill={0} height={88} />}
      <View style={styles.texts}>
        <Text variant="heading" align="center">
          {title}
        </Text>
        {message && (
          <Text color="textMuted" align="center">
            {message}
          </Text>
        )}
      </View>
      {actionLabel && onAction && (
        <Button label={actionLabel} onPress={onAction} style={styles.action} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  texts: { gap: spacing.xxs, maxWidth: 300 },
  action: { minWidth: 180, paddingHorizontal: spacing.lg },
});

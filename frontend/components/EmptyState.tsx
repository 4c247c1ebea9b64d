import { StyleSheet, View } from 'react-native';

import { radii, spacing, useTheme } from '../theme';
import { BeerGlass } from './BeerGlass';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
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
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <View
        style={[
          styles.badge,
          { backgroundColor: colors.primarySoft, borderColor: colors.surfaceMuted },
        ]}
      >
        {icon ? (
          <Icon name={icon} size={44} color="accentText" />
        ) : (
          <BeerGlass fill={0} height={56} />
        )}
      </View>
      <View style={styles.texts}>
        <Text variant="title" align="center">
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
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 124,
    height: 124,
    borderRadius: radii.pill,
    borderWidth: 12,
  },
  texts: { gap: spacing.xs, maxWidth: 320 },
  action: { minWidth: 180, paddingHorizontal: spacing.lg },
});

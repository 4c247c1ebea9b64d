import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps {
  icon?: IconName;
  title: string;
  subtitle?: string;
  value?: string;
  onPress?: () => void;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  isDestructive?: boolean;
}

export function ListRow({
  icon,
  title,
  subtitle,
  value,
  onPress,
  trailing,
  isDestructive = false,
}: ListRowProps) {
  const hasChevron = onPress !== undefined && trailing === undefined && !isDestructive;
  const content = (
    <>
      {icon && <IconTile icon={icon} size={36} color={isDestructive ? 'danger' : 'accentText'} />}
      <View style={styles.texts}>
        <Text variant="bodyStrong" color={isDestructive ? 'danger' : 'text'}>
          {title}
        </Text>
        {subtitle && (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        )}
      </View>
      {value && (
        <Text color="textMuted" align="right" style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={18} color="textMuted" />}
    </>
  );

  return onPress ? (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 56,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
  value: { maxWidth: '45%' },
});

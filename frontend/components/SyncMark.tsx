import { StyleSheet, View } from 'react-native';

import type { SyncStatus } from '../domain/models';
import { spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

const MARKS = {
  pending: { icon: 'cloud-upload-outline', color: 'textMuted', label: 'Waiting to sync' },
  failed: { icon: 'alert-circle', color: 'danger', label: 'Couldn’t sync' },
} as const;

export function SyncMark({ status }: { status: SyncStatus }) {
  if (status === 'synced') return null;
  const { icon, color, label } = MARKS[status];
  return (
    <View style={styles.mark}>
      <Icon name={icon} size={14} color={color} />
      <Text variant="caption" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  label: { flexShrink: 1 },
});

import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { radii, spacing, TOUCH_TARGET, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface NoticeProps {
  icon: IconName;
  tone?: 'info' | 'error';
  actionLabel?: string;
  onAction?: () => void;
  children: string;
}

export function Notice({ icon, tone = 'info', actionLabel, onAction, children }: NoticeProps) {
  const { colors } = useTheme();
  const isError = tone === 'error';
  const accentColor = isError ? 'danger' : 'accentText';

  // The alert role alone makes neither VoiceOver nor TalkBack speak.
  useEffect(() => {
    if (isError) AccessibilityInfo.announceForAccessibility(children);
  }, [isError, children]);

  return (
    <View
      role={isError ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: isError ? colors.dangerSoft : colors.primarySoft }]}
    >
      <Icon name={icon} size={22} color={accentColor} />
      <Text variant="caption" style={styles.message}>
        {children}
      </Text>
      {actionLabel && (
        <Touchable onPress={onAction} style={styles.action}>
          <Text variant="label" color={accentColor} align="right">
            {actionLabel}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
  },
  message: { flex: 1, paddingVertical: spacing.sm },
  action: { justifyContent: 'center', maxWidth: '35%' },
});

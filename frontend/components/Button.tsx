import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { radii, spacing, TOUCH_TARGET, useTheme, type ColorName } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { fill: 'primary', content: 'onPrimary' },
  secondary: { fill: 'surfaceMuted', content: 'text' },
  danger: { fill: 'danger', content: 'onDanger' },
  text: { fill: null, content: 'accentText' },
  dangerText: { fill: null, content: 'danger' },
} satisfies Record<string, { fill: ColorName | null; content: ColorName }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: 'small' | 'regular' | 'large';
  icon?: IconName;
  /** Replaces `label` for screen readers when the label alone is ambiguous. */
  accessibilityLabel?: string;
  isLoading?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  accessibilityLabel = label,
  isLoading = false,
  disabled = false,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const { fill } = VARIANTS[variant];
  const contentColor = disabled ? 'textMuted' : VARIANTS[variant].content;
  const fillStyle = fill && { backgroundColor: colors[disabled ? 'surfaceMuted' : fill] };

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={onPress}
      style={[styles.button, styles[size], fillStyle, style]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[contentColor]} />}
      {icon && !isLoading && <Icon name={icon} color={contentColor} />}
      <Text variant="button" color={contentColor} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  small: { minHeight: TOUCH_TARGET, borderRadius: radii.sm },
  regular: { minHeight: 52, borderRadius: radii.md },
  large: { minHeight: 64, borderRadius: radii.lg },
  label: { flexShrink: 1 },
});

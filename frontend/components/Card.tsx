import { StyleSheet, View, type ViewProps } from 'react-native';

import { darkTheme, radii, shadows, spacing, ThemeOverride, useTheme } from '../theme';

interface CardProps extends ViewProps {
  /** `highlight` is dark in both themes, and gives its children the dark colours. */
  variant?: 'surface' | 'highlight' | 'soft' | 'outlined';
}

export function Card({ variant = 'surface', style, children, ...props }: CardProps) {
  const theme = useTheme();
  const { colors } = theme;
  const variantStyles = {
    surface: { backgroundColor: colors.surface, ...shadows.card },
    highlight: { backgroundColor: colors.highlight },
    soft: { backgroundColor: colors.primarySoft },
    outlined: { backgroundColor: colors.surface, borderColor: colors.border, borderWidth: 1 },
  };

  return (
    <View style={[styles.card, variantStyles[variant], style]} {...props}>
      <ThemeOverride theme={variant === 'highlight' ? darkTheme : theme}>{children}</ThemeOverride>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.lg, padding: spacing.md },
});

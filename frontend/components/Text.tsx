import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { textStyles, useTheme, type ColorName, type TextVariant } from '../theme';

const HEADING_VARIANTS: TextVariant[] = ['heading', 'title', 'largeTitle'];

// Text that is already large grows less with the system's text size, as the platforms' own does.
const MAX_SCALED_FONT_SIZE = 48;
const MIN_SCALE_LIMIT = 1.2;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function Text({ variant = 'body', color = 'text', align, style, ...props }: TextProps) {
  const { colors } = useTheme();
  const textStyle = textStyles[variant];
  return (
    <NativeText
      role={HEADING_VARIANTS.includes(variant) ? 'heading' : undefined}
      maxFontSizeMultiplier={Math.max(MIN_SCALE_LIMIT, MAX_SCALED_FONT_SIZE / textStyle.fontSize)}
      style={[textStyle, { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}

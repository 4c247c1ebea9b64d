import type { ComponentProps } from 'react';

import { Text } from '../../components/Text';

interface CardTextProps extends ComponentProps<typeof Text> {
  fontSize: number;
}

/** The card is a picture of fixed proportions, so its text ignores the system's text size. */
export function CardText({ fontSize, style, ...props }: CardTextProps) {
  return (
    <Text
      allowFontScaling={false}
      style={[{ fontSize, lineHeight: fontSize * 1.2, fontVariant: ['proportional-nums'] }, style]}
      {...props}
    />
  );
}

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, TOUCH_TARGET } from '../theme';
import { Text } from './Text';

interface TabHeaderProps {
  title: string;
  /** A small line above the title. */
  eyebrow?: string;
  /** Icon buttons at the trailing edge. */
  children?: ReactNode;
}

export function TabHeader({ title, eyebrow, children }: TabHeaderProps) {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        {eyebrow && (
          <Text variant="caption" color="textMuted">
            {eyebrow}
          </Text>
        )}
        {/* With a line height, iOS can shrink fitted text that has enough room. */}
        <Text
          variant="largeTitle"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={{ lineHeight: undefined }}
        >
          {title}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  titles: { flex: 1, justifyContent: 'center', minHeight: TOUCH_TARGET },
});

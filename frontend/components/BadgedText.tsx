import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useIsLargeText } from '../theme';
import { BeerBadge } from './BeerBadge';

/** A row's text with its beers beside it, or below it when the text is large. */
export function BadgedText({ beers, children }: { beers: number; children: ReactNode }) {
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.container, isLargeText ? styles.stacked : styles.inline]}>
      <View style={!isLargeText && styles.inlineText}>{children}</View>
      <BeerBadge beers={beers} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: spacing.xs },
  inline: { flexDirection: 'row', alignItems: 'center' },
  stacked: { alignItems: 'flex-start' },
  inlineText: { flex: 1 },
});

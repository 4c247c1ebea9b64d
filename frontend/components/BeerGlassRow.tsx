import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { BeerGlass } from './BeerGlass';
import { Text } from './Text';

export const MAX_GLASS_COUNT = 5;
const POUR_INTERVAL_MS = 220;

interface BeerGlassRowProps {
  beers: number;
  height: number;
  /** Fills the glasses one after another when they first appear. */
  shouldPour?: boolean;
  /** Adds the glass that is being earned, even while it is empty. */
  showsNextGlass?: boolean;
}

/** Decorative: the number of beers is always written beside it. */
export function BeerGlassRow({ beers, height, shouldPour, showsNextGlass }: BeerGlassRowProps) {
  const glassCount = showsNextGlass ? Math.floor(beers) + 1 : Math.max(1, Math.ceil(beers));

  if (glassCount > MAX_GLASS_COUNT) {
    const count = showsNextGlass ? Math.floor(beers) : Math.floor(beers * 2) / 2;
    return (
      <View aria-hidden style={styles.row}>
        <BeerGlass fill={1} height={height} pourDelayMs={shouldPour ? 0 : undefined} />
        <Text variant="number" color="accentText">
          ×{count}
        </Text>
        {showsNextGlass && <BeerGlass fill={beers % 1} height={height} />}
      </View>
    );
  }

  return (
    <View aria-hidden style={styles.row}>
      {Array.from({ length: glassCount }, (_, index) => (
        <BeerGlass
          key={index}
          fill={Math.min(1, beers - index)}
          height={height}
          pourDelayMs={shouldPour ? index * POUR_INTERVAL_MS : undefined}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
});

import { StyleSheet, View } from 'react-native';

import { formatBeers, formatBeerValue } from '../domain/format';
import { radii, spacing, useTheme } from '../theme';
import { BeerGlass } from './BeerGlass';
import { Text } from './Text';

export function BeerBadge({ beers }: { beers: number }) {
  const { colors } = useTheme();
  return (
    <View
      role="img"
      aria-label={formatBeers(beers)}
      style={[styles.badge, { backgroundColor: colors.primarySoft }]}
    >
      <Text variant="numberSmall" color="accentText">
        {formatBeerValue(beers)}
      </Text>
      <BeerGlass fill={beers > 0 ? 1 : 0} height={18} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xxs,
    borderRadius: radii.pill,
  },
});

import { Fragment } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { ListRow } from '../../components/ListRow';
import { Rating } from '../../components/Rating';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useProfile } from '../../contexts/ProfileContext';
import { formatBeerDetails, isSameBeer } from '../../domain/beerCatalog';
import { DEFAULT_BEER } from '../../domain/beers';
import { formatShortDistance } from '../../domain/format';
import type { RatedBeer, Venue } from '../../domain/venues';
import { radii, spacing, useTheme } from '../../theme';

const BORDER_WIDTH = 2;

interface VenueCardProps extends Pick<ViewProps, 'onLayout'> {
  venue: Venue;
  pinNumber: number;
  isSelected: boolean;
  onSelect: () => void;
  onBeerPress: (beer: RatedBeer) => void;
}

export function VenueCard({
  venue,
  pinNumber,
  isSelected,
  onLayout,
  onSelect,
  onBeerPress,
}: VenueCardProps) {
  const { colors } = useTheme();
  const { units, favouriteBeer } = useProfile();
  const distanceText = formatShortDistance(venue.distanceM, units);

  function describeBeer(beer: RatedBeer): string {
    if (favouriteBeer && isSameBeer(beer, favouriteBeer)) {
      return ['Your favourite', formatBeerDetails(beer)].filter(Boolean).join(' · ');
    }
    return formatBeerDetails(beer, (favouriteBeer ?? DEFAULT_BEER).servingMl);
  }

  return (
    <Card
      onLayout={onLayout}
      style={[styles.card, { borderColor: isSelected ? colors.primary : colors.surface }]}
    >
      <Touchable
        role="radio"
        aria-checked={isSelected}
        aria-label={`${pinNumber}. ${venue.name}, ${distanceText}`}
        onPress={onSelect}
        style={styles.header}
      >
        <View
          style={[styles.badge, { backgroundColor: isSelected ? colors.primary : colors.text }]}
        >
          <Text variant="label" color={isSelected ? 'onPrimary' : 'background'}>
            {pinNumber}
          </Text>
        </View>
        <Text variant="button" style={styles.name}>
          {venue.name}
        </Text>
        <Text variant="caption" color="textMuted">
          {distanceText}
        </Text>
      </Touchable>
      {venue.topBeers.map((beer) => (
        <Fragment key={beer.externalId}>
          <Divider />
          <ListRow
            title={beer.name}
            subtitle={describeBeer(beer) || undefined}
            trailing={<Rating value={beer.rating} />}
            onPress={() => onBeerPress(beer)}
          />
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    borderWidth: BORDER_WIDTH,
    paddingHorizontal: spacing.md - BORDER_WIDTH,
    paddingVertical: 0,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
  },
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 24,
    minHeight: 24,
    paddingHorizontal: spacing.xxs,
    borderRadius: radii.pill,
  },
  name: { flex: 1 },
});

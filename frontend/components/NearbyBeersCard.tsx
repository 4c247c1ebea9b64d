import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useProfile } from '../contexts/ProfileContext';
import { formatShortDistance } from '../domain/format';
import { useNearbyVenues } from '../hooks/useNearbyVenues';
import { spacing } from '../theme';
import { Button } from './Button';
import { Card } from './Card';
import { describeMissingVenues } from './describeMissingVenues';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
import { Rating } from './Rating';
import { SectionHeader } from './SectionHeader';
import { SkeletonRows } from './SkeletonRows';
import { UntappdCredit } from './UntappdCredit';
import { VenueCachePill } from './VenueCachePill';

const MAX_VENUE_COUNT = 3;

/** Home's "Beers near me" section. */
export function NearbyBeersCard() {
  const navigation = useNavigation();
  const { units } = useProfile();
  const { state, actions } = useNearbyVenues();
  const hasVenues = state.status === 'found' && state.venues.length > 0;

  function openBeers(venueId?: string) {
    navigation.navigate('Tabs', { screen: 'Beers', params: { venueId } });
  }

  function renderContent() {
    if (state.status === 'loading') return <SkeletonRows count={MAX_VENUE_COUNT} />;
    if (!hasVenues) {
      const { icon, title, message, actionLabel, onAction } = describeMissingVenues(
        state.status,
        actions,
      );
      return (
        <Card style={styles.message}>
          <ListRow icon={icon} title={title} subtitle={message} />
          {actionLabel && onAction && (
            <Button
              variant="secondary"
              size="small"
              label={actionLabel}
              onPress={onAction}
              style={styles.action}
            />
          )}
        </Card>
      );
    }
    return (
      <>
        <ListGroup>
          {state.venues
            .slice(0, MAX_VENUE_COUNT)
            .map(({ externalId, name, distanceM, topBeers: [bestBeer] }) => (
              <ListRow
                key={externalId}
                title={name}
                subtitle={[formatShortDistance(distanceM, units), bestBeer?.name].join(' · ')}
                trailing={bestBeer && <Rating value={bestBeer.rating} />}
                onPress={() => openBeers(externalId)}
              />
            ))}
        </ListGroup>
        <View style={styles.footer}>
          <VenueCachePill result={state} />
          <UntappdCredit />
        </View>
      </>
    );
  }

  return (
    <View style={styles.section}>
      <SectionHeader
        title="Beers near me"
        actionLabel={hasVenues ? 'See all' : undefined}
        onAction={() => openBeers()}
      />
      {renderContent()}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  message: { paddingVertical: spacing.xxs },
  action: { marginBottom: spacing.sm },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    // At the edge, the credit stays clear of the centre tab button.
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});

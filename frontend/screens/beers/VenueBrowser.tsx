import { useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { MapPanelLayout } from '../../components/MapPanelLayout';
import { SkeletonRows } from '../../components/SkeletonRows';
import { Text } from '../../components/Text';
import { UntappdCredit } from '../../components/UntappdCredit';
import { VenueCachePill } from '../../components/VenueCachePill';
import { useServices } from '../../contexts/ServicesContext';
import type { RatedBeer, Venue } from '../../domain/venues';
import type { FoundVenues } from '../../services/beers/nearbyVenues';
import { spacing } from '../../theme';
import { BeerSheet } from './BeerSheet';
import { VenueCard } from './VenueCard';

const PANEL_HEIGHT_RATIO = 0.58;

interface VenueBrowserProps {
  /** Null while loading. */
  result: FoundVenues | null;
  /** Each new object scrolls to its venue. Without one, the nearest venue is selected. */
  selection?: { venueId?: string };
  onSelectVenue: (venueId: string) => void;
}

/** The venues as numbered pins on a map and as a list, with one selection shared by both. */
export function VenueBrowser({ result, selection, onSelectVenue }: VenueBrowserProps) {
  const { MapView } = useServices().device.map;
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const cardOffsetsRef = useRef(new Map<string, number>());
  const [openBeer, setOpenBeer] = useState<{ beer: RatedBeer; venue: Venue } | null>(null);

  const venues = result?.venues ?? [];
  const selectedVenue =
    venues.find((venue) => venue.externalId === selection?.venueId) ?? venues[0];
  const pins = venues.map((venue, index) => ({
    id: venue.externalId,
    lat: venue.lat,
    lon: venue.lon,
    label: String(index + 1),
    accessibilityLabel: `${venue.name} on the map`,
    isSelected: venue === selectedVenue,
  }));

  const scrollToSelection = useCallback(() => {
    const cardOffset = cardOffsetsRef.current.get(selection?.venueId ?? '') ?? 0;
    scrollRef.current?.scrollTo({
      y: Math.max(0, cardOffset - spacing.xs),
      animated: !isMotionReduced,
    });
  }, [selection, isMotionReduced]);

  useEffect(scrollToSelection, [scrollToSelection]);

  function handleCardLayout(venueId: string, cardOffset: number) {
    cardOffsetsRef.current.set(venueId, cardOffset);
    if (venueId === selection?.venueId) scrollToSelection();
  }

  return (
    <>
      <MapPanelLayout
        isInTabs
        panelColor="background"
        panelHeightRatio={PANEL_HEIGHT_RATIO}
        scrollRef={scrollRef}
        renderMap={(padding) =>
          result && (
            <MapView
              camera="fit"
              padding={padding}
              userPosition={result.position}
              pins={pins}
              onPinPress={onSelectVenue}
            />
          )
        }
        header={
          <View style={styles.header}>
            <Text variant="title">Beers nearby</Text>
            {result && <VenueCachePill result={result} />}
          </View>
        }
      >
        {venues.map((venue, index) => (
          <VenueCard
            key={venue.externalId}
            venue={venue}
            pinNumber={index + 1}
            isSelected={venue === selectedVenue}
            onLayout={(event) => handleCardLayout(venue.externalId, event.nativeEvent.layout.y)}
            onSelect={() => onSelectVenue(venue.externalId)}
            onBeerPress={(beer) => setOpenBeer({ beer, venue })}
          />
        ))}
        {result ? <UntappdCredit /> : <SkeletonRows count={5} />}
      </MapPanelLayout>
      {openBeer && <BeerSheet {...openBeer} onClose={() => setOpenBeer(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});

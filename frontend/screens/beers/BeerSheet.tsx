import { openURL } from 'expo-linking';
import { StyleSheet, View } from 'react-native';

import { BeerServingFields } from '../../components/BeerServingFields';
import { Button } from '../../components/Button';
import { Rating } from '../../components/Rating';
import { Text } from '../../components/Text';
import { showErrorToast, showSuccessToast } from '../../components/toast';
import { UntappdCredit } from '../../components/UntappdCredit';
import { useProfile } from '../../contexts/ProfileContext';
import { formatBeerDetails } from '../../domain/beerCatalog';
import { formatShortDistance } from '../../domain/format';
import type { Beer } from '../../domain/models';
import type { RatedBeer, Venue } from '../../domain/venues';
import { useBeerForm } from '../../hooks/useBeerForm';
import { useUpdateProfile } from '../../hooks/useProfileMutations';
import { createMapsUrl } from '../../services/beers/mapsLink';
import { spacing } from '../../theme';
import { DraggableSheet } from './DraggableSheet';
import { EarningDistanceCard } from './EarningDistanceCard';

interface BeerSheetProps {
  beer: RatedBeer;
  venue: Venue;
  onClose: () => void;
}

export function BeerSheet({ beer, venue, onClose }: BeerSheetProps) {
  const { favouriteBeer, units } = useProfile();
  const updateProfile = useUpdateProfile();
  const { form, submit } = useBeerForm(beer, favouriteBeer, handleSetFavourite);
  const details = formatBeerDetails(beer);

  function handleSetFavourite(chosenBeer: Beer) {
    updateProfile.mutate(
      { favouriteBeer: chosenBeer },
      {
        onSuccess() {
          onClose();
          showSuccessToast(`${chosenBeer.name} is now your favourite.`);
        },
        onError: () => showErrorToast('Your favourite wasn’t saved. Please try again.'),
      },
    );
  }

  function handleOpenMaps() {
    openURL(createMapsUrl(venue)).catch(() => showErrorToast('We couldn’t open a maps app.'));
  }

  return (
    <DraggableSheet label={beer.name} onClose={onClose}>
      <View style={styles.heading}>
        <View style={styles.titleRow}>
          <Text variant="title" style={styles.title}>
            {beer.name}
          </Text>
          <Rating value={beer.rating} />
        </View>
        {details !== '' && <Text color="textMuted">{details}</Text>}
        <Text variant="caption" color="textMuted">
          {`Checked in at ${venue.name}, ${formatShortDistance(venue.distanceM, units)} away`}
        </Text>
      </View>
      <BeerServingFields form={form} abv={beer.abv} onSubmit={submit} />
      <EarningDistanceCard form={form} />
      <Button label="Set as favourite" isLoading={updateProfile.isPending} onPress={submit} />
      <Button
        variant="secondary"
        icon="navigate-outline"
        label="Open in Maps"
        onPress={handleOpenMaps}
      />
      <UntappdCredit />
    </DraggableSheet>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2, paddingBottom: spacing.xxs },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});

import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { BeerGlass } from '../../components/BeerGlass';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useProfile } from '../../contexts/ProfileContext';
import { useServices } from '../../contexts/ServicesContext';
import { beerFormSchema } from '../../domain/beerCatalog';
import { createProfileSnapshot, estimateRunDistanceM } from '../../domain/calories';
import { formatShortDistance } from '../../domain/format';
import type { BeerForm } from '../../hooks/useBeerForm';
import { spacing } from '../../theme';

/** How far the runner would run to burn the calories that are in `form`. */
export function EarningDistanceCard({ form }: { form: BeerForm }) {
  const { clock } = useServices().device;
  const profile = useProfile();
  const kcalText = useWatch({ control: form.control, name: 'kcalPerServing' });
  const kcal = beerFormSchema.shape.kcalPerServing.safeParse(kcalText);
  const snapshot = createProfileSnapshot(profile, clock.getNowMs());

  return (
    <Card variant="highlight" style={styles.card}>
      <View accessible style={styles.texts}>
        <Text variant="label" color="textMuted">
          {kcal.success ? 'To earn one, run about' : 'Enter the calories to see how far you’d run'}
        </Text>
        <Text variant="number" color="accentText">
          {kcal.success
            ? formatShortDistance(estimateRunDistanceM(kcal.data, snapshot), profile.units)
            : `– ${profile.units}`}
        </Text>
      </View>
      <BeerGlass fill={kcal.success ? 1 : 0} height={52} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingHorizontal: 20 },
  texts: { flex: 1 },
});

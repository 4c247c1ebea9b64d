import { StyleSheet, View } from 'react-native';

import { BeerGlassRow } from '../../components/BeerGlassRow';
import { BeerTotal } from '../../components/BeerTotal';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { formatInteger } from '../../domain/format';
import type { Workout } from '../../domain/models';
import { spacing } from '../../theme';

interface BeerPreviewProps {
  /** Null until the form holds enough to calculate it. */
  energy: Pick<Workout, 'calories' | 'beersEarned'> | null;
}

export function BeerPreview({ energy }: BeerPreviewProps) {
  const beers = energy?.beersEarned ?? 0;
  return (
    <Card accessible aria-live="polite" variant="highlight" style={styles.card}>
      <View>
        <Text variant="label" color="textMuted">
          {energy ? `${formatInteger(energy.calories)} kcal earns` : 'That earns'}
        </Text>
        <BeerTotal beers={beers} variant="numberLarge" />
      </View>
      <BeerGlassRow beers={beers} height={beers > 3 ? 36 : 56} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: 'auto',
    paddingHorizontal: 20,
    paddingVertical: spacing.sm,
  },
});

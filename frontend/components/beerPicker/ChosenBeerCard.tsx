import { StyleSheet, View } from 'react-native';

import { DEFAULT_BEER } from '../../domain/beers';
import { formatInteger } from '../../domain/format';
import type { Beer } from '../../domain/models';
import { spacing } from '../../theme';
import { BeerGlass } from '../BeerGlass';
import { Button } from '../Button';
import { Card } from '../Card';
import { Text } from '../Text';

interface ChosenBeerCardProps {
  /** Null stands for the default beer. */
  beer: Beer | null;
  onEdit: () => void;
}

export function ChosenBeerCard({ beer, onEdit }: ChosenBeerCardProps) {
  const { name, kcalPerServing, servingMl } = beer ?? DEFAULT_BEER;
  return (
    <Card variant="soft" style={styles.card}>
      <BeerGlass fill={1} height={48} />
      <View accessible aria-live="polite" style={styles.texts}>
        <Text variant="label" color="textMuted">
          {beer ? 'Your choice' : 'Until you choose'}
        </Text>
        <Text variant="bodyStrong">{name}</Text>
        <Text variant="caption" color="textMuted">
          {`${servingMl} ml · ${formatInteger(kcalPerServing)} kcal`}
        </Text>
      </View>
      <Button
        variant="text"
        size="small"
        label="Edit"
        accessibilityLabel={`Edit ${name}`}
        onPress={onEdit}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingRight: spacing.xxs },
  texts: { flex: 1 },
});

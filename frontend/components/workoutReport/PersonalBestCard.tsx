import { StyleSheet, View } from 'react-native';

import { useProfile } from '../../contexts/ProfileContext';
import type { PersonalBestField } from '../../domain/bestEfforts';
import { formatBestValue, PERSONAL_BEST_LABELS } from '../../domain/formatPersonalBest';
import { spacing } from '../../theme';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Text } from '../Text';

interface PersonalBestCardProps {
  /** Takes an s when there are several bests. */
  title: string;
  bests: { field: PersonalBestField; value: number; detail?: string }[];
}

export function PersonalBestCard({ title, bests }: PersonalBestCardProps) {
  const { units } = useProfile();
  if (bests.length === 0) {
    return null;
  }

  return (
    <Card variant="highlight" style={styles.card}>
      <View style={styles.row}>
        <Icon name="trophy" color="accentText" />
        <Text variant="heading" color="accentText" style={styles.fill}>
          {bests.length === 1 ? title : `${title}s`}
        </Text>
      </View>
      {bests.map((best) => (
        <View key={best.field} accessible style={styles.row}>
          <View style={styles.fill}>
            <Text variant="bodyStrong">{PERSONAL_BEST_LABELS[best.field]}</Text>
            {best.detail && (
              <Text variant="caption" color="textMuted">
                {best.detail}
              </Text>
            )}
          </View>
          <Text variant={best.detail ? 'number' : 'numberSmall'}>
            {formatBestValue(best, units)}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  fill: { flex: 1 },
});

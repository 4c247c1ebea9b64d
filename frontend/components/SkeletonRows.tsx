import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../theme';
import { Card } from './Card';
import { Skeleton } from './Skeleton';

export function SkeletonRows({ count = 3 }: { count?: number }) {
  return (
    <Card accessible role="progressbar" aria-label="Loading" style={styles.card}>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={52} height={52} radius={radii.sm} />
          <View style={styles.lines}>
            <Skeleton width="50%" height={14} />
            <Skeleton width="80%" height={10} />
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  lines: { flex: 1, gap: spacing.xs },
});

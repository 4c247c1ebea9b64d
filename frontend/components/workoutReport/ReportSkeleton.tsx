import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../theme';
import { Skeleton } from '../Skeleton';

export function ReportSkeleton() {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.skeleton}>
      <Skeleton height={220} radius={radii.lg} />
      <Skeleton height={14} width="45%" />
      <Skeleton height={44} width="60%" />
      <Skeleton height={110} radius={radii.md} />
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
});

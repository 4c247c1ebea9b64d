import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useIsLargeText } from '../theme';

/** Three metrics to a row; fewer when large text needs the width. */
export function MetricGrid({ children }: { children: ReactNode }) {
  const minWidth = useIsLargeText() ? '50%' : '33.3%';
  return (
    <View style={styles.grid}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((metric) => (
          <View key={metric.key} style={[styles.cell, { minWidth }]}>
            {metric}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  cell: { paddingRight: spacing.xxs },
});

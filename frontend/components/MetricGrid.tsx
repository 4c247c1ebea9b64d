import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';

/** Three metrics to a row; fewer when large text needs the width. */
export function MetricGrid({ children }: { children: ReactNode }) {
  return (
    <View style={styles.grid}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((metric) => (
          <View key={metric.key} style={styles.cell}>
            {metric}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  cell: { minWidth: '33.3%', paddingRight: spacing.xxs },
});

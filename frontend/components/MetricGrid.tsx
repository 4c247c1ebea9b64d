import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../theme';

const MAX_THREE_COLUMN_FONT_SCALE = 1.3;

/** Three metrics to a row; fewer when large text needs the width. */
export function MetricGrid({ children }: { children: ReactNode }) {
  const minWidth = useWindowDimensions().fontScale > MAX_THREE_COLUMN_FONT_SCALE ? '50%' : '33.3%';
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

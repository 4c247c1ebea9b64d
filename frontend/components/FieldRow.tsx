import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../theme';

const MIN_COLUMN_WIDTH = 120;

/** Equal columns, which stack when large text needs the width. */
export function FieldRow({ children }: { children: ReactNode }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child) => (
          <View key={child.key} style={{ flexGrow: 1, flexBasis: MIN_COLUMN_WIDTH * fontScale }}>
            {child}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});

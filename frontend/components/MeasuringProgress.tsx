import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

/** Shows how far the recorder has measured a long run. `value` is from 0 to 1. */
export function MeasuringProgress({ value }: { value: number }) {
  return (
    <View style={styles.progress}>
      <Text aria-hidden variant="label" color="textMuted">
        Measuring your run…
      </Text>
      <ProgressBar value={value} label="Measuring your run" />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.xxs, paddingBottom: spacing.xxs },
});

import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

export function Rating({ value }: { value: number }) {
  const valueText = value.toFixed(1);
  return (
    <View accessible role="img" aria-label={`Rated ${valueText} out of 5`} style={styles.rating}>
      <Icon name="star" size={14} color="accentText" />
      <Text variant="label" color="accentText" style={styles.value}>
        {valueText}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  rating: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  value: { fontSize: 15, fontVariant: ['tabular-nums'] },
});

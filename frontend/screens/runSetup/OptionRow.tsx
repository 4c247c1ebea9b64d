import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { Touchable, type TouchableProps } from '../../components/Touchable';
import { spacing } from '../../theme';

export const OPTION_PICTURE_SIZE = 44;

interface OptionRowProps extends TouchableProps {
  picture: ReactNode;
  title: string;
  subtitle: string;
  trailing: ReactNode;
}

export function OptionRow({ picture, title, subtitle, trailing, ...props }: OptionRowProps) {
  return (
    <Touchable style={styles.row} {...props}>
      {picture}
      <View style={styles.texts}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color="textMuted">
          {subtitle}
        </Text>
      </View>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xs },
  texts: { flex: 1 },
});

import { StyleSheet, View } from 'react-native';

import { useTheme, type ColorName } from '../theme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  size?: number;
  color?: ColorName;
}

export function IconTile({ icon, size = 52, color = 'accentText' }: IconTileProps) {
  const { colors } = useTheme();
  const dimensions = { width: size, height: size, borderRadius: size * 0.27 };
  return (
    <View style={[styles.tile, dimensions, { backgroundColor: colors.surfaceMuted }]}>
      <Icon name={icon} size={size / 2} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});

import { StyleSheet } from 'react-native';

import { radii, shadows, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export function IconButton({ icon, label, onPress }: IconButtonProps) {
  const { colors, isDark } = useTheme();
  // A shadow does not show on a dark page or map.
  const backgroundColor = isDark ? colors.surfaceMuted : colors.surface;
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, shadows.floating, { backgroundColor }]}
    >
      <Icon name={icon} size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});

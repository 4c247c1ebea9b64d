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
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, shadows.floating, { backgroundColor: colors.surface }]}
    >
      <Icon name={icon} size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});

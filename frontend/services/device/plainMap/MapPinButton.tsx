import { Pressable, StyleSheet, Text, View } from 'react-native';

import { fonts, lightTheme, TOUCH_TARGET } from '../../../theme';
import type { MapPin } from '../map';

const PIN_SIZE = 32;

interface Props {
  pin: MapPin;
  onPress?: (id: string) => void;
}

/** A numbered pin. Its light ring separates it from the map in both themes. */
export function MapPinButton({ pin, onPress }: Props) {
  const { colors } = lightTheme;
  return (
    <Pressable
      role="button"
      aria-label={pin.accessibilityLabel}
      accessibilityState={{ selected: pin.isSelected }}
      onPress={() => onPress?.(pin.id)}
      style={({ pressed }) => [styles.target, (pressed || pin.isSelected) && styles.enlarged]}
    >
      <View
        style={[
          styles.pin,
          {
            backgroundColor: pin.isSelected ? colors.primary : colors.highlight,
            borderColor: colors.surface,
          },
        ]}
      >
        <Text
          allowFontScaling={false}
          style={[styles.label, { color: pin.isSelected ? colors.onPrimary : colors.surface }]}
        >
          {pin.label}
        </Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  enlarged: { transform: [{ scale: 1.15 }] },
  pin: {
    width: PIN_SIZE,
    height: PIN_SIZE,
    borderRadius: PIN_SIZE / 2,
    borderWidth: 2.5,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { fontFamily: fonts.bold, fontSize: 14 },
});

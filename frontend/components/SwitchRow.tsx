import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { radii, shadows, useTheme } from '../theme';
import { ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;
const THUMB_MARGIN = 2;

interface SwitchRowProps extends Pick<ListRowProps, 'icon' | 'title' | 'subtitle'> {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

/** The whole row is the switch, so its target is larger than the drawn control. */
export function SwitchRow({ value, onValueChange, ...rowProps }: SwitchRowProps) {
  const { colors } = useTheme();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 160 }) }],
  }));

  return (
    <Touchable
      role="switch"
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      aria-checked={value}
      onPress={() => onValueChange(!value)}
    >
      <ListRow
        {...rowProps}
        trailing={
          <View style={[styles.track, { backgroundColor: value ? colors.primary : colors.track }]}>
            <Animated.View
              style={[styles.thumb, { backgroundColor: colors.switchThumb }, thumbPosition]}
            />
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * THUMB_MARGIN,
    padding: THUMB_MARGIN,
    borderRadius: radii.pill,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.pill, ...shadows.floating },
});

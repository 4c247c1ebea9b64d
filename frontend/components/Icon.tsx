import Ionicons from '@expo/vector-icons/Ionicons';
import bike from '@iconify-icons/mdi/bike';
import rowing from '@iconify-icons/mdi/rowing';
import treadmill from '@iconify-icons/mdi/run';
import run from '@iconify-icons/mdi/run-fast';
import elliptical from '@iconify-icons/mdi/ski-cross-country';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import type { WorkoutType } from '../domain/models';
import { useTheme, type ColorName } from '../theme';

// Single Material Community icons: their font and its glyph map would add 1.5 MB to the app.
const WORKOUT_ICONS = { run, treadmill, bike, elliptical, rowing };

export const iconFontAssets = Ionicons.font;

export type IconName = WorkoutType | keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

function isWorkoutType(name: IconName): name is WorkoutType {
  return name in WORKOUT_ICONS;
}

/** Decorative: the surrounding control carries the label. */
export function Icon({ name, size = 20, color = 'text' }: IconProps) {
  const { colors } = useTheme();
  if (!isWorkoutType(name)) {
    return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
  }
  const xml = `<svg viewBox="0 0 24 24">${WORKOUT_ICONS[name].body}</svg>`;
  return (
    <View aria-hidden>
      <SvgXml xml={xml} width={size} height={size} color={colors[color]} />
    </View>
  );
}

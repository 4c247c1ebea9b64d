import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import type { WorkoutType } from '../domain/models';
import { useTheme, type ColorName } from '../theme';

const WORKOUT_GLYPHS = {
  run: 'run-fast',
  treadmill: 'run',
  bike: 'bike',
  elliptical: 'ski-cross-country',
  rowing: 'rowing',
} as const satisfies Record<WorkoutType, string>;

export const iconFontAssets = { ...Ionicons.font, ...MaterialCommunityIcons.font };

export type IconName = WorkoutType | keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

function isWorkoutType(name: IconName): name is WorkoutType {
  return name in WORKOUT_GLYPHS;
}

/** Decorative: the surrounding control carries the label. */
export function Icon({ name, size = 20, color = 'text' }: IconProps) {
  const { colors } = useTheme();
  return isWorkoutType(name) ? (
    <MaterialCommunityIcons
      aria-hidden
      name={WORKOUT_GLYPHS[name]}
      size={size}
      color={colors[color]}
    />
  ) : (
    <Ionicons aria-hidden name={name} size={size} color={colors[color]} />
  );
}

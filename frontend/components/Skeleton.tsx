import { View, type DimensionValue } from 'react-native';

import { useTheme } from '../theme';

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
}

/** A block that holds the position of content that is loading. */
export function Skeleton({ height, width = '100%', radius = 8 }: SkeletonProps) {
  const { colors } = useTheme();
  return <View style={{ height, width, borderRadius: radius, backgroundColor: colors.border }} />;
}

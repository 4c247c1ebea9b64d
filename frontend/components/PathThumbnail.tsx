import { useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { decodePolyline } from '../domain/polyline';
import { createSvgPath } from '../domain/svgPath';
import { useTheme } from '../theme';

interface PathThumbnailProps {
  /** Encoded polylines, one per segment. */
  polylines: string[];
  size?: number;
}

export function PathThumbnail({ polylines, size = 52 }: PathThumbnailProps) {
  const { colors } = useTheme();
  const path = useMemo(
    () => createSvgPath(polylines.map(decodePolyline), { size, padding: size * 0.16 }),
    [polylines, size],
  );

  return (
    <View aria-hidden style={{ borderRadius: size * 0.27, backgroundColor: colors.surfaceMuted }}>
      <Svg width={size} height={size}>
        <Path
          d={path}
          fill="none"
          stroke={colors.path}
          strokeWidth={1.5 + size / 52}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

/** The upper part of the card: the path, or an emblem for a workout without one. */
import { Image, StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Path, RadialGradient, Rect, Stop } from 'react-native-svg';

import { Icon } from '../../components/Icon';
import type { WorkoutType } from '../../domain/models';
import type { MapSnapshot } from '../../services/device/map';
import { CARD_MAP_SIZE } from '../../services/share/cardMap';
import { beerColors, darkColors } from '../../theme';
import { CardText } from './CardText';

const { width: WIDTH, height: HEIGHT } = CARD_MAP_SIZE;
const CENTER = { cx: WIDTH / 2, cy: HEIGHT / 2 + 10 };
const RING_RADII = [88, 116, 148, 184, 224];
const EMBLEM_RADIUS = 64;
const LINE_STYLE = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

interface CardArtworkProps {
  type: WorkoutType;
  pathData: string | null;
  snapshot: MapSnapshot | null;
  scale: number;
}

export function CardArtwork({ type, pathData, snapshot, scale }: CardArtworkProps) {
  const size = { width: WIDTH * scale, height: HEIGHT * scale };
  const svgProps = { ...size, viewBox: `0 0 ${WIDTH} ${HEIGHT}` };

  return (
    <View style={size}>
      <Svg {...svgProps}>
        <Defs>
          <RadialGradient id="cardGlow" {...CENTER} r={WIDTH * 0.62} gradientUnits="userSpaceOnUse">
            <Stop offset="0" stopColor={beerColors.glow} />
            <Stop offset="1" stopColor={darkColors.mapBackground} />
          </RadialGradient>
        </Defs>
        <Rect width={WIDTH} height={HEIGHT} fill="url(#cardGlow)" />
        {RING_RADII.map((radius) => (
          <Circle
            key={radius}
            {...CENTER}
            r={radius}
            fill="none"
            stroke={darkColors.primary}
            strokeOpacity={(pathData ? 10 : 26) / radius}
          />
        ))}
        {!pathData && <Circle {...CENTER} r={EMBLEM_RADIUS} fill={darkColors.primary} />}
      </Svg>

      {snapshot && (
        // Android fades an image in by default, and a capture would record the fade.
        <Image source={{ uri: snapshot.uri }} fadeDuration={0} style={[styles.layer, size]} />
      )}

      {pathData ? (
        <View testID="card-path" style={styles.layer}>
          <Svg {...svgProps}>
            <Path d={pathData} {...LINE_STYLE} stroke={darkColors.pathOutline} strokeWidth={8} />
            <Path d={pathData} {...LINE_STYLE} stroke={darkColors.path} strokeWidth={5} />
          </Svg>
        </View>
      ) : (
        <View style={[styles.layer, styles.emblem, { ...size, height: 2 * CENTER.cy * scale }]}>
          <Icon name={type} size={76 * scale} color="onPrimary" />
        </View>
      )}

      {snapshot && (
        <CardText color="textMuted" fontSize={9 * scale} style={styles.credit}>
          {snapshot.credit}
        </CardText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, left: 0 },
  emblem: { alignItems: 'center', justifyContent: 'center' },
  credit: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    paddingHorizontal: 6,
    paddingVertical: 3,
    backgroundColor: darkColors.background,
  },
});

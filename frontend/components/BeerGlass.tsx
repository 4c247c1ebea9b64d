import { useEffect, useId } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedProps,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { beerColors, useTheme } from '../theme';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const VIEW_WIDTH = 64;
const VIEW_HEIGHT = 100;
const GLASS_PATH = 'M3 3H61L54.4 91Q54 97 48 97H16Q10 97 9.6 91Z';
const FULL_LEVEL_Y = 8;
const EMPTY_LEVEL_Y = 91;
const FOAM_HEIGHT = 15;
const FILL_DURATION_MS = 700;
const MIN_DETAILED_HEIGHT = 36;
const BUBBLES = [
  { cx: 27, cy: 40, r: 1.8 },
  { cx: 41, cy: 53, r: 2.2 },
  { cx: 25, cy: 64, r: 1.5 },
  { cx: 43, cy: 73, r: 1.4 },
  { cx: 33, cy: 83, r: 1.9 },
];

function getLevelY(fill: number): number {
  'worklet';
  return EMPTY_LEVEL_Y - fill * (EMPTY_LEVEL_Y - FULL_LEVEL_Y);
}

/** The x of the glass's left wall at `y`. */
function getWallX(y: number): number {
  'worklet';
  return 3 + (y - 3) * 0.075;
}

function createBeerPath(fill: number): string {
  'worklet';
  if (fill <= 0) return 'M0 0';
  const y = getLevelY(fill);
  return `M${getWallX(y)} ${y}H${VIEW_WIDTH - getWallX(y)}L54.4 91Q54 97 48 97H16Q10 97 9.6 91Z`;
}

function createFoamPath(fill: number): string {
  'worklet';
  if (fill <= 0) return 'M0 0';
  const topY = getLevelY(fill);
  const foamHeight = FOAM_HEIGHT * Math.min(1, 0.2 + fill);
  const bottomY = topY + foamHeight;
  const waveWidth = (VIEW_WIDTH - 2 * getWallX(bottomY)) / 5;
  const waves = `q${-waveWidth / 2} ${foamHeight / 3} ${-waveWidth} 0${`t${-waveWidth} 0`.repeat(4)}`;
  const topEdge = `M${getWallX(topY)} ${topY}H${VIEW_WIDTH - getWallX(topY)}`;
  return `${topEdge}L${VIEW_WIDTH - getWallX(bottomY)} ${bottomY}${waves}Z`;
}

interface BeerGlassProps {
  /** From 0 to 1. */
  fill: number;
  height: number;
  /** When set, the glass starts empty and fills after this delay. */
  pourDelayMs?: number;
}

/** Decorative. Reanimated skips the animation when Reduce Motion is on. */
export function BeerGlass({ fill, height, pourDelayMs }: BeerGlassProps) {
  const { colors } = useTheme();
  const gradientId = useId();
  const level = useSharedValue(pourDelayMs === undefined ? fill : 0);
  const beerProps = useAnimatedProps(() => ({ d: createBeerPath(level.get()) }));
  const foamProps = useAnimatedProps(() => ({ d: createFoamPath(level.get()) }));

  useEffect(() => {
    level.set(withDelay(pourDelayMs ?? 0, withTiming(fill, { duration: FILL_DURATION_MS })));
  }, [fill, level, pourDelayMs]);

  const isDetailed = height >= MIN_DETAILED_HEIGHT;
  const bubbles = BUBBLES.filter(({ cy }) => isDetailed && cy > getLevelY(fill) + FOAM_HEIGHT);

  return (
    <View aria-hidden>
      <Svg
        width={(height * VIEW_WIDTH) / VIEW_HEIGHT}
        height={height}
        viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
      >
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={beerColors.top} />
            <Stop offset="1" stopColor={beerColors.bottom} />
          </LinearGradient>
        </Defs>
        <Path d={GLASS_PATH} fill={colors.glassTint} />
        <AnimatedPath animatedProps={beerProps} fill={`url(#${gradientId})`} />
        <AnimatedPath animatedProps={foamProps} fill={beerColors.foam} />
        {bubbles.map((bubble) => (
          <Circle key={bubble.cy} {...bubble} fill={beerColors.shine} />
        ))}
        {isDetailed && (
          <Path
            d="M13.5 31L17 82"
            stroke={beerColors.shine}
            strokeWidth={3}
            strokeLinecap="round"
          />
        )}
        <Path
          d={GLASS_PATH}
          fill="none"
          stroke={colors.glassOutline}
          strokeWidth={isDetailed ? 2.4 : 5}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

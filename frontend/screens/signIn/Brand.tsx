import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { BeerGlass } from '../../components/BeerGlass';
import { Text } from '../../components/Text';
import { beerColors, spacing } from '../../theme';

const NAME_HEIGHT = 130;
const MIN_GLASS_HEIGHT = 56;
const MAX_GLASS_HEIGHT = 160;

/** Fills the space that the form and the keyboard leave, and sizes the glass to it. */
export function Brand() {
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  const glassHeight = Math.min(MAX_GLASS_HEIGHT, (height - insets.top - NAME_HEIGHT) * 0.6);

  return (
    <View
      style={{ flexGrow: 1, minHeight: insets.top + NAME_HEIGHT }}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
    >
      <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <RadialGradient id="brand-glow" cx="50%" cy="45%" r="55%">
            <Stop offset="0" stopColor={beerColors.glow} />
            <Stop offset="1" stopColor={beerColors.glow} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#brand-glow)" />
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.content, { top: insets.top }]}>
        {glassHeight >= MIN_GLASS_HEIGHT && (
          <View style={styles.glass}>
            <BeerGlass fill={1} height={glassHeight} pourDelayMs={200} />
          </View>
        )}
        <Text role="heading" variant="numberHero">
          Hopmile
        </Text>
        <Text color="textMuted" align="center" maxFontSizeMultiplier={1.4}>
          See what your run is worth.
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center' },
  glass: { marginBottom: spacing.md },
});

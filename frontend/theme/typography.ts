import { BarlowSemiCondensed_700Bold } from '@expo-google-fonts/barlow-semi-condensed/700Bold';
import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import type { TextStyle } from 'react-native';

export const fontAssets = {
  BarlowSemiCondensed_700Bold,
  Figtree_400Regular,
  Figtree_600SemiBold,
  Figtree_700Bold,
};

export const fonts = {
  regular: 'Figtree_400Regular',
  semibold: 'Figtree_600SemiBold',
  bold: 'Figtree_700Bold',
  number: 'BarlowSemiCondensed_700Bold',
} satisfies Record<string, keyof typeof fontAssets>;

function createNumberStyle(fontSize: number, lineHeight: number) {
  const fontVariant: TextStyle['fontVariant'] = ['tabular-nums'];
  return { fontFamily: fonts.number, fontSize, lineHeight, fontVariant };
}

export const textStyles = {
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  button: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 20 },
  heading: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 22 },
  title: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.3 },
  largeTitle: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.4 },
  numberSmall: createNumberStyle(17, 22),
  number: createNumberStyle(28, 34),
  numberLarge: createNumberStyle(44, 50),
  numberHero: createNumberStyle(60, 66),
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;

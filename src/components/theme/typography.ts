import { BarlowSemiCondensed_600SemiBold } from '@expo-google-fonts/barlow-semi-condensed/600SemiBold';
import { IBMPlexMono_400Regular } from '@expo-google-fonts/ibm-plex-mono/400Regular';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import type { TextStyle } from 'react-native';

export const FONT_ASSETS = {
  BarlowSemiCondensed_600SemiBold,
  IBMPlexMono_400Regular,
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
};

export const fonts = {
  signage: 'BarlowSemiCondensed_600SemiBold',
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  monospace: 'IBMPlexMono_400Regular',
} satisfies Record<string, keyof typeof FONT_ASSETS>;

const signage: TextStyle = { fontFamily: fonts.signage, fontVariant: ['tabular-nums'] };

export const textStyles = {
  display: { ...signage, fontSize: 52, lineHeight: 58 },
  title: { ...signage, fontSize: 34, lineHeight: 40 },
  subtitle: { ...signage, fontSize: 28, lineHeight: 34 },
  numericValue: { ...signage, fontSize: 22, lineHeight: 26 },
  heading: { fontFamily: fonts.semiBold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  bodyMedium: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
  sectionLabel: {
    fontFamily: fonts.semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
  monospace: { fontFamily: fonts.monospace, fontSize: 13, lineHeight: 20 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;

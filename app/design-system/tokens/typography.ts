import { Platform, type TextStyle } from 'react-native';

import type { Language } from '../../domain/text/language';

/** Android selects a weight by family name, never by `fontWeight`. */
export const FONT_FAMILY = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extraBold: 'Inter_800ExtraBold',
} as const;

export const TEXT_VARIANTS = {
  display: { fontFamily: FONT_FAMILY.extraBold, fontSize: 52, lineHeight: 60, letterSpacing: -1.5 },
  title: { fontFamily: FONT_FAMILY.extraBold, fontSize: 30, lineHeight: 36, letterSpacing: -0.7 },
  figure: { fontFamily: FONT_FAMILY.extraBold, fontSize: 26, lineHeight: 32, letterSpacing: -0.5 },
  heading: { fontFamily: FONT_FAMILY.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  lead: { fontFamily: FONT_FAMILY.regular, fontSize: 20, lineHeight: 28 },
  strong: { fontFamily: FONT_FAMILY.semibold, fontSize: 16, lineHeight: 24 },
  body: { fontFamily: FONT_FAMILY.regular, fontSize: 16, lineHeight: 24 },
  label: { fontFamily: FONT_FAMILY.semibold, fontSize: 14, lineHeight: 20 },
  secondary: { fontFamily: FONT_FAMILY.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONT_FAMILY.regular, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: FONT_FAMILY.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof TEXT_VARIANTS;

/** iOS otherwise draws Han characters in the shapes of the device's language. */
const IOS_FONT_FAMILIES: Partial<Record<Language, string>> = {
  zh: 'PingFang SC',
  ja: 'Hiragino Sans',
};

export function getPassageFontFamily(language: Language): string {
  return (Platform.OS === 'ios' ? IOS_FONT_FAMILIES[language] : undefined) ?? FONT_FAMILY.medium;
}

import { SourceSerif4_400Regular } from '@expo-google-fonts/source-serif-4/400Regular';
import { SourceSerif4_700Bold } from '@expo-google-fonts/source-serif-4/700Bold';
import type { TextStyle } from 'react-native';

import type { Language } from '@/lib/catalogue/schemas/primitives';

export const fontAssets = { SourceSerif4_400Regular, SourceSerif4_700Bold };

const SERIF_FONT_FAMILY = 'SourceSerif4_400Regular';

/** The fonts of text that is part of a picture, by family and weight. */
export const pictureFontStyles = {
  serif: { regular: { fontFamily: SERIF_FONT_FAMILY }, bold: { fontFamily: 'SourceSerif4_700Bold' } },
  sans: { regular: { fontWeight: '400' }, bold: { fontWeight: '700' } },
} as const;

const englishTextStyles = {
  title: { fontFamily: SERIF_FONT_FAMILY, fontSize: 32, lineHeight: 38 },
  heading: { fontFamily: SERIF_FONT_FAMILY, fontSize: 24, lineHeight: 30 },
  body: { fontFamily: SERIF_FONT_FAMILY, fontSize: 18, lineHeight: 27 },
  note: { fontFamily: SERIF_FONT_FAMILY, fontSize: 16, lineHeight: 23 },
  price: { fontSize: 22, lineHeight: 28, fontWeight: '600' },
  label: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  option: { fontSize: 16, lineHeight: 22, fontWeight: '500' },
  bodySmall: { fontSize: 15, lineHeight: 22 },
  chip: { fontSize: 14, lineHeight: 20, fontWeight: '500' },
  caption: { fontSize: 13, lineHeight: 18 },
  tab: { fontSize: 11, lineHeight: 14, fontWeight: '500' },
  overline: { fontSize: 11, lineHeight: 16, fontWeight: '600', letterSpacing: 0.8, textTransform: 'uppercase' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof englishTextStyles;

export const textStylesByLanguage: Record<Language, Record<TextVariant, TextStyle>> = {
  en: englishTextStyles,
  zh: {
    ...englishTextStyles,
    title: { fontSize: 30, lineHeight: 40, fontWeight: '500' },
    heading: { fontSize: 22, lineHeight: 32, fontWeight: '500' },
    body: { fontSize: 17, lineHeight: 29 },
    note: { fontSize: 15, lineHeight: 25 },
    bodySmall: { fontSize: 15, lineHeight: 24 },
    overline: { fontSize: 12, lineHeight: 18, fontWeight: '600', letterSpacing: 0.6 },
  },
};

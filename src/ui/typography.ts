import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_500Medium } from '@expo-google-fonts/figtree/500Medium';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { Figtree_800ExtraBold } from '@expo-google-fonts/figtree/800ExtraBold';

export const fontAssets = {
  Figtree_400Regular,
  Figtree_500Medium,
  Figtree_600SemiBold,
  Figtree_700Bold,
  Figtree_800ExtraBold,
};

/** The family name selects the weight: with `fontWeight`, Android falls back to the system font. */
interface FontStyle {
  fontFamily: keyof typeof fontAssets;
  fontSize: number;
  lineHeight: number;
  letterSpacing?: number;
}

export const typography = {
  mainAmount: {
    fontFamily: 'Figtree_800ExtraBold',
    fontSize: 40,
    lineHeight: 46,
    letterSpacing: -0.8,
  },
  tabTitle: {
    fontFamily: 'Figtree_800ExtraBold',
    fontSize: 28,
    lineHeight: 34,
    letterSpacing: -0.5,
  },
  detailTitle: { fontFamily: 'Figtree_700Bold', fontSize: 22, lineHeight: 28, letterSpacing: -0.2 },
  sectionTitle: { fontFamily: 'Figtree_700Bold', fontSize: 17, lineHeight: 22 },
  rowTitle: { fontFamily: 'Figtree_600SemiBold', fontSize: 17, lineHeight: 22 },
  body: { fontFamily: 'Figtree_400Regular', fontSize: 17, lineHeight: 22 },
  link: { fontFamily: 'Figtree_700Bold', fontSize: 15, lineHeight: 20 },
  label: { fontFamily: 'Figtree_600SemiBold', fontSize: 15, lineHeight: 20 },
  secondary: { fontFamily: 'Figtree_500Medium', fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: 'Figtree_500Medium', fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: 'Figtree_700Bold', fontSize: 12, lineHeight: 16 },
} satisfies Record<string, FontStyle>;

export type TextVariant = keyof typeof typography;

/** Has no `lineHeight`, which misaligns the text of an iOS text input. */
export const inputFont = { fontFamily: 'Figtree_500Medium', fontSize: 17 } as const;

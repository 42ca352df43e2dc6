import type { TextStyle } from 'react-native';

/** PostScript names, which are also the file names in `fonts/`. */
export const fonts = {
  display: 'Fraunces-Light',
  displayItalic: 'Fraunces-LightItalic',
  regular: 'DMSans-Regular',
  medium: 'DMSans-Medium',
  semiBold: 'DMSans-SemiBold',
  mono: 'DMMono-Regular',
  monoMedium: 'DMMono-Medium',
  wordmark: 'JosefinSans-ExtraLight',
} as const;

export const typography = {
  display: { fontFamily: fonts.display, fontSize: 38, lineHeight: 44 },
  title: { fontFamily: fonts.display, fontSize: 28, lineHeight: 34 },
  heading: { fontFamily: fonts.display, fontSize: 21, lineHeight: 28 },
  bodyLarge: { fontFamily: fonts.medium, fontSize: 17, lineHeight: 24 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 22 },
  bodySmall: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  label: {
    fontFamily: fonts.mono,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1.1,
    textTransform: 'uppercase',
  },
  figureSmall: { fontFamily: fonts.mono, fontSize: 11, lineHeight: 16 },
  figure: { fontFamily: fonts.mono, fontSize: 13, lineHeight: 18 },
  figureLarge: { fontFamily: fonts.monoMedium, fontSize: 15, lineHeight: 22 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

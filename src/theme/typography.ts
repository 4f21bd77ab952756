import { StyleSheet } from 'react-native';

// Each weight is its own family, so styles never set `fontWeight`.
export const fonts = {
  light: 'Inter-Light',
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

export const typography = StyleSheet.create({
  amount: { fontFamily: fonts.light, fontSize: 64, lineHeight: 76 },
  display: {
    fontFamily: fonts.bold,
    fontSize: 34,
    lineHeight: 42,
    letterSpacing: -0.6,
  },
  title: {
    fontFamily: fonts.bold,
    fontSize: 24,
    lineHeight: 32,
    letterSpacing: -0.3,
  },
  heading: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 28 },
  subheading: { fontFamily: fonts.semiBold, fontSize: 17, lineHeight: 24 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  bodyMedium: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 22 },
  button: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22 },
  key: { fontFamily: fonts.regular, fontSize: 24, lineHeight: 30 },
  label: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionMedium: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
});

export type TextVariant = keyof typeof typography;

// No `lineHeight`: it misaligns the text of a single-line TextInput on iOS.
export const inputTypography = { fontFamily: fonts.regular, fontSize: 16 };

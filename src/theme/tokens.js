export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, screen: 16 };

export const radii = { badge: 7, control: 12, card: 16, sheet: 24, round: 999 };

export const sizes = { control: 48, touchTarget: 44 };

/** Each weight is its own font file, so styles set `fontFamily` and never `fontWeight`. */
export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  extraBold: 'Inter-ExtraBold',
};

export const typography = {
  display: { fontFamily: fonts.extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  title: { fontFamily: fonts.extraBold, fontSize: 24, lineHeight: 30, letterSpacing: -0.5 },
  heading: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  subheading: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  secondary: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  // Without a line height, which misaligns the text of a single-line TextInput on iOS.
  input: {
    fontFamily: fonts.regular,
    fontSize: 15,
    padding: 0,
    minWidth: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  tabLabel: { fontFamily: fonts.semiBold, fontSize: 11, lineHeight: 14 },
};

export const shadows = {
  card: { boxShadow: '0 1px 3px rgba(15, 23, 42, 0.05)' },
  raised: { boxShadow: '0 1px 3px rgba(15, 23, 42, 0.14)' },
  floating: { boxShadow: '0 6px 16px rgba(15, 23, 42, 0.22)' },
};

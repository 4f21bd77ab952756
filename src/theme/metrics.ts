import { heightPercentageToDP } from 'react-native-responsive-screen';

export const spacing = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 };

export const radius = { control: 12, card: 16, sheet: 24, pill: 999 };

export const layout = {
  maxContentWidth: 480,
  touchTarget: 44,
  controlHeight: 52,
  headerHeight: 56,
  keyHeight: Math.min(Math.max(heightPercentageToDP(6.4), 44), 62),
  /** Between an icon and its text, and above and below the content of a row. */
  rowGap: 12,
};

/** In milliseconds. */
export const duration = { fast: 200, normal: 300 };

export const opacity = { pressed: 0.6, disabled: 0.4 };

/** Centres a view and limits it to `layout.maxContentWidth`. */
export const contentColumn = {
  width: '100%',
  maxWidth: layout.maxContentWidth,
  alignSelf: 'center',
} as const;

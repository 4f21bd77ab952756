export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'error';

export interface ColorPair {
  foreground: string;
  background: string;
}

/** Colours that are the same in the light and dark themes. */
export const brandColors = {
  gold: '#F0B90B',
  black: '#000000',
  white: '#FFFFFF',
  cardGradient: ['#2B3139', '#0B0E11'],
  cardMuted: '#B7BDC6',
};

export const shadow = '0 8px 24px rgba(0, 0, 0, 0.14)';

const lightColors = {
  page: '#FFFFFF',
  sheet: '#FFFFFF',
  raised: '#F8F8F8',
  fill: '#F2F2F7',
  text: '#1E2329',
  muted: '#666666',
  hairline: '#E5E5EA',
  outline: '#8E8E93',
  primary: brandColors.black,
  onPrimary: brandColors.white,
  accent: brandColors.gold,
  onAccent: brandColors.black,
  link: '#2468B8',
  success: '#02774E',
  warning: '#9A5700',
  error: '#B9253E',
};

export type Colors = typeof lightColors;

const darkColors: Colors = {
  page: '#0B0E11',
  sheet: '#111418',
  raised: '#181A20',
  fill: '#22262D',
  text: '#EAECEF',
  muted: '#B7BDC6',
  hairline: '#2B3139',
  outline: '#6B7482',
  primary: brandColors.gold,
  onPrimary: brandColors.black,
  accent: brandColors.gold,
  onAccent: brandColors.black,
  link: '#7DB4F5',
  success: '#4CD4A0',
  warning: '#F5B759',
  error: '#FF8A9B',
};

export interface Theme {
  isDark: boolean;
  colors: Colors;
  tones: Record<Tone | 'violet', ColorPair>;
}

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  tones: {
    neutral: { foreground: lightColors.text, background: lightColors.fill },
    info: { foreground: lightColors.link, background: '#EEF5FF' },
    success: { foreground: lightColors.success, background: '#E4F4ED' },
    warning: { foreground: lightColors.warning, background: '#FFF4E6' },
    error: { foreground: lightColors.error, background: '#FBEBED' },
    violet: { foreground: '#5B3CC4', background: '#F0ECFD' },
  },
};

export const darkTheme: Theme = {
  isDark: true,
  colors: darkColors,
  tones: {
    neutral: { foreground: darkColors.text, background: darkColors.fill },
    info: { foreground: darkColors.link, background: '#13243A' },
    success: { foreground: darkColors.success, background: '#0F2A21' },
    warning: { foreground: darkColors.warning, background: '#2F2310' },
    error: { foreground: darkColors.error, background: '#35171D' },
    violet: { foreground: '#B9A6FA', background: '#241D3F' },
  },
};

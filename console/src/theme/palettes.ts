import type { PaletteOptions } from '@mui/material';

const GOLD = { main: '#F0B90B', contrastText: '#000000' };

export const lightPalette: PaletteOptions = {
  mode: 'light',
  primary: { main: '#000000', dark: '#2B3139', contrastText: '#FFFFFF' },
  secondary: GOLD,
  background: { default: '#F8F8F8', paper: '#FFFFFF' },
  text: { primary: '#1E2329', secondary: '#666666' },
  divider: '#E5E5EA',
  info: { main: '#2468B8' },
  success: { main: '#02774E' },
  warning: { main: '#9A5700', light: '#FF9500' },
  error: { main: '#B9253E' },
};

export const darkPalette: PaletteOptions = {
  mode: 'dark',
  primary: GOLD,
  secondary: GOLD,
  background: { default: '#0B0E11', paper: '#181A20' },
  text: { primary: '#EAECEF', secondary: '#B7BDC6' },
  divider: '#2B3139',
  info: { main: '#7DB4F5' },
  success: { main: '#4CD4A0' },
  warning: { main: '#F5B759' },
  error: { main: '#FF8A9B' },
};

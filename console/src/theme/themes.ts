import { createTheme, type PaletteOptions, type Theme } from '@mui/material';
import { darkPalette, lightPalette } from './palettes';

const RADIUS = { control: 12, card: 16, dialog: 24 };

function createConsoleTheme(palette: PaletteOptions): Theme {
  return createTheme({
    palette,
    shape: { borderRadius: RADIUS.control },
    typography: {
      fontFamily: 'Inter, sans-serif',
      fontWeightBold: 600,
      h1: { fontSize: '1.75rem', fontWeight: 600, letterSpacing: '-0.02em' },
      h2: { fontSize: '1.0625rem', fontWeight: 600 },
      h4: { fontSize: '1.75rem', fontWeight: 500, letterSpacing: '-0.02em' },
      h6: { fontWeight: 600 },
      body1: { fontSize: '0.9375rem' },
      button: { fontWeight: 600, textTransform: 'none' },
    },
    components: {
      MuiAlert: {
        styleOverrides: {
          action: { flexShrink: 0, alignItems: 'center', paddingTop: 0 },
        },
      },
      MuiButton: {
        defaultProps: { disableElevation: true },
        styleOverrides: {
          root: { flexShrink: 0 },
          sizeMedium: { minHeight: 44, paddingInline: 18 },
          sizeSmall: { minHeight: 34, paddingInline: 12 },
          outlined: { borderColor: palette.divider },
        },
      },
      MuiCard: {
        defaultProps: { variant: 'outlined' },
        styleOverrides: { root: { borderRadius: RADIUS.card } },
      },
      MuiDialog: {
        defaultProps: { fullWidth: true },
        styleOverrides: { paper: { borderRadius: RADIUS.dialog, padding: 8 } },
      },
      MuiDialogActions: {
        styleOverrides: { root: { padding: '8px 24px 16px' } },
      },
      MuiLink: { defaultProps: { color: 'info', underline: 'hover' } },
      MuiPaper: { styleOverrides: { root: { backgroundImage: 'none' } } },
      MuiStack: { defaultProps: { useFlexGap: true } },
      MuiTableCell: {
        styleOverrides: {
          root: { borderColor: palette.divider, padding: '12px 16px' },
          head: { color: palette.text?.secondary, whiteSpace: 'nowrap' },
          body: { 'tr:last-child > &': { borderBottom: 0 } },
        },
      },
      MuiTextField: { defaultProps: { variant: 'outlined', fullWidth: true } },
      MuiTypography: { styleOverrides: { root: { overflowWrap: 'anywhere' } } },
    },
  });
}

export const lightTheme = createConsoleTheme(lightPalette);
export const darkTheme = createConsoleTheme(darkPalette);

import { darkTheme, lightTheme } from './colors';

const MIN_CONTRAST_RATIO = 4.5;
const SURFACES = ['page', 'sheet', 'raised', 'fill'];
const TEXT_COLORS = ['text', 'muted', 'link', 'success', 'warning', 'error'];

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(hex => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio({ foreground, background }) {
  const luminances = [foreground, background].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])(
  'all text in the %s theme has a contrast of 4.5:1',
  (_name, { colors, tones }) => {
    const pairs = [
      ...Object.values(tones),
      { foreground: colors.onPrimary, background: colors.primary },
      { foreground: colors.onAccent, background: colors.accent },
      ...SURFACES.flatMap(surface =>
        TEXT_COLORS.map(text => ({
          foreground: colors[text],
          background: colors[surface],
        })),
      ),
    ];

    expect(
      pairs.filter(pair => getContrastRatio(pair) < MIN_CONTRAST_RATIO),
    ).toEqual([]);
  },
);

import { REGULAR_FONT, SEMIBOLD_FONT } from './pdfFonts';

export type Pdf = PDFKit.PDFDocument;

/** In points, on A4. */
export const PAGE = { margin: 48, contentWidth: 499, contentBottom: 764 };

export const COLORS = {
  text: '#1E2329',
  muted: '#666666',
  hairline: '#E5E5EA',
  raised: '#F8F8F8',
  accent: '#F0B90B',
  link: '#2468B8',
};

export const TEXT_STYLES = {
  wordmark: { font: SEMIBOLD_FONT, size: 22, color: COLORS.text },
  title: { font: SEMIBOLD_FONT, size: 16, color: COLORS.text },
  heading: { font: SEMIBOLD_FONT, size: 12, color: COLORS.text },
  paragraph: { font: REGULAR_FONT, size: 10.5, color: COLORS.text },
  body: { font: REGULAR_FONT, size: 9, color: COLORS.text },
  link: { font: REGULAR_FONT, size: 9, color: COLORS.link },
  caption: { font: REGULAR_FONT, size: 8, color: COLORS.muted },
};
export type TextStyle = keyof typeof TEXT_STYLES;

export function setTextStyle(pdf: Pdf, style: TextStyle, scale = 1): Pdf {
  const { font, size, color } = TEXT_STYLES[style];
  return pdf
    .font(font)
    .fontSize(size * scale)
    .fillColor(color);
}

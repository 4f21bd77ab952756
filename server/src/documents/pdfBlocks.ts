import {
  COLORS,
  PAGE,
  setTextStyle,
  type Pdf,
  type TextStyle,
} from './pdfStyle';
import { drawText } from './pdfText';

// Each function draws at `pdf.y` and moves it below what it drew.

const ROW_PADDING = 6;
const COLUMN_GAP = 8;
export const BLOCK_GAP = 14;
/** The document emits it before `ensureSpace` starts a page. */
export const PAGE_FULL_EVENT = 'pageFull';

export interface Column {
  width: number;
  /** Aligns to the right, and shrinks the text to one line instead of wrapping it. */
  isNumeric?: boolean;
}

export interface Row {
  cells: string[];
  /** A second, smaller line for each cell. */
  captions?: string[];
  style?: TextStyle;
}

export function drawRule(pdf: Pdf): void {
  pdf
    .moveTo(PAGE.margin, pdf.y)
    .lineTo(PAGE.margin + PAGE.contentWidth, pdf.y)
    .lineWidth(0.6)
    .stroke(COLORS.hairline);
}

export function drawParagraph(
  pdf: Pdf,
  text: string,
  style: TextStyle = 'paragraph',
): void {
  pdf.x = PAGE.margin;
  drawText(pdf, text, style, { width: PAGE.contentWidth, lineGap: 3 });
  pdf.moveDown(0.7);
}

/** Draws labelled values in two columns. */
export function drawFields(
  pdf: Pdf,
  fields: { label: string; value: string }[],
): void {
  const width = PAGE.contentWidth / 2;
  const options = { width: width - COLUMN_GAP, lineGap: 2 };
  for (let index = 0; index < fields.length; index += 2) {
    const top = pdf.y;
    let bottom = top;
    fields.slice(index, index + 2).forEach(({ label, value }, columnIndex) => {
      pdf.x = PAGE.margin + columnIndex * width;
      pdf.y = top;
      drawText(pdf, label, 'caption', options);
      drawText(pdf, value, 'paragraph', options);
      bottom = Math.max(bottom, pdf.y);
    });
    pdf.y = bottom + COLUMN_GAP;
  }
  pdf.y += BLOCK_GAP;
}

/** Tabular digits, without the default features for letters, which make shaping five times slower. */
function createNumberFeatures(): PDFKit.Mixins.OpenTypeFeatures[] {
  const features = {
    tnum: true,
    calt: false,
    ccmp: false,
    kern: false,
    mark: false,
    mkmk: false,
  };
  // @ts-expect-error PDFKit passes these to fontkit, whose object form @types/pdfkit omits.
  return features;
}

function drawCellText(
  pdf: Pdf,
  text: string,
  style: TextStyle,
  { width, isNumeric }: Column,
): void {
  const textWidth = width - COLUMN_GAP;
  if (!isNumeric) {
    drawText(pdf, text, style, { width: textWidth });
    return;
  }
  setTextStyle(pdf, style);
  const features = createNumberFeatures();
  const scale = Math.min(1, textWidth / pdf.widthOfString(text, { features }));
  setTextStyle(pdf, style, scale).text(text, {
    width,
    align: 'right',
    features,
  });
}

export function drawCells(
  pdf: Pdf,
  columns: Column[],
  { cells, captions, style = 'body' }: Row,
): void {
  const top = pdf.y + ROW_PADDING;
  let x = PAGE.margin;
  let bottom = top;
  columns.forEach((column, index) => {
    pdf.x = x;
    pdf.y = top;
    if (cells[index]) {
      drawCellText(pdf, cells[index], style, column);
    }
    if (captions?.[index]) {
      pdf.y += 1;
      drawCellText(pdf, captions[index], 'caption', column);
    }
    bottom = Math.max(bottom, pdf.y);
    x += column.width;
  });
  pdf.y = bottom + ROW_PADDING;
}

export function drawTableRow(pdf: Pdf, columns: Column[], row: Row): void {
  drawCells(pdf, columns, row);
  drawRule(pdf);
}

/** Starts a new page unless `height` fits on this one. Returns whether it did. */
export function ensureSpace(pdf: Pdf, height: number): boolean {
  const isPageFull = pdf.y + height > PAGE.contentBottom;
  if (isPageFull) {
    pdf.emit(PAGE_FULL_EVENT);
    pdf.addPage();
  }
  return isPageFull;
}

import { layoutText, type TextRun } from './layoutText';
import { hasGlyphs } from './pdfFonts';
import {
  setTextStyle,
  TEXT_STYLES,
  type Pdf,
  type TextStyle,
} from './pdfStyle';

// PDFKit has no font fallback and no bidirectional layout, so it lays out only what Inter can draw.

/** Inter's ascent, in em. */
const BASELINE_OFFSET = 0.97;

interface TextBox {
  width: number;
  /** Lines that pass it are left out. */
  height?: number;
  lineGap?: number;
}

function layoutLines(
  pdf: Pdf,
  text: string,
  style: TextStyle,
  width: number,
): TextRun[][] {
  return text
    .split('\n')
    .flatMap(paragraph =>
      layoutText(pdf, TEXT_STYLES[style].font, paragraph, width),
    );
}

export function measureTextHeight(
  pdf: Pdf,
  text: string,
  style: TextStyle,
  width: number,
): number {
  const lineHeight = setTextStyle(pdf, style).currentLineHeight(true);
  return hasGlyphs(TEXT_STYLES[style].font, text)
    ? pdf.heightOfString(text, { width })
    : layoutLines(pdf, text, style, width).length * lineHeight;
}

/** Draws text in any script at `pdf.x` and `pdf.y`, and moves `pdf.y` below it. */
export function drawText(
  pdf: Pdf,
  text: string,
  style: TextStyle,
  box: TextBox,
): void {
  const { font, size } = TEXT_STYLES[style];
  setTextStyle(pdf, style);
  if (hasGlyphs(font, text)) {
    pdf.text(text, { ...box, ellipsis: true });
    return;
  }

  const { width, height = Infinity, lineGap = 0 } = box;
  const { x: left, y: top } = pdf;
  const lineHeight = pdf.currentLineHeight(true) + lineGap;
  const lines = layoutLines(pdf, text, style, width).slice(
    0,
    Math.floor(height / lineHeight),
  );
  lines.forEach((runs, lineIndex) => {
    const baseline = top + lineIndex * lineHeight + size * BASELINE_OFFSET;
    let x = left;
    for (const run of runs) {
      pdf.font(run.font).text(run.text, x, baseline, {
        lineBreak: false,
        baseline: 'alphabetic',
      });
      x += run.width;
    }
  });
  setTextStyle(pdf, style);
  pdf.x = left;
  pdf.y = top + lines.length * lineHeight;
}

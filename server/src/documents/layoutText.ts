import createBidi from 'bidi-js';
import { findFont } from './pdfFonts';
import type { Pdf } from './pdfStyle';

const bidi = createBidi();
const wordSegmenter = new Intl.Segmenter('en', { granularity: 'word' });
const graphemeSegmenter = new Intl.Segmenter('en', { granularity: 'grapheme' });

/** Text of one font and one direction, which PDFKit shapes correctly. */
export interface TextRun {
  text: string;
  font: string;
  width: number;
  /** Where the run starts in the whole text. */
  index: number;
}

function formatCodePoints(text: string): string {
  return [...text]
    .map(character => character.codePointAt(0)?.toString(16).padStart(4, '0'))
    .map(code => `[U+${code}]`.toUpperCase())
    .join('');
}

/** Text that no font has is written as its code points, so that nothing is lost. */
function createRun(
  pdf: Pdf,
  preferredFont: string,
  sourceText: string,
  index: number,
): TextRun {
  const matchingFont = findFont(preferredFont, sourceText);
  const text = matchingFont ? sourceText : formatCodePoints(sourceText);
  const font = matchingFont ?? preferredFont;
  return { text, font, width: pdf.font(font).widthOfString(text), index };
}

function splitIntoRuns(
  pdf: Pdf,
  font: string,
  text: string,
  maxWidth: number,
): TextRun[] {
  return [...wordSegmenter.segment(text)].flatMap(({ segment, index }) => {
    const run = createRun(pdf, font, segment, index);
    // Arabic digits read from left to right, but the shaper reverses all Arabic text.
    const hasDigit = /\p{Nd}/u.test(segment);
    if (run.text === segment && run.width <= maxWidth && !hasDigit) {
      return run;
    }
    return [...graphemeSegmenter.segment(segment)].map(grapheme =>
      createRun(pdf, font, grapheme.segment, index + grapheme.index),
    );
  });
}

function wrapRuns(runs: TextRun[], maxWidth: number): TextRun[][] {
  const lines: TextRun[][] = [];
  let lineWidth = Infinity;
  for (const run of runs) {
    const isTrailingSpace = run.text === ' ' && lines.length > 0;
    if (lineWidth + run.width > maxWidth && !isTrailingSpace) {
      lines.push([]);
      lineWidth = 0;
    }
    lines.at(-1)?.push(run);
    lineWidth += run.width;
  }
  return lines;
}

/** Breaks a paragraph into lines of runs, from left to right, at `pdf`'s current font size. */
export function layoutText(
  pdf: Pdf,
  font: string,
  paragraph: string,
  maxWidth: number,
): TextRun[][] {
  const embedding = bidi.getEmbeddingLevels(paragraph, 'ltr');
  const mirrors = bidi.getMirroredCharactersMap(paragraph, embedding.levels);
  const text = paragraph
    .split('')
    .map((character, index) => mirrors.get(index) ?? character)
    .join('');
  const visualOrder = bidi.getReorderedIndices(paragraph, embedding);

  return wrapRuns(splitIntoRuns(pdf, font, text, maxWidth), maxWidth).map(
    runs =>
      runs.toSorted(
        (first, second) =>
          visualOrder.indexOf(first.index) - visualOrder.indexOf(second.index),
      ),
  );
}

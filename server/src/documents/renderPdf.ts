import { buffer } from 'node:stream/consumers';
import type { Locale } from '@orilla/contract/common';
import PDFDocument from 'pdfkit';
import { SHORE_PATH, SUN_PATH } from '../logoPaths';
import { DOCUMENT_TEXT } from './documentText';
import { drawRule, PAGE_FULL_EVENT } from './pdfBlocks';
import { registerSharedFonts } from './pdfFonts';
import { COLORS, PAGE, setTextStyle, type Pdf } from './pdfStyle';
import { drawText } from './pdfText';

const FOOTER_TOP = 782;
const PAGE_NUMBER_WIDTH = 90;
/** Pages wait in memory for the page count, so a long document numbers its early pages without it. */
const MAX_BUFFERED_PAGE_COUNT = 20;

interface PdfFrame {
  title: string;
  locale: Locale;
  holderName: string;
  issuer: string;
  issuedAt: Date;
}

function drawLetterhead(pdf: Pdf, title: string): void {
  pdf
    .save()
    .translate(PAGE.margin - 2, 42)
    .scale(0.7);
  pdf.path(SUN_PATH).fill(COLORS.accent);
  pdf.path(SHORE_PATH).lineWidth(3).lineCap('round').stroke(COLORS.text);
  pdf.restore();
  setTextStyle(pdf, 'wordmark').text('orilla', PAGE.margin + 38, 47);
  setTextStyle(pdf, 'title').text(title, PAGE.margin, 52, {
    width: PAGE.contentWidth,
    align: 'right',
  });
  pdf.rect(PAGE.margin, 88, PAGE.contentWidth, 1.5).fill(COLORS.accent);
  pdf.y = 110;
}

/** Draws the footers of the buffered pages. */
function drawFooters(pdf: Pdf, frame: PdfFrame, pageCount?: number): void {
  const { formatPageNumber } = DOCUMENT_TEXT[frame.locale];
  const { start, count } = pdf.bufferedPageRange();
  const top = FOOTER_TOP + 8;
  // Without a height, text in the bottom margin starts a new page.
  const height = 42;
  for (let pageIndex = start; pageIndex < start + count; pageIndex++) {
    pdf.switchToPage(pageIndex);
    pdf.y = FOOTER_TOP;
    drawRule(pdf);
    pdf.x = PAGE.margin;
    pdf.y = top;
    drawText(
      pdf,
      `${frame.issuer}\n${frame.title} · ${frame.holderName}`,
      'caption',
      { width: PAGE.contentWidth - PAGE_NUMBER_WIDTH, height },
    );
    pdf.text(formatPageNumber(pageIndex + 1, pageCount), PAGE.margin, top, {
      width: PAGE.contentWidth,
      height,
      align: 'right',
    });
  }
}

/** Renders an A4 document with Orilla's letterhead and numbered pages. */
export async function renderPdf(
  frame: PdfFrame,
  drawContent: (pdf: Pdf) => Promise<void>,
): Promise<Buffer> {
  const pdf = new PDFDocument({
    size: 'A4',
    margin: PAGE.margin,
    bufferPages: true,
    lang: frame.locale,
    info: {
      Title: frame.title,
      Author: 'Orilla',
      CreationDate: frame.issuedAt,
    },
  });
  registerSharedFonts(pdf);
  pdf.on(PAGE_FULL_EVENT, () => {
    if (pdf.bufferedPageRange().count >= MAX_BUFFERED_PAGE_COUNT) {
      drawFooters(pdf, frame);
      pdf.flushPages();
    }
  });
  drawLetterhead(pdf, frame.title);
  await drawContent(pdf);
  const { start, count } = pdf.bufferedPageRange();
  drawFooters(pdf, frame, start + count);
  pdf.end();
  return buffer(pdf);
}

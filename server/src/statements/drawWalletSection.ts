import { setImmediate } from 'node:timers/promises';
import { sumDecimals } from '@orilla/contract/amount';
import type { Locale } from '@orilla/contract/common';
import { isStablecoin } from '@orilla/contract/currency';
import type { DocumentFormatter } from '../documents/createDocumentFormatter';
import { DOCUMENT_TEXT } from '../documents/documentText';
import {
  BLOCK_GAP,
  drawCells,
  drawParagraph,
  drawTableRow,
  ensureSpace,
  type Column,
  type Row,
} from '../documents/pdfBlocks';
import { COLORS, PAGE, type Pdf } from '../documents/pdfStyle';
import { measureTextHeight } from '../documents/pdfText';
import type { StatementWallet } from './openStatement';
import type { StatementLine } from './readLines';
import { STATEMENT_TEXT } from './statementText';

const DESCRIPTION_WIDTH = 181;
const LINE_COLUMNS: Column[] = [
  { width: 74 },
  { width: DESCRIPTION_WIDTH },
  { width: 72, isNumeric: true },
  { width: 84, isNumeric: true },
  { width: 88, isNumeric: true },
];
const SUMMARY_COLUMNS = Array<Column>(4).fill({ width: 121, isNumeric: true });
const SUMMARY_HEIGHT = 50;
/** A row's padding and caption, and one more line of its description. */
const ROW_EXTRA_HEIGHT = 34;
/** The heading, the summary, the table's header and one row. */
const MIN_SECTION_HEIGHT = 170;

export interface WalletSection extends StatementWallet {
  lines: StatementLine[];
}

interface Canvas {
  pdf: Pdf;
  locale: Locale;
  formatter: DocumentFormatter;
}

function sumAmounts(lines: StatementLine[]): string {
  return sumDecimals(lines.map(line => line.amount)).toFixed();
}

function formatCaption({
  type,
  description,
  reference,
}: StatementLine): string {
  return type === description ? reference : `${type} · ${reference}`;
}

function drawSummary(
  { pdf, locale, formatter }: Canvas,
  { currency, openingBalance, lines }: WalletSection,
): void {
  const text = STATEMENT_TEXT[locale];
  const amounts = [
    openingBalance,
    sumAmounts(lines.filter(line => !line.amount.startsWith('-'))),
    sumAmounts(lines.filter(line => line.amount.startsWith('-'))),
    lines.at(-1)?.balance ?? openingBalance,
  ];
  const top = pdf.y;
  pdf
    .roundedRect(PAGE.margin, top, PAGE.contentWidth, SUMMARY_HEIGHT, 8)
    .fill(COLORS.raised);
  pdf.y += 6;
  drawCells(pdf, SUMMARY_COLUMNS, {
    style: 'heading',
    // Six decimal places leave no room for the unit, which the heading names.
    cells: amounts.map(amount =>
      formatter.formatAmount(amount, currency, {
        showUnit: !isStablecoin(currency),
      }),
    ),
    captions: [
      text.openingBalance,
      text.moneyIn,
      text.moneyOut,
      text.closingBalance,
    ],
  });
  pdf.y = top + SUMMARY_HEIGHT + 8;
}

async function drawLines(
  { pdf, locale, formatter }: Canvas,
  { currency, lines }: WalletSection,
): Promise<void> {
  const { formatAmount, formatShortDate } = formatter;
  const hasEuroColumn = currency !== 'EUR';
  const text = STATEMENT_TEXT[locale];
  const header: Row = {
    style: 'caption',
    cells: [
      text.date,
      text.description,
      hasEuroColumn ? DOCUMENT_TEXT[locale].euroValue : '',
      `${text.amount} (${currency})`,
      `${text.balance} (${currency})`,
    ],
  };

  drawTableRow(pdf, LINE_COLUMNS, header);
  for (const line of lines) {
    // Shaping a line's text takes milliseconds, so other requests run between lines.
    await setImmediate();
    const descriptionHeight = measureTextHeight(
      pdf,
      line.description,
      'body',
      DESCRIPTION_WIDTH,
    );
    if (ensureSpace(pdf, descriptionHeight + ROW_EXTRA_HEIGHT)) {
      drawTableRow(pdf, LINE_COLUMNS, header);
    }
    drawTableRow(pdf, LINE_COLUMNS, {
      cells: [
        formatShortDate(line.bookedAt),
        line.description,
        hasEuroColumn
          ? formatAmount(line.euroValue, 'EUR', { showSign: true })
          : '',
        formatAmount(line.amount, currency, {
          showUnit: false,
          showSign: true,
        }),
        formatAmount(line.balance, currency, { showUnit: false }),
      ],
      captions: ['', formatCaption(line)],
    });
  }
}

export async function drawWalletSection(
  canvas: Canvas,
  section: WalletSection,
): Promise<void> {
  const { pdf, locale } = canvas;
  ensureSpace(pdf, MIN_SECTION_HEIGHT);
  drawParagraph(
    pdf,
    DOCUMENT_TEXT[locale].wallets[section.currency],
    'heading',
  );
  drawSummary(canvas, section);
  if (section.lines.length > 0) {
    await drawLines(canvas, section);
  } else {
    drawParagraph(pdf, STATEMENT_TEXT[locale].noLines, 'caption');
  }
  pdf.y += 2 * BLOCK_GAP;
}

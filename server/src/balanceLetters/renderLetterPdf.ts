import { groupAccountRef } from '@orilla/contract/accounts/format';
import type { Locale } from '@orilla/contract/common';
import QRCode from 'qrcode';
import type { ServerContext } from '../context';
import { DOCUMENT_TEXT } from '../documents/documentText';
import {
  BLOCK_GAP,
  drawFields,
  drawParagraph,
  drawTableRow,
  ensureSpace,
  type Column,
  type Row,
} from '../documents/pdfBlocks';
import { COLORS, PAGE, setTextStyle, type Pdf } from '../documents/pdfStyle';
import { renderPdf } from '../documents/renderPdf';
import { formatLetter, type FormattedLetter } from './formatLetter';
import { toBalanceLetter } from './letterRecords';
import { LETTER_TEXT } from './letterText';
import type { BalanceLetterRow } from './tables';

const BALANCE_COLUMNS: Column[] = [
  { width: 199 },
  { width: 160, isNumeric: true },
  { width: 140, isNumeric: true },
];
const QR_SIZE = 92;
const CARD_PADDING = 16;

function drawBalances(
  pdf: Pdf,
  locale: Locale,
  { balances, total }: FormattedLetter,
): void {
  const text = { ...DOCUMENT_TEXT[locale], ...LETTER_TEXT[locale] };
  const rows: Row[] = [
    {
      style: 'caption',
      cells: [text.wallet, text.availableBalance, text.euroValue],
    },
    ...balances.map<Row>(({ wallet, amount, euroValue }) => ({
      style: 'paragraph',
      cells: [wallet, amount, euroValue],
    })),
    { style: 'heading', cells: [text.total, '', total] },
  ];
  rows.forEach(row => drawTableRow(pdf, BALANCE_COLUMNS, row));
  pdf.y += BLOCK_GAP;
  drawParagraph(pdf, text.note, 'caption');
  pdf.y += BLOCK_GAP;
}

async function drawVerificationCard(
  pdf: Pdf,
  locale: Locale,
  url: string,
  expiryDate: string,
): Promise<void> {
  const text = LETTER_TEXT[locale];
  const height = QR_SIZE + 2 * CARD_PADDING;
  pdf.y += BLOCK_GAP;
  ensureSpace(pdf, height);
  pdf
    .roundedRect(PAGE.margin, pdf.y, PAGE.contentWidth, height, 10)
    .lineWidth(1)
    .stroke(COLORS.hairline);

  const top = pdf.y + CARD_PADDING;
  const qrImage = await QRCode.toBuffer(url, { margin: 0, scale: 12 });
  pdf.image(qrImage, PAGE.margin + CARD_PADDING, top, { width: QR_SIZE });

  const indent = QR_SIZE + 2 * CARD_PADDING;
  const width = PAGE.contentWidth - indent - CARD_PADDING;
  const options = { width, lineGap: 2, paragraphGap: 6 };
  setTextStyle(pdf, 'heading').text(
    text.verifyHeading,
    PAGE.margin + indent,
    top + 6,
    options,
  );
  setTextStyle(pdf, 'body').text(text.formatVerifyMessage(expiryDate), options);
  setTextStyle(pdf, 'link').text(url, { ...options, link: url });
}

export async function renderLetterPdf(
  { database, settings }: ServerContext,
  row: BalanceLetterRow,
): Promise<Buffer> {
  const { locale } = row;
  const { url } = toBalanceLetter(settings, row);
  const letter = await formatLetter(database, row, locale);
  const text = { ...DOCUMENT_TEXT[locale], ...LETTER_TEXT[locale] };

  const fields = [
    { label: text.holder, value: letter.name },
    { label: text.reference, value: letter.reference },
    { label: text.residence, value: letter.residence },
    { label: text.issuedAt, value: letter.issuedAt },
  ];
  if (row.iban) {
    const value = groupAccountRef({ kind: 'iban', accountRef: row.iban });
    fields.push({ label: 'IBAN', value });
  }

  const frame = {
    title: text.title,
    locale,
    holderName: letter.name,
    issuer: settings.DOCUMENT_ISSUER,
    issuedAt: row.createdAt,
  };
  return renderPdf(frame, async pdf => {
    drawFields(pdf, fields);
    drawParagraph(pdf, text.salutation, 'heading');
    drawParagraph(pdf, text.formatConfirmation(letter));
    drawBalances(pdf, locale, letter);
    drawParagraph(pdf, text.closing);
    await drawVerificationCard(pdf, locale, url, letter.expiryDate);
  });
}

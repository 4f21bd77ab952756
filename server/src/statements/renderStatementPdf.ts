import { groupAccountRef } from '@orilla/contract/accounts/format';
import { getCountryName } from '@orilla/contract/countryNames';
import { ApiError } from '@orilla/contract/errors';
import { MAX_PDF_LINE_COUNT } from '@orilla/contract/statements';
import type { ServerContext } from '../context';
import type { Database } from '../database/tables';
import { createDocumentFormatter } from '../documents/createDocumentFormatter';
import { DOCUMENT_TEXT } from '../documents/documentText';
import { drawFields, drawParagraph, ensureSpace } from '../documents/pdfBlocks';
import { renderPdf } from '../documents/renderPdf';
import { findActiveIban } from '../iban/findActiveIban';
import { getProfileRow } from '../profiles/getProfile';
import { drawWalletSection, type WalletSection } from './drawWalletSection';
import type { Statement } from './openStatement';
import { readLines } from './readLines';
import { STATEMENT_TEXT } from './statementText';

const NOTE_HEIGHT = 26;

async function readSections(
  database: Database,
  statement: Statement,
): Promise<WalletSection[]> {
  const sections: WalletSection[] = [];
  let lineCount = 0;
  for (const wallet of statement.wallets) {
    const section: WalletSection = { ...wallet, lines: [] };
    for await (const lines of readLines(database, statement, wallet)) {
      lineCount += lines.length;
      if (lineCount > MAX_PDF_LINE_COUNT) {
        throw new ApiError(
          'statement_too_long',
          `A PDF holds at most ${MAX_PDF_LINE_COUNT} lines; request a shorter period or CSV`,
        );
      }
      section.lines.push(...lines);
    }
    sections.push(section);
  }
  return sections;
}

export async function renderStatementPdf(
  { database, settings }: ServerContext,
  statement: Statement,
): Promise<Buffer> {
  const { profileId, locale, from, to, issuedAt } = statement;
  const sections = await readSections(database, statement);
  const profile = await getProfileRow(database, profileId);
  const iban = await findActiveIban(database, profileId);
  const text = { ...DOCUMENT_TEXT[locale], ...STATEMENT_TEXT[locale] };
  const formatter = createDocumentFormatter(
    statement,
    profile.residenceCountry,
  );

  const fields = [
    {
      label:
        profile.kycStatus === 'approved' ? text.holder : text.unverifiedHolder,
      value: profile.fullName,
    },
    {
      label: text.period,
      value: [from, to].map(formatter.formatCalendarDate).join(' – '),
    },
    {
      label: text.residence,
      value: getCountryName(profile.residenceCountry, locale),
    },
    { label: text.issuedAt, value: formatter.formatDateTime(issuedAt) },
  ];
  if (iban && sections.some(section => section.currency === 'EUR')) {
    fields.push(
      {
        label: 'IBAN',
        value: groupAccountRef({ kind: 'iban', accountRef: iban.iban }),
      },
      { label: 'BIC', value: iban.bic },
    );
  }

  const frame = {
    title: text.title,
    locale,
    holderName: profile.fullName,
    issuer: settings.DOCUMENT_ISSUER,
    issuedAt,
  };
  return renderPdf(frame, async pdf => {
    drawFields(pdf, fields);
    for (const section of sections) {
      await drawWalletSection({ pdf, locale, formatter }, section);
    }
    ensureSpace(pdf, NOTE_HEIGHT);
    drawParagraph(pdf, text.formatNote(statement.timeZone), 'caption');
  });
}

import { stringify } from 'csv-stringify/sync';
import type { Database } from '../database/tables';
import { DOCUMENT_TEXT } from '../documents/documentText';
import type { Statement } from './openStatement';
import { readLines } from './readLines';
import { STATEMENT_TEXT } from './statementText';

const COLUMNS = [
  'date',
  'type',
  'description',
  'reference',
  'currency',
  'amount',
  'balance',
  'euroValue',
] as const;

type CsvRecord = Partial<Record<(typeof COLUMNS)[number], string | null>>;

// A spreadsheet in a region with decimal commas also starts a cell after a semicolon.
const FORMULA_START_PATTERN = /(^|;)(?=[ "]*[=+\-@＝＋－＠])/g;

/** The library's `escape_formulas` would also turn negative amounts into text. */
function escapeFormulas(text: string): string {
  return text.replace(FORMULA_START_PATTERN, "$1'");
}

function toCsv(records: CsvRecord[], { bom = false } = {}): string {
  return stringify(records, {
    bom,
    columns: COLUMNS,
    record_delimiter: 'windows',
  });
}

export async function* streamCsv(
  database: Database,
  statement: Statement,
): AsyncGenerator<string> {
  const { locale, timeZone, from, to } = statement;
  const text = { ...DOCUMENT_TEXT[locale], ...STATEMENT_TEXT[locale] };
  // Swedish dates are ISO 8601: `2027-01-08 14:05:00`.
  const dateFormat = new Intl.DateTimeFormat('sv', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'medium',
  });

  // Excel needs the byte order mark to read UTF-8.
  yield toCsv([text], { bom: true });
  for (const wallet of statement.wallets) {
    const { currency } = wallet;
    let balance = wallet.openingBalance;
    yield toCsv([{ date: from, type: text.openingBalance, currency, balance }]);
    for await (const lines of readLines(database, statement, wallet)) {
      yield toCsv(
        lines.map(line => ({
          ...line,
          currency,
          date: dateFormat.format(line.bookedAt),
          description: escapeFormulas(line.description),
        })),
      );
      balance = lines.at(-1)?.balance ?? balance;
    }
    yield toCsv([{ date: to, type: text.closingBalance, currency, balance }]);
  }
}

import { sumDecimals, type Decimal } from '@orilla/contract/amount';
import type { Entry } from './readEntry';
import {
  findIdentifier,
  normalizeAccount,
  readDate,
  readDecimal,
  readIdentifier,
  requireMoney,
  type Money,
} from './values';
import {
  createFileError,
  findElement,
  findElements,
  findText,
  getText,
  requireElement,
  type XmlElement,
} from './xml';

interface Balance extends Money {
  date: string;
}

/** A statement of a camt.053, or a notification of a camt.054. */
export interface Statement {
  id: string;
  pageNumber?: string;
  account: string;
  openingBalance?: Balance;
  closingBalance?: Balance;
  entries: Entry[];
}

export function sumAmounts(items: Pick<Money, 'amount'>[]): Decimal {
  return sumDecimals(items.map(item => item.amount));
}

export function isDebit({ amount }: Pick<Money, 'amount'>): boolean {
  return amount.startsWith('-');
}

/** Ignores the intermediate balances between the pages of a long statement. */
function findBalance(
  statement: XmlElement,
  typeCodes: string[],
): Balance | undefined {
  const balance = findElements(statement, 'Bal').find(
    candidate =>
      typeCodes.includes(findText(candidate, 'Tp/CdOrPrtry/Cd') ?? '') &&
      findText(candidate, 'Tp/SubTp/Cd') !== 'INTM',
  );
  return (
    balance && {
      ...requireMoney(balance),
      date: readDate(requireElement(balance, 'Dt')),
    }
  );
}

function assertSummaryMatches(statement: XmlElement, entries: Entry[]): void {
  const credits = entries.filter(entry => !isDebit(entry));
  const debits = entries.filter(isDebit);
  const actualValues = {
    'TtlNtries/NbOfNtries': String(entries.length),
    'TtlNtries/Sum': sumAmounts(credits).minus(sumAmounts(debits)).toFixed(),
    'TtlCdtNtries/NbOfNtries': String(credits.length),
    'TtlCdtNtries/Sum': sumAmounts(credits).toFixed(),
    'TtlDbtNtries/NbOfNtries': String(debits.length),
    'TtlDbtNtries/Sum': sumAmounts(debits).abs().toFixed(),
  };
  for (const [path, actual] of Object.entries(actualValues)) {
    const declared = findElement(statement, `TxsSummry/${path}`);
    if (declared && !readDecimal(declared).eq(actual)) {
      throw createFileError(
        `<${path}> is ${getText(declared)}, but the entries add up to ${actual}`,
        declared.line,
      );
    }
  }
}

export function readStatement(
  statement: XmlElement,
  entries: Entry[],
): Statement {
  assertSummaryMatches(statement, entries);
  const account = requireElement(statement, 'Acct/Id/IBAN', 'Acct/Id/Othr/Id');
  return {
    id: readIdentifier(requireElement(statement, 'Id')),
    pageNumber: findIdentifier(statement, 'StmtPgntn/PgNb'),
    account: normalizeAccount(readIdentifier(account)),
    openingBalance: findBalance(statement, ['OPBD', 'PRCD']),
    closingBalance: findBalance(statement, ['CLBD']),
    entries,
  };
}

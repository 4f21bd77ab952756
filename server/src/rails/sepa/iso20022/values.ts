import { Decimal, MAX_INTEGER_DIGITS } from '@orilla/contract/amount';
import { z } from 'zod';
import {
  createFileError,
  findElement,
  findText,
  getText,
  requireElement,
  type XmlElement,
} from './xml';

const DECIMAL_PATTERN = new RegExp(
  `^(\\d{1,${MAX_INTEGER_DIGITS}}(\\.\\d{0,17})?|\\.\\d{1,17})$`,
);
const DATE_LENGTH = 'YYYY-MM-DD'.length;
/** The schemas allow 35 characters, which not every bank observes. */
const MAX_IDENTIFIER_LENGTH = 140;
// PostgreSQL has no year zero.
const dateSchema = z.iso.date().refine(date => !date.startsWith('0000'));

export interface Money {
  currency: string;
  /** Without leading or trailing zeros, and negative for a debit. */
  amount: string;
}

function rejectValue(element: XmlElement, expected: string): never {
  const value = getText(element).slice(0, MAX_IDENTIFIER_LENGTH);
  throw createFileError(
    `<${element.name}> is "${value}", expected ${expected}`,
    element.line,
  );
}

export function readDecimal(element: XmlElement): Decimal {
  const text = getText(element);
  if (!DECIMAL_PATTERN.test(text)) {
    rejectValue(element, 'an unsigned number such as 1234.50');
  }
  return new Decimal(text);
}

export function readCode<Code extends string>(
  element: XmlElement,
  codes: Code[],
): Code {
  const text = getText(element);
  return (
    codes.find(code => code === text) ??
    rejectValue(element, codes.join(' or '))
  );
}

export function readMoney(
  amountElement: XmlElement,
  indicatorElement: XmlElement,
): Money {
  const { currency = '', name, line } = amountElement;
  if (!/^[A-Z]{3}$/.test(currency)) {
    throw createFileError(`<${name}> needs a currency such as Ccy="EUR"`, line);
  }
  const amount = readDecimal(amountElement);
  const isDebit = readCode(indicatorElement, ['CRDT', 'DBIT']) === 'DBIT';
  return { currency, amount: (isDebit ? amount.neg() : amount).toFixed() };
}

/** Reads the amount of an entry or a balance. */
export function requireMoney(parent: XmlElement): Money {
  return readMoney(
    requireElement(parent, 'Amt'),
    requireElement(parent, 'CdtDbtInd'),
  );
}

/** Reads a date-or-time choice as the bank's calendar date. */
export function readDate(choice: XmlElement): string {
  const element = requireElement(choice, 'Dt', 'DtTm');
  const date = getText(element).slice(0, DATE_LENGTH);
  return dateSchema.safeParse(date).data ?? rejectValue(element, 'YYYY-MM-DD');
}

export function readIdentifier(element: XmlElement): string {
  const text = getText(element);
  if (text.length > MAX_IDENTIFIER_LENGTH) {
    rejectValue(element, `at most ${MAX_IDENTIFIER_LENGTH} characters`);
  }
  return text;
}

/** Returns undefined for the placeholders that banks write when there is no identifier. */
export function findIdentifier(
  parent: XmlElement,
  ...paths: string[]
): string | undefined {
  const element = findElement(parent, ...paths);
  const identifier = element ? readIdentifier(element) : '';
  return ['', 'NOTPROVIDED', 'NONREF'].includes(identifier)
    ? undefined
    : identifier;
}

export function normalizeAccount(text: string): string {
  return text.replace(/\s/g, '').toUpperCase();
}

export function findIban(
  parent: XmlElement,
  accountPath: string,
): string | undefined {
  const text = findText(parent, `${accountPath}/Id/IBAN`);
  return text && normalizeAccount(text);
}

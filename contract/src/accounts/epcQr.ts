import { amountSchema, toAmountString } from '../amount';
import { normalizePastedText } from '../text';
import { rejectAccount, type ParsedAccount } from './account';
import { parseIban } from './iban';

const HEADER_PATTERN = /^BCD\s+00[12]\s+\d\s+(?:SCT|INST)\s/;
const AMOUNT_PATTERN = /^(?:EUR(\d{1,9}(?:\.\d{1,2})?)?)?$/;
const LINE_BREAK_PATTERN = /\r\n?|\n/;
const NAME_LINE_INDEX = 5;

export function isEpcQr(text: string): boolean {
  return HEADER_PATTERN.test(text) && LINE_BREAK_PATTERN.test(text);
}

/** Parses the EPC069-12 QR code that European invoices and banking apps show. */
export function parseEpcQr(text: string): ParsedAccount {
  const [name, iban = '', amountLine = ''] = text
    .split(LINE_BREAK_PATTERN)
    .slice(NAME_LINE_INDEX)
    .map(normalizePastedText);
  const payee = parseIban(iban.replace(/ /g, ''));
  if (payee.status === 'invalid') {
    return payee;
  }
  const amountMatch = AMOUNT_PATTERN.exec(amountLine);
  if (!amountMatch) {
    return rejectAccount('invalid_payment_request');
  }
  // A missing or zero amount leaves the choice to the payer.
  const amount = amountSchema.safeParse(amountMatch[1]).data;
  return {
    ...payee,
    name,
    currency: 'EUR',
    amount: amount && toAmountString(amount, 'EUR'),
  };
}

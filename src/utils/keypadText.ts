import { MAX_INTEGER_DIGITS } from '@orilla/contract/amount';
import { DECIMAL_PLACES, type Currency } from '@orilla/contract/currency';

// Keypad text is an unsigned decimal that may be unfinished, such as `0` or `12.`.

export const EMPTY_KEYPAD_TEXT = '0';

export function truncateFraction(text: string, currency: Currency): string {
  const pointIndex = text.indexOf('.');
  return pointIndex === -1
    ? text
    : text.slice(0, pointIndex + 1 + DECIMAL_PLACES[currency]);
}

export function appendDigit(text: string, digit: string): string {
  if (text === EMPTY_KEYPAD_TEXT) {
    return digit;
  }
  return text.includes('.') || text.length < MAX_INTEGER_DIGITS
    ? text + digit
    : text;
}

export function appendDecimalPoint(text: string): string {
  return text.includes('.') ? text : `${text}.`;
}

export function deleteLastCharacter(text: string): string {
  return text.slice(0, -1) || EMPTY_KEYPAD_TEXT;
}

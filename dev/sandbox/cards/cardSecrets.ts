import { CARD_PROGRAMS } from '@orilla/contract/cardPrograms';
import type { Card, CardDetails, CardPin } from '@orilla/contract/cards';
import { deriveDigits } from '../accountNumbers';

/** The prefixes of the networks' well-known test numbers. */
const TEST_PREFIXES = { VISA: '41111111', Mastercard: '55555555' };

function computeLuhnDigit(payload: string): number {
  const sum = [...payload].reverse().reduce((total, digit, index) => {
    const value = Number(digit) * (index % 2 === 0 ? 2 : 1);
    return total + (value > 9 ? value - 9 : value);
  }, 0);
  return (10 - (sum % 10)) % 10;
}

/** Derived from the card's id, because the sandbox shares the server's database. */
export function deriveCardSecrets({
  id,
  program,
}: Pick<Card, 'id' | 'program'>): CardDetails & CardPin {
  const payload =
    TEST_PREFIXES[CARD_PROGRAMS[program].network] +
    deriveDigits(`number/${id}`, 7);
  return {
    number: payload + computeLuhnDigit(payload),
    cvv: deriveDigits(`cvv/${id}`, 3),
    pin: deriveDigits(`pin/${id}`, 4),
  };
}

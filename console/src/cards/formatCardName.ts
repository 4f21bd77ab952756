import type { CardProgram } from '@orilla/contract/cardPrograms';
import type { Card } from '@orilla/contract/cards';

const PROGRAM_NAMES: Record<CardProgram, string> = {
  EU_VISA: 'VISA Europe',
  AR_VISA: 'VISA Argentina',
  PE_MC: 'Mastercard Peru',
};

export function formatCardName({
  program,
  last4,
}: Pick<Card, 'program' | 'last4'>): string {
  return last4
    ? `${PROGRAM_NAMES[program]} ···· ${last4}`
    : PROGRAM_NAMES[program];
}

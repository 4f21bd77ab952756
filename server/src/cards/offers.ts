import {
  CARD_PROGRAMS,
  cardProgramSchema,
  type CardCondition,
} from '@orilla/contract/cardPrograms';
import type { CardOffer } from '@orilla/contract/cards';
import type { Database } from '../database/tables';
import { findActiveIban } from '../iban/findActiveIban';
import type { Account } from '../ledger/account';

export async function listOffers(
  database: Database,
  account: Account,
): Promise<CardOffer[]> {
  const iban = await findActiveIban(database, account.profileId);
  return cardProgramSchema.options.map(program => {
    const { conditions, currency } = CARD_PROGRAMS[program];
    const isMet: Record<CardCondition, boolean> = {
      identity: account.kycStatus === 'approved',
      iban: iban !== undefined,
      wallet: account.wallets[currency].restriction === undefined,
    };
    return {
      program,
      unmetConditions: conditions.filter(condition => !isMet[condition]),
    };
  });
}

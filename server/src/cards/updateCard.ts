import { CARD_PROGRAMS } from '@orilla/contract/cardPrograms';
import { isLooseningControls, type CardChanges } from '@orilla/contract/cards';
import { ApiError } from '@orilla/contract/errors';
import { getAccount } from '../ledger/account';
import { assertValidPrecision } from '../ledger/amounts';
import type { Ledger } from '../ledger/withLedger';
import { assertCardStatus, updateCardRow } from './cardRecords';
import { getFunding } from './getFunding';
import type { CardRow } from './tables';

export async function updateCard(
  ledger: Ledger,
  card: CardRow,
  changes: CardChanges,
  { isConfirmed }: { isConfirmed: boolean },
): Promise<CardRow> {
  const { monthlyLimit, fundingWalletId = card.fundingWalletId } = changes;
  assertCardStatus(card, ['ordered', 'shipped', 'active', 'frozen']);
  if (monthlyLimit) {
    assertValidPrecision(monthlyLimit, CARD_PROGRAMS[card.program].currency);
  }
  if (!isConfirmed && isLooseningControls(card, changes)) {
    throw new ApiError(
      'forbidden',
      '"confirmation" is required to loosen the controls of a card',
    );
  }
  const account = await getAccount(ledger, card.profileId);
  return updateCardRow(ledger, card, {
    ...changes,
    ...getFunding(account, fundingWalletId),
  });
}

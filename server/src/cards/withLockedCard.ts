import type { Card } from '@orilla/contract/cards';
import type { ServerContext } from '../context';
import { withLedger, type Ledger } from '../ledger/withLedger';
import { getCardRow, toCard } from './cardRecords';
import type { CardRow } from './tables';

export type CardOperation = (ledger: Ledger, card: CardRow) => Promise<CardRow>;

/** Runs `operation` on a holder's card under the holder's lock, and returns the changed card. */
export async function withLockedCard(
  context: ServerContext,
  profileId: string,
  cardId: string,
  operation: CardOperation,
): Promise<Card> {
  const row = await withLedger(context, [profileId], async ledger =>
    operation(ledger, await getCardRow(ledger.database, profileId, cardId)),
  );
  return toCard(context, row);
}

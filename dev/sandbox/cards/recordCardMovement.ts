import type { AmountMessage } from '@orilla/contract/partner/cards';
import type { Database } from '../../../server/src/database/tables';
import { negateAmount } from '../../../server/src/ledger/journal';
import { recordMovement } from '../balances/railMovements';
import type { EventRequest } from './contract';

/** Books an event that was not declined on the settlement account. Holds move no money. */
export async function recordCardMovement(
  database: Database,
  kind: EventRequest['kind'],
  { id, purchaseId, channel, billingAmount, billingCurrency }: AmountMessage,
): Promise<void> {
  const movement = {
    rail: 'cards',
    key: `${purchaseId}:${id}`,
    currency: billingCurrency,
  };
  const isCash = channel === 'atm';
  if (kind === 'clearing' || kind === 'cash_withdrawal') {
    await recordMovement(database, {
      ...movement,
      amount: negateAmount(billingAmount),
    });
  } else if (kind === 'refund' || (isCash && kind === 'partial_reversal')) {
    await recordMovement(database, { ...movement, amount: billingAmount });
  } else if (isCash && kind === 'reversal') {
    await database
      .deleteFrom('sandbox.railMovements')
      .where('key', '^@', purchaseId)
      .execute();
  }
}

import { ApiError } from '@orilla/contract/errors';
import {
  depositReceivedEvent,
  type CheckoutRequest,
} from '@orilla/contract/partner/deposits';
import type { Database } from '../../../server/src/database/tables';
import { DEFAULT_RAILS, recordMovement } from '../balances/railMovements';
import { enqueuePartnerEvent } from '../partner/partnerEvents';
import type { CheckoutResult } from './contract';

interface StoredCheckout extends CheckoutRequest {
  holderName: string;
  result: CheckoutResult | null;
}

export function getCheckout(
  database: Database,
  id: string,
): Promise<StoredCheckout> {
  return database
    .selectFrom('sandbox.checkouts as checkout')
    .innerJoin(
      'sandbox.localAccounts as account',
      'account.accountRef',
      'checkout.accountRef',
    )
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(
      () => new ApiError('not_found', `No checkout has the id ${id}`),
    );
}

/** Returns the URL that takes the payer back to the app. */
export async function finishCheckout(
  database: Database,
  id: string,
  result: CheckoutResult,
): Promise<string> {
  await database.transaction().execute(async transaction => {
    const deposit = await transaction
      .updateTable('sandbox.checkouts')
      .set({ result })
      .where('id', '=', id)
      .where('result', 'is', null)
      .returning(['id', 'accountRef', 'currency', 'amount'])
      .executeTakeFirst();
    if (deposit && result === 'paid') {
      await recordMovement(transaction, {
        ...deposit,
        rail: DEFAULT_RAILS[deposit.currency],
        key: id,
      });
      await enqueuePartnerEvent(transaction, depositReceivedEvent, {
        ...deposit,
        senderName: null,
      });
    }
  });
  const checkout = await getCheckout(database, id);
  return `${checkout.returnUrl}?result=${checkout.result}`;
}

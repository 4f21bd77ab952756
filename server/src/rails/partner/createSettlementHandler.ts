import type { PartnerEvent } from '@orilla/contract/partner/event';
import type { Database } from '../../database/tables';
import { getTransactionRow } from '../../ledger/posting';
import type { PaymentOutcome } from '../../outgoing/OutgoingKind';
import { applyPaymentOutcome } from '../../outgoing/settleOutgoingPayment';
import {
  definePartnerEventHandler,
  type PartnerEventHandler,
} from './PartnerEventHandler';

/** Applies the outcome in `event` to an outgoing payment, unless a rail outside `railNames` carries it. */
export function createSettlementHandler(
  event: PartnerEvent<{ id: string; outcome: PaymentOutcome }>,
  railNames: string[],
): PartnerEventHandler {
  const selectPayment = (database: Database, id: string) =>
    database
      .selectFrom('outgoingPayments')
      .selectAll()
      .where('id', '=', id)
      .where('rail', 'in', railNames);

  return definePartnerEventHandler({
    event,
    async findProfileId(database, { id }) {
      const payment = await selectPayment(database, id).executeTakeFirst();
      return payment?.profileId;
    },
    async apply(ledger, _profileId, { id, outcome }) {
      const payment = await selectPayment(
        ledger.database,
        id,
      ).executeTakeFirstOrThrow();
      const transaction = await getTransactionRow(ledger, id);
      await applyPaymentOutcome(ledger, { payment, transaction }, outcome);
    },
  });
}

import { payoutSettledEvent } from '@orilla/contract/partner/payouts';
import type { Database } from '../../database/tables';
import { getTransactionRow } from '../../ledger/posting';
import { applyPaymentOutcome } from '../../outgoing/settleOutgoingPayment';
import { definePartnerEventHandler } from './PartnerEventHandler';

/** The partner cannot settle a payment that another rail carries. */
function selectPartnerPayment(database: Database, paymentId: string) {
  return database
    .selectFrom('outgoingPayments')
    .selectAll()
    .where('id', '=', paymentId)
    .where('rail', 'in', ['AR', 'PE']);
}

export const payoutSettledHandler = definePartnerEventHandler({
  event: payoutSettledEvent,
  async findProfileId(database, { id }) {
    const payment = await selectPartnerPayment(database, id).executeTakeFirst();
    return payment?.profileId;
  },
  async apply(ledger, _profileId, { id, outcome }) {
    const payment = await selectPartnerPayment(
      ledger.database,
      id,
    ).executeTakeFirstOrThrow();
    const transaction = await getTransactionRow(ledger, id);
    await applyPaymentOutcome(ledger, { payment, transaction }, outcome);
  },
});

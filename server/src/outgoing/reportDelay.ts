import type { Locale } from '@orilla/contract/common';
import { getAccount } from '../ledger/account';
import type { TransactionRow } from '../ledger/tables';
import type { Ledger } from '../ledger/withLedger';
import { sendTransactionNotice } from '../notices/moneyNotices';
import { openTicket } from '../tickets/openTicket';

const TICKET_MESSAGES: Record<Locale, string> = {
  en: 'This payment is taking longer than usual, so we’re looking into it. Please don’t send it again: it will either arrive or return to your wallet. We’ll write here as soon as we know more.',
  es: 'Este pago está tardando más de lo habitual y ya lo estamos revisando. No vuelvas a enviarlo: llegará a destino o volverá a tu billetera. Te escribiremos aquí en cuanto sepamos más.',
};

/** Opens a ticket about an overdue payment, and tells its holder. */
export async function reportDelay(
  ledger: Ledger,
  transaction: TransactionRow,
): Promise<void> {
  const { id, profileId } = transaction;
  const { locale } = await getAccount(ledger, profileId);
  await openTicket(ledger, profileId, {
    topic: 'payment',
    author: 'agent',
    message: TICKET_MESSAGES[locale],
    linkedTransactionId: id,
  });
  await sendTransactionNotice(ledger, 'payment_delayed', transaction);
}

import { toAmountString } from '@orilla/contract/amount';
import type { PaymentRequest } from '@orilla/contract/paymentRequests';
import type { ServerContext } from '../context';
import { buildLinkUrl } from '../publicPages/linkTokens';
import type { PaymentRequestRow } from './tables';

export const REQUEST_PAGE_PATH = '/pay';

function getStatus(
  row: PaymentRequestRow,
  isExpired: boolean,
): PaymentRequest['status'] {
  if (row.transactionId) {
    return 'paid';
  }
  if (row.revokedAt) {
    return 'cancelled';
  }
  return isExpired ? 'expired' : 'open';
}

export function toPaymentRequest(
  { settings, clock }: ServerContext,
  row: PaymentRequestRow,
): PaymentRequest {
  const isExpired = row.expiresAt <= clock.now();
  const hasLink = !row.revokedAt && !isExpired;
  return {
    id: row.id,
    status: getStatus(row, isExpired),
    currency: row.currency,
    network: row.network,
    amount: toAmountString(row.amount, row.currency),
    note: row.note,
    url: hasLink ? buildLinkUrl(settings, REQUEST_PAGE_PATH, row.id) : null,
    transactionId: row.transactionId,
    createdAt: row.createdAt.toISOString(),
    expiresAt: row.expiresAt.toISOString(),
  };
}

import type { Transaction } from '@orilla/contract/transactions';

export function isOutgoing({ amount }: Transaction): boolean {
  return amount.startsWith('-');
}

export function isExchange({ type }: Transaction): boolean {
  return type === 'exchange_out' || type === 'exchange_in';
}

export function isCardSpending({ type }: Transaction): boolean {
  return type === 'card_payment' || type === 'atm';
}

/** Whether the transaction ended with no net effect on the balance. */
export function isVoided({ status }: Transaction): boolean {
  return status === 'failed' || status === 'reversed';
}

/** The status in the holder's terms, which tell a queued deposit and a declined card apart. */
export function getDisplayStatus({
  status,
  queued,
  failureReason,
}: Transaction): Transaction['status'] | 'queued' | 'declined' {
  if (queued) {
    return 'queued';
  }
  return failureReason === 'card_declined' ? 'declined' : status;
}

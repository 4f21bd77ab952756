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

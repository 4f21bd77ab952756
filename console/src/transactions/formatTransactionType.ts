import type { TransactionType } from '@orilla/contract/transactions';
import { formatEnumValue } from '../format';

const LABELS: Partial<Record<TransactionType, string>> = {
  atm: 'Cash withdrawal',
  bill: 'Bill payment',
  topup: 'Top-up',
};

export function formatTransactionType(type: TransactionType): string {
  return LABELS[type] ?? formatEnumValue(type);
}

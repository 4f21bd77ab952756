import { BILL_CURRENCIES, isBillCountry } from '@orilla/contract/billers';
import type { FlowCategory } from '@orilla/contract/monthlyTotals';
import type { TransactionRow } from '../ledger/tables';

/** Returns null for a transaction that no monthly total counts. */
export function getFlowCategory(
  { type, currency }: Pick<TransactionRow, 'type' | 'currency'>,
  homeCountry: string,
): FlowCategory | null {
  switch (type) {
    case 'deposit':
    case 'transfer_in':
      return 'received';
    case 'card_payment':
    case 'atm':
    case 'refund':
      return 'spent';
    case 'bill':
    case 'topup':
      return 'sentHome';
    case 'transfer_out':
    case 'withdrawal': {
      const isSentHome = isBillCountry(homeCountry)
        ? currency === BILL_CURRENCIES[homeCountry]
        : type === 'transfer_out';
      return isSentHome ? 'sentHome' : 'spent';
    }
    case 'exchange_out':
    case 'exchange_in':
    case 'adjustment':
      return null;
  }
}

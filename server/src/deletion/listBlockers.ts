import { Decimal, toAmountString } from '@orilla/contract/amount';
import { CURRENCIES } from '@orilla/contract/currency';
import type { DeletionBlocker } from '@orilla/contract/deletion';
import { listCardRows } from '../cards/cardRecords';
import {
  getAccount,
  getAvailableBalance,
  type WalletState,
} from '../ledger/account';
import type { Ledger } from '../ledger/withLedger';
import { listPayoutMethods } from '../payouts/payoutMethods';
import {
  getEuroValue,
  getLastKnownPrices,
  type Prices,
} from '../rates/getPrices';
import { listTransactions } from '../transactions/listTransactions';

type BlockerContext = Pick<Ledger, 'database' | 'now' | 'rails' | 'settings'>;

const EURO_CENT = new Decimal('0.01');
const MAX_LISTED_TRANSACTIONS = 20;

export function findWalletBlocker(
  context: BlockerContext,
  prices: Prices,
  wallet: WalletState,
): DeletionBlocker | undefined {
  const { currency } = wallet;
  const balance = getAvailableBalance(wallet);
  const amount = toAmountString(balance.abs(), currency);
  if (balance.eq('0')) {
    return undefined;
  }
  if (balance.lt('0')) {
    return { kind: 'debt', currency, amount };
  }
  return {
    kind: 'balance',
    currency,
    amount,
    isWithdrawable: listPayoutMethods(context).some(
      method =>
        method.currency === currency && balance.gte(method.minimumAmount),
    ),
    // Without a price, no balance is known to be worthless.
    isExchangeable:
      !prices[currency] ||
      EURO_CENT.lte(getEuroValue(prices, currency, amount)),
  };
}

/** Held money belongs to a pending transaction, which is listed in its place. */
export async function listBlockers(
  context: BlockerContext,
  profileId: string,
): Promise<DeletionBlocker[]> {
  const { database } = context;
  const { wallets } = await getAccount(context, profileId);
  const prices = await getLastKnownPrices(database);
  const cards = await listCardRows(database, profileId);
  const { items: transactions } = await listTransactions(database, profileId, {
    status: 'pending',
    limit: MAX_LISTED_TRANSACTIONS,
  });
  return [
    ...CURRENCIES.flatMap(
      currency => findWalletBlocker(context, prices, wallets[currency]) ?? [],
    ),
    ...cards
      .filter(card => card.status === 'active')
      .map(({ id, last4 }) => ({ kind: 'card' as const, cardId: id, last4 })),
    ...transactions.map(transaction => ({
      kind: 'pending' as const,
      transaction,
    })),
  ];
}

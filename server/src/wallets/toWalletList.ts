import { Decimal, toAmountString } from '@orilla/contract/amount';
import { CURRENCIES, type Currency } from '@orilla/contract/currency';
import { convertAmount } from '@orilla/contract/exchangeMath';
import type { Wallet, WalletList } from '@orilla/contract/wallets';
import {
  getAvailableBalance,
  type Account,
  type WalletState,
} from '../ledger/account';
import type { Prices } from '../rates/getPrices';

function getDisplayValue(
  { currency: from, balance }: WalletState,
  to: Currency,
  prices: Prices,
): string | null {
  if (from === to || new Decimal(balance).eq('0')) {
    return toAmountString(balance, to);
  }
  const fromPrice = prices[from];
  const toPrice = prices[to];
  return fromPrice && toPrice
    ? convertAmount(balance, { from, to, fromPrice, toPrice })
    : null;
}

function getTotalValue(
  wallets: Wallet[],
  displayCurrency: Currency,
): string | null {
  let total = new Decimal('0');
  for (const { displayValue } of wallets) {
    if (displayValue === null) {
      return null;
    }
    total = total.plus(displayValue);
  }
  return toAmountString(total, displayCurrency);
}

function toWallet(
  account: Account,
  currency: Currency,
  prices: Prices,
): Wallet {
  const wallet = account.wallets[currency];
  const { restriction } = wallet;
  return {
    id: wallet.id,
    profileId: wallet.profileId,
    currency,
    balance: toAmountString(wallet.balance, currency),
    heldAmount: toAmountString(wallet.heldAmount, currency),
    availableBalance: toAmountString(getAvailableBalance(wallet), currency),
    displayValue: getDisplayValue(wallet, account.displayCurrency, prices),
    status: restriction?.status ?? 'active',
    statusMessage: restriction?.message[account.locale] ?? null,
    statusStartedAt: restriction?.startsAt.toISOString() ?? null,
    maintenanceEndsAt: restriction?.expectedEndAt?.toISOString() ?? null,
  };
}

export function toWalletList(account: Account, prices: Prices): WalletList {
  const { displayCurrency } = account;
  const items = CURRENCIES.map(currency => toWallet(account, currency, prices));
  return {
    items,
    nextCursor: null,
    displayCurrency,
    totalValue: getTotalValue(items, displayCurrency),
  };
}

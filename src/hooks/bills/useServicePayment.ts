import { Decimal, toAmountString } from '@orilla/contract/amount';
import type { PaymentApproval } from '@orilla/contract/bills';
import type { Currency } from '@orilla/contract/currency';
import type { Transaction } from '@orilla/contract/transactions';
import type { Wallet } from '@orilla/contract/wallets';
import { useState } from 'react';
import { getDefaultSource } from '../../utils/defaultWallets';
import { useOutflowCheck } from '../amountEntry/useOutflowCheck';
import { useMoneyRequest } from '../moneyRequest/useMoneyRequest';
import {
  usePaymentReview,
  type PaymentReview,
} from '../moneyRequest/usePaymentReview';
import { useConversion } from '../quote/useConversion';
import { useWallets } from '../wallets/useWallets';

/** A bill payment or a top-up. */
export interface ServicePayment {
  currency: Currency;
  amount: string;
  confirmationTitle: string;
  send(idempotencyKey: string, approval: PaymentApproval): Promise<Transaction>;
}

export interface ServicePaymentReview extends PaymentReview {
  /** What the paying wallet can spend, or undefined until it is known. */
  availableBalance: string | undefined;
  /** What the paying wallet lacks, or null if it covers the amount. */
  shortfall: string | null;
  selectSource(currency: Currency): void;
  confirmPayment(): void;
}

/** Ignores changes while `isFrozen`: the payment's own live event would show a new shortfall. */
function useWalletSnapshot(isFrozen: boolean): Wallet[] {
  const wallets = useWallets().data?.items;
  const [snapshot, setSnapshot] = useState(wallets);
  if (!isFrozen && snapshot !== wallets) {
    setSnapshot(wallets);
  }
  return snapshot ?? [];
}

function getShortfall(
  wallet: Wallet | undefined,
  amount: string,
): string | null {
  if (wallet?.status !== 'active') {
    return null;
  }
  const shortfall = new Decimal(amount).minus(wallet.availableBalance);
  return shortfall.gt('0') ? toAmountString(shortfall, wallet.currency) : null;
}

export function useServicePayment({
  currency,
  amount,
  confirmationTitle,
  send,
}: ServicePayment): ServicePaymentReview {
  const moneyRequest = useMoneyRequest();
  const { submitRequest, isSubmitting } = moneyRequest;
  const [selectedSource, selectSource] = useState<Currency>();
  const wallets = useWalletSnapshot(isSubmitting);
  const payingWallet = wallets.find(wallet => wallet.currency === currency);
  const otherWallets = wallets.filter(wallet => wallet !== payingWallet);
  const shortfall = getShortfall(payingWallet, amount);
  const source = selectedSource ?? getDefaultSource(otherWallets, currency);
  const canExchange = shortfall !== null && source !== currency;

  const conversion = useConversion(
    {
      from: canExchange ? source : currency,
      to: currency,
      exactSide: 'to',
      amount: canExchange ? shortfall : amount,
    },
    moneyRequest,
  );
  const check = useOutflowCheck(conversion, { isSubmitting });
  const review = usePaymentReview(moneyRequest, conversion, check);

  function confirmPayment(): void {
    // The request keeps this quote even if it expires while the PIN is typed.
    const quoteId = conversion.liveQuote.quote?.id;
    submitRequest({
      confirmationTitle,
      sendConfirmed: async (idempotencyKey, confirmation) =>
        (await send(idempotencyKey, { quoteId, confirmation })).id,
    });
  }

  return {
    ...review,
    availableBalance: payingWallet?.availableBalance,
    shortfall,
    selectSource,
    confirmPayment,
  };
}

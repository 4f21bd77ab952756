import type { Currency } from '@orilla/contract/currency';
import type { PayoutDraft, PayoutPrefill } from '../../types/Payout';
import { getDefaultSource } from '../../utils/defaultWallets';
import {
  useConversionForm,
  type ConversionForm,
} from '../quote/useConversionForm';
import { useWallets } from '../wallets/useWallets';
import { usePayoutCheck, type PayoutCheck } from './usePayoutCheck';

interface PayoutForm {
  form: ConversionForm;
  check: PayoutCheck;
  draft: PayoutDraft;
  canContinue: boolean;
  selectSource(currency: Currency): void;
}

export function usePayoutForm(prefill: PayoutPrefill): PayoutForm {
  const { kind, beneficiary } = prefill;
  const to = beneficiary.currency;
  const wallets = useWallets().data?.items ?? [];
  const sendSource =
    prefill.sourceCurrency ?? getDefaultSource(wallets, to, prefill.amount);
  const form = useConversionForm({
    from: kind === 'send' ? sendSource : to,
    to,
    exactSide: prefill.amount === undefined ? 'from' : 'to',
    amount: prefill.amount ?? null,
  });
  const check = usePayoutCheck(beneficiary, form);
  const { from, exactSide, amount, toAmount } = form;

  function selectSource(currency: Currency): void {
    // What the beneficiary gets stays the same when a conversion is added or removed.
    if (from === to || currency === to) {
      form.setExactAmount(toAmount === null ? 'from' : 'to', toAmount);
    }
    form.setPair({ from: currency, to });
  }

  return {
    form,
    check,
    draft: { kind, beneficiary, terms: { from, to, exactSide, amount } },
    canContinue: check.isAllowed && toAmount !== null,
    selectSource,
  };
}

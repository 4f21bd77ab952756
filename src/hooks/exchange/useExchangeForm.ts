import type { Currency } from '@orilla/contract/currency';
import { exchangeRoutes } from '@orilla/contract/exchange';
import { useEffect } from 'react';
import { useApi } from '../../contexts/ApiContext';
import type { ConversionSide } from '../../types/ConversionTerms';
import { getDefaultExchangePair } from '../../utils/defaultWallets';
import {
  useOutflowCheck,
  type OutflowCheck,
} from '../amountEntry/useOutflowCheck';
import { useMoneyRequest } from '../moneyRequest/useMoneyRequest';
import {
  useConversionForm,
  type ConversionForm,
} from '../quote/useConversionForm';
import { useProfile } from '../useProfile';
import { useWallets } from '../wallets/useWallets';

interface ExchangeForm {
  form: ConversionForm;
  check: OutflowCheck;
  canConfirm: boolean;
  isSubmitting: boolean;
  error: Error | null;
  selectCurrency(side: ConversionSide, currency: Currency): void;
  swapCurrencies(): void;
  confirmExchange(): void;
}

export function useExchangeForm(
  initialSource: Currency | undefined,
  initialTarget: Currency | undefined,
): ExchangeForm {
  const api = useApi();
  const wallets = useWallets().data?.items ?? [];
  const homeCountry = useProfile().data?.homeCountry ?? '';
  const moneyRequest = useMoneyRequest();
  const form = useConversionForm(
    {
      ...getDefaultExchangePair(wallets, homeCountry, initialSource),
      ...(initialTarget && { to: initialTarget }),
      exactSide: 'from',
      amount: null,
    },
    moneyRequest,
  );
  const { submitRequest, isSubmitting, error, clearError } = moneyRequest;
  const check = useOutflowCheck(form, { isSubmitting });
  const { from, to, amount } = form;
  const { quote } = form.liveQuote;

  useEffect(clearError, [from, to, amount, clearError]);

  function swapCurrencies(): void {
    form.setPair({ from: to, to: from });
    form.input.setAmount(form.quotedAmount);
  }

  function selectCurrency(side: ConversionSide, currency: Currency): void {
    const pair = { from, to, [side]: currency };
    if (pair.from === pair.to) {
      swapCurrencies();
    } else {
      form.setPair(pair);
    }
  }

  function confirmExchange(): void {
    if (!quote) {
      return;
    }
    submitRequest({
      async send(idempotencyKey) {
        const exchange = await api.request(exchangeRoutes.createExchange, {
          body: { quoteId: quote.id },
          idempotencyKey,
        });
        return exchange.creditTransactionId;
      },
    });
  }

  return {
    form,
    check,
    canConfirm: check.isAllowed && quote !== undefined,
    isSubmitting,
    error,
    selectCurrency,
    swapCurrencies,
    confirmExchange,
  };
}

import { useEffect, useMemo } from 'react';
import { hasErrorCode } from '../../services/hasErrorCode';
import type {
  ConversionSide,
  ConversionTerms,
} from '../../types/ConversionTerms';
import type { MoneyRequestState } from '../moneyRequest/useMoneyRequest';
import { useIsOnline } from '../useIsOnline';
import { useLiveQuote, type LiveQuote } from './useLiveQuote';

export interface QuotedConversion extends ConversionTerms {
  liveQuote: LiveQuote;
  /** Each is null until it is typed or quoted. */
  fromAmount: string | null;
  toAmount: string | null;
}

/** Completes `terms` with a live quote. `moneyRequest` is the request that will confirm it. */
export function useConversion(
  terms: ConversionTerms,
  moneyRequest?: MoneyRequestState,
): QuotedConversion {
  const { from, to, exactSide, amount } = terms;
  const isOnline = useIsOnline();
  const request = useMemo(() => {
    if (from === to || amount === null || !isOnline) {
      return null;
    }
    return exactSide === 'from'
      ? { from, to, fromAmount: amount }
      : { from, to, toAmount: amount };
  }, [from, to, exactSide, amount, isOnline]);
  const liveQuote = useLiveQuote(request, {
    isPaused: moneyRequest?.isSubmitting ?? false,
  });
  const { quote, refresh } = liveQuote;

  const refusal = moneyRequest?.error;
  useEffect(() => {
    if (hasErrorCode(refusal, 'quote_expired', 'quote_used')) {
      refresh();
    }
  }, [refusal, refresh]);

  function getAmount(side: ConversionSide): string | null {
    return from === to || side === exactSide
      ? amount
      : (quote?.[`${side}Amount`] ?? null);
  }

  return {
    ...terms,
    liveQuote,
    fromAmount: getAmount('from'),
    toAmount: getAmount('to'),
  };
}

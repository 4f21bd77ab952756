import { useState } from 'react';
import { hasErrorCode } from '../../services/hasErrorCode';
import type { OutflowCheck } from '../amountEntry/useOutflowCheck';
import type { QuotedConversion } from '../quote/useConversion';
import type { MoneyRequestState } from './useMoneyRequest';

export interface PaymentReview<Check extends OutflowCheck = OutflowCheck> {
  conversion: QuotedConversion;
  check: Check;
  /** The quote that the holder first reviewed has expired. */
  isRequoted: boolean;
  canConfirm: boolean;
  isSubmitting: boolean;
  error: Error | null;
}

/** The state behind `ReviewLayout`, for a payment that a conversion may fund. */
export function usePaymentReview<Check extends OutflowCheck>(
  { isSubmitting, error }: MoneyRequestState,
  conversion: QuotedConversion,
  check: Check,
): PaymentReview<Check> {
  const { from, to, liveQuote } = conversion;
  const [isRequoted, setIsRequoted] = useState(false);
  const isQuoteRefused = hasErrorCode(error, 'quote_expired');
  if (!isRequoted && (isQuoteRefused || liveQuote.status === 'expired')) {
    setIsRequoted(true);
  }
  const isPriced = from === to || liveQuote.status === 'valid';

  return {
    conversion,
    check,
    isRequoted,
    canConfirm: check.isAllowed && isPriced,
    isSubmitting,
    error: isQuoteRefused ? null : error,
  };
}

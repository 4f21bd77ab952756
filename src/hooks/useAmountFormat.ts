import { useFormats } from '../contexts/FormatContext';
import type { AmountFormat } from '../i18n/createAmountFormat';

export function useAmountFormat(): AmountFormat {
  return useFormats().amountFormat;
}

import type { AmountFormat } from '../i18n/createAmountFormat';
import type { DateFormat } from '../i18n/createDateFormat';
import { createRequiredContext } from './createRequiredContext';

interface Formats {
  amountFormat: AmountFormat;
  dateFormat: DateFormat;
}

export const [FormatContext, useFormats] =
  createRequiredContext<Formats>('FormatContext');

import { useFormats } from '../contexts/FormatContext';
import type { DateFormat } from '../i18n/createDateFormat';

export function useDateFormat(): DateFormat {
  return useFormats().dateFormat;
}

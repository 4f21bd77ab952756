import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createAmountFormat } from '../i18n/createAmountFormat';
import { createDateFormat } from '../i18n/createDateFormat';
import { FormatContext } from './FormatContext';

interface FormatProviderProps {
  children: ReactNode;
}

/** Builds the formatters once for each language, instead of once for each row of a list. */
export default function FormatProvider({
  children,
}: FormatProviderProps): ReactElement {
  const { t, i18n } = useTranslation('common');
  const formats = useMemo(
    () => ({
      amountFormat: createAmountFormat(t),
      dateFormat: createDateFormat(t, i18n.language),
    }),
    [t, i18n.language],
  );

  return <FormatContext value={formats}>{children}</FormatContext>;
}

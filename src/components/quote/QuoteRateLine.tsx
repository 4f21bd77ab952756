import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsCompactHeight } from '../../hooks/amountEntry/useIsCompactHeight';
import type { QuotedConversion } from '../../hooks/quote/useConversion';
import { useIndicativeRate } from '../../hooks/quote/useIndicativeRate';
import { useAmountFormat } from '../../hooks/useAmountFormat';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import Text from '../Text';

interface QuoteRateLineProps {
  conversion: QuotedConversion;
}

/** The rate and the fee, or why there is no rate. */
export default function QuoteRateLine({
  conversion: { from, to, liveQuote },
}: QuoteRateLineProps): ReactElement {
  const { t } = useTranslation('quote');
  const { formatAmount, formatRate } = useAmountFormat();
  const isCompact = useIsCompactHeight();
  const indicativeRate = useIndicativeRate(from, to);
  const rate = liveQuote.quote ?? indicativeRate;

  function getText(): string {
    if (liveQuote.error) {
      return getErrorMessage(liveQuote.error);
    }
    if (liveQuote.status === 'expired') {
      return t('refreshing');
    }
    if (rate) {
      return t('rateAndFee', {
        rate: formatRate(rate),
        // A small phone has room for only one line above the keypad.
        fee: formatAmount(rate.fee, from, { showUnit: !isCompact }),
      });
    }
    return liveQuote.status === 'loading' ? t('loading') : t('noRate');
  }

  return (
    <Text variant="caption" color={liveQuote.error ? 'error' : 'muted'}>
      {getText()}
    </Text>
  );
}

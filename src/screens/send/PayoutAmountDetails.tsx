import type { Currency } from '@orilla/contract/currency';
import type { PayoutMethod } from '@orilla/contract/payouts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import DetailList from '../../components/DetailList';
import DetailRow from '../../components/DetailRow';
import type { QuotedConversion } from '../../hooks/quote/useConversion';
import { useAmountFormat } from '../../hooks/useAmountFormat';
import type { PayoutKind } from '../../types/Payout';
import { formatArrival } from './formatArrival';

const PLACEHOLDER = '…';

interface PayoutAmountDetailsProps {
  kind: PayoutKind;
  conversion: QuotedConversion;
  method?: PayoutMethod;
}

export default function PayoutAmountDetails({
  kind,
  conversion,
  method,
}: PayoutAmountDetailsProps): ReactElement {
  const { t } = useTranslation('send');
  const { formatAmount, formatRate } = useAmountFormat();
  const { from, to, fromAmount, toAmount } = conversion;
  const { quote } = conversion.liveQuote;

  function formatFullAmount(amount: string | null, currency: Currency): string {
    return amount === null
      ? PLACEHOLDER
      : formatAmount(amount, currency, { precision: 'full' });
  }

  return (
    <DetailList>
      {from !== to && (
        <DetailRow
          label={t('review.rate')}
          value={quote ? formatRate(quote) : PLACEHOLDER}
        />
      )}
      {quote && quote.toAmount !== toAmount && (
        <DetailRow
          label={t('review.converted')}
          value={formatFullAmount(quote.toAmount, to)}
        />
      )}
      <DetailRow
        label={t('review.fee')}
        value={formatAmount(quote?.fee ?? '0', from)}
      />
      {method && (
        <DetailRow
          label={t('review.arrival')}
          value={formatArrival(method.expectedMinutes)}
        />
      )}
      <DetailRow
        variant="total"
        label={t(`review.debit.${kind}`)}
        value={formatFullAmount(fromAmount, from)}
      />
    </DetailList>
  );
}

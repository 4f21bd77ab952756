import type { Conversion } from '@orilla/contract/transactions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import DetailList from '../../components/DetailList';
import DetailRow from '../../components/DetailRow';
import { useAmountFormat } from '../../hooks/useAmountFormat';

interface ConversionSectionProps {
  conversion: Conversion;
}

export default function ConversionSection({
  conversion,
}: ConversionSectionProps): ReactElement {
  const { t } = useTranslation('receipt');
  const { formatAmount, formatRate } = useAmountFormat();
  const { from, to, fromAmount, toAmount, fee } = conversion;

  return (
    <DetailList>
      <DetailRow
        label={t('rows.paid')}
        value={formatAmount(fromAmount, from, { precision: 'full' })}
      />
      <DetailRow
        label={t('rows.exchangedTo')}
        value={formatAmount(toAmount, to, { precision: 'full' })}
      />
      <DetailRow label={t('rows.rate')} value={formatRate(conversion)} />
      <DetailRow label={t('rows.fee')} value={formatAmount(fee, from)} />
    </DetailList>
  );
}

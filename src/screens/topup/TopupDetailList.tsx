import type { TopupDetails } from '@orilla/contract/billReceipts';
import { formatPhone } from '@orilla/contract/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import DetailList from '../../components/DetailList';
import DetailRow from '../../components/DetailRow';

interface TopupDetailListProps {
  topup: TopupDetails;
}

export default function TopupDetailList({
  topup,
}: TopupDetailListProps): ReactElement {
  const { t } = useTranslation('topup');

  return (
    <DetailList>
      <DetailRow label={t('number')} value={formatPhone(topup.phone)} />
      <DetailRow label={t('carrier')} value={topup.carrier} />
    </DetailList>
  );
}

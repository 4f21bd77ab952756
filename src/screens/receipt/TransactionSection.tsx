import { isStablecoin } from '@orilla/contract/currency';
import type { Transaction } from '@orilla/contract/transactions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import DetailList from '../../components/DetailList';
import DetailRow from '../../components/DetailRow';
import { useDateFormat } from '../../hooks/useDateFormat';
import { getDisplayStatus } from '../../utils/transactions';

function getExternalRefName({ type, currency }: Transaction) {
  if (type === 'bill' || type === 'topup') {
    return 'confirmationCode';
  }
  return isStablecoin(currency) ? 'networkReference' : 'externalReference';
}

interface TransactionSectionProps {
  transaction: Transaction;
}

export default function TransactionSection({
  transaction,
}: TransactionSectionProps): ReactElement {
  const { t } = useTranslation(['receipt', 'activity']);
  const { formatAbsoluteDateTime } = useDateFormat();
  const { type, createdAt, reference, externalRef } = transaction;

  return (
    <DetailList>
      <DetailRow label={t('rows.type')} value={t(`activity:types.${type}`)} />
      <DetailRow
        label={t('rows.status')}
        value={t(`activity:status.${getDisplayStatus(transaction)}`)}
      />
      <DetailRow
        label={t('rows.date')}
        value={formatAbsoluteDateTime(createdAt)}
      />
      <DetailRow
        label={t('rows.reference')}
        value={reference}
        copyValue={reference}
      />
      {!!externalRef && (
        <DetailRow
          variant="stacked"
          label={t(`rows.${getExternalRefName(transaction)}`)}
          value={externalRef}
          copyValue={externalRef}
        />
      )}
    </DetailList>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import DetailList from '../../components/DetailList';
import DetailRow from '../../components/DetailRow';
import type { Bill } from '../../types/Bill';

interface BillDetailListProps {
  bill: Pick<Bill, 'biller' | 'customerRef'>;
  customerName?: string | null;
  invoiceNumber?: string | null;
}

export default function BillDetailList({
  bill: { biller, customerRef },
  customerName,
  invoiceNumber,
}: BillDetailListProps): ReactElement {
  const { t } = useTranslation('bills');

  return (
    <DetailList>
      <DetailRow label={t('details.biller')} value={biller.name} />
      <DetailRow label={biller.referenceLabel} value={customerRef} />
      {!!customerName && (
        <DetailRow label={t('details.customer')} value={customerName} />
      )}
      {!!invoiceNumber && (
        <DetailRow label={t('details.invoice')} value={invoiceNumber} />
      )}
    </DetailList>
  );
}

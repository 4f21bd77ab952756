import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import { STATUS_ICONS } from '../../components/transactions/transactionIcons';
import { useBillEnquiry } from '../../hooks/bills/useBillEnquiry';
import type { ScreenProps } from '../../navigation/types';
import BillDetailList from './BillDetailList';
import InvoiceReview from './InvoiceReview';

export default function BillInvoicesScreen({
  navigation,
  route,
}: ScreenProps<'BillInvoices'>): ReactElement {
  const { t } = useTranslation(['bills', 'common']);
  const { bill } = route.params;
  const query = useBillEnquiry(bill);
  const [selectedNumber, setSelectedNumber] = useState<string>();
  const openInvoices = query.data?.invoices.filter(
    ({ status }) => status === 'open',
  );
  const invoice =
    openInvoices?.find(({ number }) => number === selectedNumber) ??
    openInvoices?.[0];

  if (query.data && invoice) {
    return (
      <InvoiceReview
        bill={bill}
        enquiry={query.data}
        invoice={invoice}
        onSelect={setSelectedNumber}
      />
    );
  }

  return (
    <Screen
      title={bill.nickname ?? bill.biller.name}
      onRefresh={query.refetch}
      footer={
        query.data && (
          <Button label={t('common:done')} onPress={navigation.popToTop} />
        )
      }
    >
      <QueryView query={query}>
        {({ invoices, customerName }) => {
          const isPending = invoices.length > 0;
          const state = isPending ? 'inProgress' : 'nothingOwed';
          return (
            <>
              <EmptyState
                {...STATUS_ICONS[isPending ? 'pending' : 'completed']}
                title={t(`${state}.title`)}
                message={t(`${state}.message`)}
              />
              <BillDetailList bill={bill} customerName={customerName} />
            </>
          );
        }}
      </QueryView>
    </Screen>
  );
}

import type { BillEnquiry, Invoice } from '@orilla/contract/bills';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Badge from '../../components/Badge';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import SectionHeader from '../../components/SectionHeader';
import { useBillPayment } from '../../hooks/bills/useBillPayment';
import {
  isOverdue,
  useDueDateFormat,
} from '../../hooks/bills/useDueDateFormat';
import { useAmountFormat } from '../../hooks/useAmountFormat';
import { spacing } from '../../theme';
import type { Bill } from '../../types/Bill';
import BillDetailList from './BillDetailList';
import ServiceReview from './ServiceReview';

interface InvoiceReviewProps {
  bill: Bill;
  enquiry: BillEnquiry;
  /** The invoice to pay. */
  invoice: Invoice;
  onSelect(invoiceNumber: string): void;
}

export default function InvoiceReview({
  bill,
  enquiry: { invoices, customerName },
  invoice,
  onSelect,
}: InvoiceReviewProps): ReactElement {
  const { t } = useTranslation('bills');
  const { formatAmount } = useAmountFormat();
  const formatDueDate = useDueDateFormat();
  const payment = useBillPayment(bill, invoice.amount, invoice.number);

  return (
    <ServiceReview
      payment={payment}
      name={bill.nickname ?? bill.biller.name}
      accessory={
        <Badge
          label={formatDueDate(invoice)}
          tone={isOverdue(invoice) ? 'error' : 'neutral'}
        />
      }
      details={
        <BillDetailList
          bill={bill}
          customerName={customerName}
          invoiceNumber={invoice.number}
        />
      }
    >
      {invoices.length > 1 && (
        <View
          style={styles.invoices}
          role="radiogroup"
          aria-label={t('review.chooseInvoice')}
        >
          <SectionHeader title={t('review.chooseInvoice')} />
          <ListGroup>
            {invoices.map(option => (
              <ListRow
                key={option.number}
                title={formatAmount(option.amount, payment.currency)}
                subtitle={
                  option.status === 'open'
                    ? formatDueDate(option)
                    : t('inProgress.title')
                }
                selected={option === invoice}
                disabled={option.status !== 'open'}
                onPress={() => onSelect(option.number)}
              />
            ))}
          </ListGroup>
        </View>
      )}
    </ServiceReview>
  );
}

const styles = StyleSheet.create({
  invoices: { gap: spacing.md },
});

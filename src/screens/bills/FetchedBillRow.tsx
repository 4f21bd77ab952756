import { BILL_CURRENCIES } from '@orilla/contract/billers';
import type { SavedBill } from '@orilla/contract/bills';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Amount from '../../components/Amount';
import MoneyRow from '../../components/MoneyRow';
import RoundIcon from '../../components/RoundIcon';
import Text from '../../components/Text';
import { useBillEnquiry } from '../../hooks/bills/useBillEnquiry';
import {
  isOverdue,
  useDueDateFormat,
} from '../../hooks/bills/useDueDateFormat';
import { CATEGORY_ICONS } from './categoryIcons';

interface FetchedBillRowProps {
  bill: SavedBill;
}

/** A saved bill with the invoice that is due first. */
export default function FetchedBillRow({
  bill,
}: FetchedBillRowProps): ReactElement {
  const { t } = useTranslation('bills');
  const { navigate } = useNavigation();
  const formatDueDate = useDueDateFormat();
  const { data, isError } = useBillEnquiry(bill);
  const { biller, nickname } = bill;
  const [invoice, ...laterInvoices] =
    data?.invoices.filter(({ status }) => status === 'open') ?? [];

  function getStatusText(): string {
    if (invoice) {
      return formatDueDate(invoice);
    }
    if (!data) {
      return t(isError ? 'saved.unknown' : 'saved.checking');
    }
    return t(
      data.invoices.length > 0 ? 'inProgress.title' : 'nothingOwed.title',
    );
  }

  return (
    <MoneyRow
      icon={<RoundIcon icon={CATEGORY_ICONS[biller.category]} />}
      title={nickname ?? biller.name}
      amount={
        invoice && (
          <Amount
            variant="bodyStrong"
            amount={invoice.amount}
            currency={BILL_CURRENCIES[biller.country]}
          />
        )
      }
      detail={
        <Text
          variant="caption"
          color={invoice && isOverdue(invoice) ? 'error' : 'muted'}
        >
          {getStatusText()}
        </Text>
      }
      amountDetail={
        laterInvoices.length > 0 && (
          <Text variant="caption" color="muted">
            {t('saved.moreInvoices', { count: laterInvoices.length })}
          </Text>
        )
      }
      onPress={() => navigate('BillInvoices', { bill })}
    />
  );
}

import { BILL_CURRENCIES } from '@orilla/contract/billers';
import type { SavedBill } from '@orilla/contract/bills';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow';
import { useAmountFormat } from '../../hooks/useAmountFormat';
import { CATEGORY_ICONS } from './categoryIcons';

interface EnteredBillRowProps {
  bill: SavedBill;
}

/** A saved bill that repeats the amount of its last payment. */
export default function EnteredBillRow({
  bill,
}: EnteredBillRowProps): ReactElement {
  const { t } = useTranslation('bills');
  const { navigate } = useNavigation();
  const { formatAmount } = useAmountFormat();
  const { biller, nickname, lastAmount } = bill;

  return (
    <ListRow
      icon={CATEGORY_ICONS[biller.category]}
      title={nickname ?? biller.name}
      subtitle={
        lastAmount === null
          ? t('saved.anyAmount')
          : t('saved.lastPaid', {
              amount: formatAmount(lastAmount, BILL_CURRENCIES[biller.country]),
            })
      }
      onPress={() =>
        lastAmount === null
          ? navigate('BillAmount', { bill })
          : navigate('BillReview', { bill, amount: lastAmount })
      }
    />
  );
}

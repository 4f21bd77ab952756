import { BILL_CURRENCIES } from '@orilla/contract/billers';
import type { SavedBill } from '@orilla/contract/bills';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Amount from '../../components/Amount';
import MoneyRow from '../../components/MoneyRow';
import RoundIcon from '../../components/RoundIcon';
import Text from '../../components/Text';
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
  const { biller, nickname, lastAmount } = bill;

  return (
    <MoneyRow
      icon={<RoundIcon icon={CATEGORY_ICONS[biller.category]} />}
      title={nickname ?? biller.name}
      amount={
        lastAmount !== null && (
          <Amount
            color="muted"
            amount={lastAmount}
            currency={BILL_CURRENCIES[biller.country]}
          />
        )
      }
      detail={
        <Text variant="caption" color="muted">
          {t(lastAmount === null ? 'saved.anyAmount' : 'saved.lastPaid')}
        </Text>
      }
      onPress={() =>
        lastAmount === null
          ? navigate('BillAmount', { bill })
          : navigate('BillReview', { bill, amount: lastAmount })
      }
    />
  );
}

import { BILL_CURRENCIES } from '@orilla/contract/billers';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/types';
import { PRESET_AMOUNTS } from '../../utils/presetAmounts';
import BoundedAmountForm from './BoundedAmountForm';

export default function BillAmountScreen({
  navigation,
  route,
}: ScreenProps<'BillAmount'>): ReactElement {
  const { bill } = route.params;
  const currency = BILL_CURRENCIES[bill.biller.country];

  return (
    <BoundedAmountForm
      title={bill.nickname ?? bill.biller.name}
      currency={currency}
      bounds={bill.biller}
      presetAmounts={PRESET_AMOUNTS[currency]}
      initialAmount={route.params.amount}
      onSubmit={amount => navigation.navigate('BillReview', { bill, amount })}
    />
  );
}

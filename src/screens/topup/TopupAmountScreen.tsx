import { BILL_CURRENCIES } from '@orilla/contract/billers';
import { formatPhone } from '@orilla/contract/phone';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/types';
import BoundedAmountForm from '../bills/BoundedAmountForm';

export default function TopupAmountScreen({
  navigation,
  route,
}: ScreenProps<'TopupAmount'>): ReactElement {
  const { phone, carrier } = route.params;

  return (
    <BoundedAmountForm
      title={formatPhone(phone)}
      currency={BILL_CURRENCIES[carrier.country]}
      bounds={carrier}
      presetAmounts={carrier.suggestedAmounts}
      initialAmount={route.params.amount}
      onSubmit={amount =>
        navigation.navigate('TopupReview', { phone, carrier, amount })
      }
    />
  );
}

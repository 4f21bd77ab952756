import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCarrier } from '../../hooks/plans/useCarrier';
import type { ScreenProps } from '../../navigation/types';
import { PRESET_AMOUNTS } from '../../utils/presetAmounts';
import PayeeCheckNotice from '../beneficiaries/PayeeCheckNotice';
import BoundedAmountForm from '../bills/BoundedAmountForm';
import PlanAmountForm from './PlanAmountForm';

export default function PlanAmountScreen({
  navigation,
  route,
}: ScreenProps<'PlanAmount'>): ReactElement {
  const { t } = useTranslation('plans');
  const { currency, item, beneficiary } = route.params;
  const carrier = useCarrier(
    currency,
    item.kind === 'topup' ? item.carrier : undefined,
  );

  function returnItem(amount: string): void {
    navigation.popTo('PlanEdit', { currency, item: { ...item, amount } });
  }

  return item.bounds ? (
    <BoundedAmountForm
      title={item.name}
      currency={currency}
      bounds={item.bounds}
      presetAmounts={carrier?.suggestedAmounts ?? PRESET_AMOUNTS[currency]}
      initialAmount={item.amount ?? undefined}
      onSubmit={returnItem}
    />
  ) : (
    <PlanAmountForm
      title={item.name}
      currency={currency}
      initialAmount={item.amount}
      header={beneficiary && <PayeeCheckNotice beneficiary={beneficiary} />}
      hint={t('items.exactAmount')}
      onSubmit={returnItem}
    />
  );
}

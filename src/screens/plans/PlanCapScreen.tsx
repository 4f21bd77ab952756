import { Decimal } from '@orilla/contract/amount';
import { exceedsLimit, sumAmounts } from '@orilla/contract/planRules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useConversion } from '../../hooks/quote/useConversion';
import { useAmountFormat } from '../../hooks/useAmountFormat';
import type { ScreenProps } from '../../navigation/types';
import { suggestCostCaps } from '../../utils/suggestCostCaps';
import PlanAmountForm from './PlanAmountForm';

export default function PlanCapScreen({
  navigation,
  route,
}: ScreenProps<'PlanCap'>): ReactElement {
  const { t } = useTranslation('plans');
  const { formatAmount } = useAmountFormat();
  const { currency, draft } = route.params;
  const { items, fundingCurrency } = draft;
  const fixedTotal = sumAmounts(items, currency);
  const hasFetchedBills = items.some(item => item.amount === null);
  const { fromAmount: fixedCost } = useConversion({
    from: fundingCurrency,
    to: currency,
    exactSide: 'to',
    amount: new Decimal(fixedTotal).gt('0') ? fixedTotal : null,
  });

  function getHint(): string {
    if (fixedCost === null) {
      return t('cap.hint');
    }
    const estimate = t(
      hasFetchedBills ? 'cap.estimateWithBills' : 'cap.estimate',
      {
        cost: formatAmount(fixedCost, fundingCurrency),
      },
    );
    return `${estimate} ${t('cap.hint')}`;
  }

  return (
    <PlanAmountForm
      title={t('terms.cap')}
      currency={fundingCurrency}
      initialAmount={draft.costCap}
      presetAmounts={
        fixedCost === null ? undefined : suggestCostCaps(fixedCost)
      }
      hint={getHint()}
      getAmountError={costCap =>
        fixedCost !== null && exceedsLimit(fixedCost, costCap)
          ? t('cap.tooLow')
          : undefined
      }
      onSubmit={costCap => navigation.popTo('PlanEdit', { currency, costCap })}
    />
  );
}

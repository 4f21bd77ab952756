import { findBoundsError, type AmountBounds } from '@orilla/contract/billers';
import type { Currency } from '@orilla/contract/currency';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import AmountEntry from '../../components/amountEntry/AmountEntry';
import Button from '../../components/Button';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import { useAmountInput } from '../../hooks/amountEntry/useAmountInput';
import { useOutflowCheck } from '../../hooks/amountEntry/useOutflowCheck';
import { useAmountFormat } from '../../hooks/useAmountFormat';

interface BoundedAmountFormProps {
  title: string;
  currency: Currency;
  bounds: AmountBounds;
  presetAmounts: readonly string[];
  initialAmount?: string;
  onSubmit(amount: string): void;
}

/** Takes an amount within `bounds`. The balance is no limit, since the review can exchange a shortfall. */
export default function BoundedAmountForm({
  title,
  currency,
  bounds,
  presetAmounts,
  initialAmount,
  onSubmit,
}: BoundedAmountFormProps): ReactElement {
  const { t } = useTranslation(['bills', 'common']);
  const { formatAmount } = useAmountFormat();
  const input = useAmountInput(currency, initialAmount);
  const { restriction } = useOutflowCheck({ from: currency, fromAmount: null });
  const { amount } = input;
  const boundsError =
    amount === null ? undefined : findBoundsError(amount, bounds);
  const limits = {
    minimum: formatAmount(bounds.minimumAmount, currency, {
      precision: 'minimal',
    }),
    maximum: formatAmount(bounds.maximumAmount, currency, {
      precision: 'minimal',
    }),
  };

  return (
    <Screen
      title={title}
      footer={
        <Button
          label={t('common:continue')}
          disabled={amount === null || !!boundsError || !!restriction}
          onPress={() => amount !== null && onSubmit(amount)}
        />
      }
    >
      <AmountEntry
        input={input}
        check={{
          restriction,
          amountError: boundsError && t(`amount.${boundsError}`, limits),
        }}
        presetAmounts={presetAmounts.filter(
          preset => !findBoundsError(preset, bounds),
        )}
      >
        <Text variant="caption" color="muted">
          {t('amount.range', limits)}
        </Text>
      </AmountEntry>
    </Screen>
  );
}

import type { Currency } from '@orilla/contract/currency';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import AmountEntry from '../../components/amountEntry/AmountEntry';
import Button from '../../components/Button';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import { useAmountInput } from '../../hooks/amountEntry/useAmountInput';

interface PlanAmountFormProps {
  title: string;
  currency: Currency;
  initialAmount: string | null;
  presetAmounts?: string[];
  header?: ReactNode;
  hint: string;
  /** Returns the reason that `amount` is refused, if any. */
  getAmountError?(amount: string): string | undefined;
  onSubmit(amount: string): void;
}

export default function PlanAmountForm({
  title,
  currency,
  initialAmount,
  presetAmounts,
  header,
  hint,
  getAmountError,
  onSubmit,
}: PlanAmountFormProps): ReactElement {
  const { t } = useTranslation('common');
  const input = useAmountInput(currency, initialAmount);
  const { amount } = input;
  const amountError = amount === null ? undefined : getAmountError?.(amount);

  return (
    <Screen
      title={title}
      footer={
        <Button
          label={t('continue')}
          disabled={amount === null || amountError !== undefined}
          onPress={() => amount !== null && onSubmit(amount)}
        />
      }
    >
      <AmountEntry
        input={input}
        check={{ amountError }}
        presetAmounts={presetAmounts}
        header={header}
      >
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      </AmountEntry>
    </Screen>
  );
}

import { isStablecoin } from '@orilla/contract/currency';
import type { DepositInstructions } from '@orilla/contract/deposits';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import AmountEntry from '../../components/amountEntry/AmountEntry';
import Button from '../../components/Button';
import DetailList from '../../components/DetailList';
import DetailRow from '../../components/DetailRow';
import Sheet from '../../components/Sheet';
import type { AmountInput } from '../../hooks/amountEntry/useAmountInput';
import { useAmountFormat } from '../../hooks/useAmountFormat';
import ArrivalRuleRow from './ArrivalRuleRow';

interface DepositSummaryProps {
  instructions: DepositInstructions;
  input: AmountInput;
}

/** The optional amount, the fee and the arrival time of a transfer to the holder. */
export default function DepositSummary({
  instructions,
  input,
}: DepositSummaryProps): ReactElement {
  const { t } = useTranslation(['deposit', 'common']);
  const { formatAmount } = useAmountFormat();
  const [isEditingAmount, setIsEditingAmount] = useState(false);
  const { amount, currency } = input;
  const rail =
    instructions.kind === 'crypto' ? instructions.network : instructions.kind;
  const closeSheet = () => setIsEditingAmount(false);

  return (
    <>
      <DetailList>
        <DetailRow
          label={t('fields.amount')}
          value={
            amount === null ? t('anyAmount') : formatAmount(amount, currency)
          }
          onPress={() => setIsEditingAmount(true)}
        />
        <DetailRow label={t('fee')} value={formatAmount('0', currency)} />
        <DetailRow label={t('arrivesIn')} value={t(`arrival.${rail}`)} />
        {isStablecoin(currency) && <ArrivalRuleRow currency={currency} />}
      </DetailList>
      <Sheet
        visible={isEditingAmount}
        title={t('amountTitle')}
        footer={<Button label={t('common:done')} onPress={closeSheet} />}
        onClose={closeSheet}
      >
        <AmountEntry input={input} />
      </Sheet>
    </>
  );
}

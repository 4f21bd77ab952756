import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/types';
import CurrencyDeposit from './CurrencyDeposit';
import DepositCurrencyPicker from './DepositCurrencyPicker';

export default function DepositScreen({
  navigation,
  route,
}: ScreenProps<'Deposit'>): ReactElement {
  const { currency, amount } = route.params ?? {};

  if (currency === undefined) {
    return (
      <DepositCurrencyPicker
        onSelect={selected =>
          navigation.push('Deposit', { currency: selected })
        }
      />
    );
  }
  return <CurrencyDeposit currency={currency} initialAmount={amount} />;
}

import {
  CURRENCIES,
  isStablecoin,
  type Currency,
} from '@orilla/contract/currency';
import { useState, type FormEvent, type ReactElement } from 'react';
import { depositCalls } from '../../deposits/contract';
import AmountInput from '../components/AmountInput';
import ErrorNotice from '../components/ErrorNotice';
import Panel from '../components/Panel';
import PillSwitch from '../components/PillSwitch';
import SuccessNotice from '../components/SuccessNotice';
import { formatAmount } from '../formatAmount';
import { useSandboxMutation } from '../sandboxQueries';

const DEFAULT_AMOUNTS: Record<Currency, string> = {
  EUR: '500',
  ARS: '150000',
  PEN: '800',
  USDT: '250',
  USDC: '250',
};

interface DepositPanelProps {
  email: string;
}

export default function DepositPanel({
  email,
}: DepositPanelProps): ReactElement {
  const [currency, setCurrency] = useState<Currency>('EUR');
  const [amount, setAmount] = useState(DEFAULT_AMOUNTS.EUR);
  const deposit = useSandboxMutation(depositCalls.sendDeposit);

  function selectCurrency(selectedCurrency: Currency): void {
    setCurrency(selectedCurrency);
    setAmount(DEFAULT_AMOUNTS[selectedCurrency]);
    deposit.reset();
  }

  function submitDeposit(event: FormEvent): void {
    event.preventDefault();
    deposit.mutate({ body: { email, currency, amount } });
  }

  return (
    <Panel title="Money arrives" icon="tray-arrow-down" initiallyOpen>
      <PillSwitch
        label="Currency"
        options={CURRENCIES.map(value => ({ value, label: value }))}
        value={currency}
        onChange={selectCurrency}
      />
      <form className="inline-form" onSubmit={submitDeposit}>
        <AmountInput label="Amount" value={amount} onChange={setAmount} />
        <button className="primary" disabled={deposit.isPending}>
          Send {currency}
        </button>
      </form>
      <ErrorNotice error={deposit.error} />
      {deposit.variables && (
        <SuccessNotice mutation={deposit}>
          Sent {formatAmount(deposit.variables.body.amount, currency)} to{' '}
          {deposit.variables.body.email}.
          {isStablecoin(currency) && ' The network confirms it in seconds.'}
        </SuccessNotice>
      )}
    </Panel>
  );
}

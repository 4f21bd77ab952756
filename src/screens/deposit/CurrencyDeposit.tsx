import type { Currency } from '@orilla/contract/currency';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import AmountEntry from '../../components/amountEntry/AmountEntry';
import Notice from '../../components/Notice';
import PillSwitch from '../../components/PillSwitch';
import Screen from '../../components/Screen';
import { useAmountInput } from '../../hooks/amountEntry/useAmountInput';
import { useDepositInstructions } from '../../hooks/deposit/useDepositInstructions';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useWallet } from '../../hooks/wallets/useWallet';
import CheckoutButton from './CheckoutButton';
import DepositInstructionsView from './DepositInstructionsView';
import DepositSummary from './DepositSummary';
import ShareDepositButtons from './ShareDepositButtons';

const METHODS = ['transfer', 'checkout'] as const;
type DepositMethod = (typeof METHODS)[number];

interface CurrencyDepositProps {
  currency: Currency;
  initialAmount?: string;
}

export default function CurrencyDeposit({
  currency,
  initialAmount,
}: CurrencyDepositProps): ReactElement {
  const { t } = useTranslation(['deposit', 'amountEntry']);
  const isOnline = useIsOnline();
  const input = useAmountInput(currency, initialAmount);
  const deposit = useDepositInstructions(currency);
  const wallet = useWallet(currency).data;
  const [method, setMethod] = useState<DepositMethod>('transfer');
  const hasCheckout = currency === 'ARS' || currency === 'PEN';
  const isCheckout = hasCheckout && method === 'checkout';
  const instructions = deposit.query.data;

  const footer = isCheckout ? (
    <CheckoutButton currency={currency} amount={input.amount} />
  ) : (
    instructions && (
      <ShareDepositButtons
        instructions={instructions}
        currency={currency}
        amount={input.amount}
      />
    )
  );

  return (
    <Screen title={t('currencyTitle', { currency })} footer={footer}>
      {hasCheckout && (
        <PillSwitch<DepositMethod>
          label={t('method')}
          options={METHODS.map(value => ({
            value,
            label: t(`methods.${value}`),
          }))}
          value={method}
          onChange={setMethod}
        />
      )}
      {wallet && wallet.status !== 'active' && (
        <Notice tone="warning" message={t(`queued.${wallet.status}`)} />
      )}
      {isCheckout ? (
        <AmountEntry
          input={input}
          check={
            isOnline
              ? {}
              : { restriction: t('amountEntry:restrictions.offline') }
          }
        />
      ) : (
        <>
          <DepositInstructionsView deposit={deposit} />
          {instructions && (
            <DepositSummary instructions={instructions} input={input} />
          )}
        </>
      )}
    </Screen>
  );
}

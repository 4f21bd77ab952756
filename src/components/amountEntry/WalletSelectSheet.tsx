import type { Currency } from '@orilla/contract/currency';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAmountFormat } from '../../hooks/useAmountFormat';
import { useWallets } from '../../hooks/wallets/useWallets';
import CurrencyIcon from '../CurrencyIcon';
import SelectSheet, { type SelectOption } from '../SelectSheet';

interface WalletSelectSheetProps {
  visible: boolean;
  title: string;
  value: Currency;
  excludedCurrency?: Currency;
  onSelect(currency: Currency): void;
  onClose(): void;
}

export default function WalletSelectSheet({
  excludedCurrency,
  ...sheetProps
}: WalletSelectSheetProps): ReactElement {
  const { t } = useTranslation(['amountEntry', 'common']);
  const { formatAmount } = useAmountFormat();
  const wallets = useWallets().data?.items;

  // The form above renders again with every key.
  const options = useMemo(
    () =>
      (wallets ?? [])
        .filter(wallet => wallet.currency !== excludedCurrency)
        .map<SelectOption<Currency>>(
          ({ currency, status, availableBalance }) => ({
            value: currency,
            label: t(`common:currencies.${currency}`),
            description:
              status === 'active'
                ? t('available', {
                    amount: formatAmount(availableBalance, currency),
                  })
                : t(`walletStatus.${status}`),
            left: <CurrencyIcon currency={currency} />,
            disabled: status !== 'active',
          }),
        ),
    [wallets, excludedCurrency, t, formatAmount],
  );

  return <SelectSheet {...sheetProps} options={options} />;
}

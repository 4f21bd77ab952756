import type { Currency } from '@orilla/contract/currency';
import type { Wallet } from '@orilla/contract/wallets';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import WalletSelectSheet from '../../components/amountEntry/WalletSelectSheet';
import CurrencyIcon from '../../components/CurrencyIcon';
import ListRow from '../../components/ListRow';
import { useWallets } from '../../hooks/wallets/useWallets';

interface FundingWalletRowProps {
  currency: Currency;
  disabled?: boolean;
  onSelect(wallet: Wallet): void;
}

export default function FundingWalletRow({
  currency,
  disabled,
  onSelect,
}: FundingWalletRowProps): ReactElement {
  const { t } = useTranslation(['cards', 'common']);
  const wallets = useWallets().data?.items;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectCurrency(selectedCurrency: Currency): void {
    const wallet = wallets?.find(
      candidate => candidate.currency === selectedCurrency,
    );
    if (wallet) {
      onSelect(wallet);
    }
  }

  return (
    <>
      <ListRow
        left={<CurrencyIcon currency={currency} />}
        title={t('fundingWallet')}
        subtitle={t(`common:currencies.${currency}`)}
        disabled={disabled}
        onPress={() => setIsSheetOpen(true)}
      />
      <WalletSelectSheet
        visible={isSheetOpen}
        title={t('fundingWallet')}
        value={currency}
        onSelect={selectCurrency}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

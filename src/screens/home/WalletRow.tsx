import { Decimal } from '@orilla/contract/amount';
import { isStablecoin, type Currency } from '@orilla/contract/currency';
import type { Wallet } from '@orilla/contract/wallets';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Balance from '../../components/Balance';
import CurrencyIcon from '../../components/CurrencyIcon';
import MoneyRow from '../../components/MoneyRow';
import Text from '../../components/Text';
import TextLink from '../../components/TextLink';
import WalletStatusBadge from '../../components/wallets/WalletStatusBadge';
import WalletStatusSheet from '../../components/wallets/WalletStatusSheet';
import { useAmountFormat } from '../../hooks/useAmountFormat';
import { usePreferencesStore } from '../../stores/preferencesStore';
import { layout } from '../../theme';

interface WalletRowProps {
  wallet: Wallet;
  displayCurrency: Currency;
}

export default function WalletRow({
  wallet,
  displayCurrency,
}: WalletRowProps): ReactElement {
  const { t } = useTranslation(['wallets', 'common']);
  const { navigate } = useNavigation();
  const { formatAmount } = useAmountFormat();
  const hideBalances = usePreferencesStore(state => state.hideBalances);
  const [isStatusOpen, setIsStatusOpen] = useState(false);
  const { currency, balance, heldAmount, displayValue, status } = wallet;

  function getBalanceCaption(): string | null {
    if (new Decimal(heldAmount).gt('0')) {
      return t('heldCaption', { amount: formatAmount(heldAmount, currency) });
    }
    if (
      displayValue === null ||
      currency === displayCurrency ||
      new Decimal(balance).eq('0')
    ) {
      return null;
    }
    return `≈ ${formatAmount(displayValue, displayCurrency)}`;
  }

  const caption = hideBalances ? null : getBalanceCaption();

  return (
    <>
      <MoneyRow
        icon={<CurrencyIcon currency={currency} />}
        title={t(`common:currencies.${currency}`)}
        amount={
          <Balance
            amount={balance}
            currency={currency}
            showUnit={!isStablecoin(currency)}
            variant="bodyStrong"
          />
        }
        detail={<WalletStatusBadge status={status} />}
        amountDetail={
          caption && (
            <Text variant="caption" color="muted">
              {caption}
            </Text>
          )
        }
        onPress={() => navigate('WalletDetail', { currency })}
      />
      {status !== 'active' && (
        <TextLink
          label={t('moreInformation')}
          onPress={() => setIsStatusOpen(true)}
          style={styles.link}
        />
      )}
      <WalletStatusSheet
        wallet={wallet}
        visible={isStatusOpen}
        onClose={() => setIsStatusOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // Aligns with the title, past the currency icon.
  link: { alignSelf: 'flex-start', marginLeft: 68, marginTop: -layout.rowGap },
});

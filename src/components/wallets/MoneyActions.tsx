import { BILL_COUNTRIES, BILL_CURRENCIES } from '@orilla/contract/billers';
import type { Currency } from '@orilla/contract/currency';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { spacing } from '../../theme';
import ActionButton from '../ActionButton';

interface MoneyActionsProps {
  /** Preselects the wallet in each flow. */
  currency?: Currency;
  disabled?: boolean;
}

export default function MoneyActions({
  currency,
  disabled = false,
}: MoneyActionsProps): ReactElement {
  const { t } = useTranslation('wallets');
  const { navigate } = useNavigation();
  const isDisabled = !useIsOnline() || disabled;
  const billCountry = BILL_COUNTRIES.find(
    country => BILL_CURRENCIES[country] === currency,
  );

  return (
    <View style={styles.row}>
      <ActionButton
        icon="arrow-down"
        label={t('actions.deposit')}
        disabled={isDisabled}
        onPress={() => navigate('Deposit', { currency })}
      />
      <ActionButton
        icon="arrow-up"
        label={t('actions.withdraw')}
        disabled={isDisabled}
        onPress={() => navigate('Withdraw', { currency })}
      />
      <ActionButton
        icon="swap-horizontal"
        label={t('actions.exchange')}
        disabled={isDisabled}
        onPress={() => navigate('Exchange', { currency })}
      />
      <ActionButton
        icon="send-outline"
        variant="accent"
        label={t('actions.send')}
        disabled={isDisabled}
        onPress={() => navigate('Send', { currency })}
      />
      {(currency === undefined || billCountry) && (
        <ActionButton
          icon="receipt-text-outline"
          label={t('actions.payBills')}
          disabled={isDisabled}
          onPress={() => navigate('Bills', { country: billCountry })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: -spacing.sm },
});

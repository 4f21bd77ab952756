import { Decimal } from '@orilla/contract/amount';
import type { Wallet } from '@orilla/contract/wallets';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Balance from '../../components/Balance';
import CurrencyIcon from '../../components/CurrencyIcon';
import DetailList from '../../components/DetailList';
import DetailRow from '../../components/DetailRow';
import Divider from '../../components/Divider';
import Text from '../../components/Text';
import WalletStatusBadge from '../../components/wallets/WalletStatusBadge';
import { spacing } from '../../theme';

interface WalletBalanceProps {
  wallet: Wallet;
}

export default function WalletBalance({
  wallet,
}: WalletBalanceProps): ReactElement {
  const { t } = useTranslation('wallets');
  const format = { currency: wallet.currency, precision: 'full' } as const;

  return (
    <DetailList>
      <View style={styles.summary}>
        <View style={styles.labelRow}>
          <CurrencyIcon currency={wallet.currency} size={32} />
          <Text color="muted" style={styles.label}>
            {t('balance')}
          </Text>
          <WalletStatusBadge status={wallet.status} />
        </View>
        <Balance {...format} amount={wallet.balance} variant="display" />
      </View>
      {new Decimal(wallet.heldAmount).gt('0') && (
        <>
          <Divider />
          <DetailRow
            label={t('available')}
            value={
              <Balance
                {...format}
                amount={wallet.availableBalance}
                variant="bodyMedium"
              />
            }
          />
          <DetailRow
            label={t('held')}
            value={
              <Balance
                {...format}
                amount={wallet.heldAmount}
                variant="bodyMedium"
              />
            }
          />
        </>
      )}
    </DetailList>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm, paddingVertical: spacing.sm },
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  label: { flexGrow: 1 },
});

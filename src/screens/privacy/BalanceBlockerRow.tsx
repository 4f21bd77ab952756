import { isRemainder, type BalanceBlocker } from '@orilla/contract/deletion';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Balance from '../../components/Balance';
import CurrencyIcon from '../../components/CurrencyIcon';
import Text from '../../components/Text';
import TextLink from '../../components/TextLink';
import { layout, spacing } from '../../theme';
import ForfeitLink from './ForfeitLink';

interface BalanceBlockerRowProps {
  blocker: BalanceBlocker;
}

export default function BalanceBlockerRow({
  blocker,
}: BalanceBlockerRowProps): ReactElement {
  const { t } = useTranslation(['privacy', 'wallets']);
  const { navigate } = useNavigation();
  const { currency, amount, isWithdrawable, isExchangeable } = blocker;
  const title = t(`wallets:titles.${currency}`);

  return (
    <View role="group" aria-label={title} style={styles.row}>
      <CurrencyIcon currency={currency} />
      <View style={styles.content}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="muted">
          {t(isRemainder(blocker) ? 'blockers.remainder' : 'blockers.balance')}{' '}
          <Balance
            variant="caption"
            color="muted"
            amount={amount}
            currency={currency}
          />
        </Text>
        <View style={styles.actions}>
          {isWithdrawable && (
            <TextLink
              label={t('wallets:actions.withdraw')}
              onPress={() => navigate('Withdraw', { currency })}
            />
          )}
          {isExchangeable && (
            <TextLink
              label={t('wallets:actions.exchange')}
              onPress={() => navigate('Exchange', { currency })}
            />
          )}
          {isRemainder(blocker) && <ForfeitLink blocker={blocker} />}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: layout.rowGap,
    paddingTop: layout.rowGap,
    paddingHorizontal: spacing.md,
  },
  content: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
});

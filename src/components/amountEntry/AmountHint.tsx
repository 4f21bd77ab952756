import type { Wallet } from '@orilla/contract/wallets';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsCompactHeight } from '../../hooks/amountEntry/useIsCompactHeight';
import { useAmountFormat } from '../../hooks/useAmountFormat';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../theme';
import Text from '../Text';

interface AmountHintProps {
  wallet: Wallet | undefined;
  error: string | undefined;
}

/** The available balance, and what is wrong with the typed amount. */
export default function AmountHint({
  wallet,
  error,
}: AmountHintProps): ReactElement {
  const { t } = useTranslation('amountEntry');
  const { formatAmount } = useAmountFormat();
  const isCompact = useIsCompactHeight();
  useAnnouncement(error);

  return (
    <View style={isCompact ? styles.inline : styles.stacked}>
      {wallet && (
        <Text variant="caption" color="muted">
          {t('available', {
            amount: formatAmount(wallet.availableBalance, wallet.currency),
          })}
        </Text>
      )}
      {error !== undefined && (
        <Text role="alert" variant="captionMedium" color="error">
          {error}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  inline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  stacked: { alignItems: 'flex-end' },
});

import type { WalletList } from '@orilla/contract/wallets';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Balance from '../../components/Balance';
import BrandCard, { SUN_WIDTH } from '../../components/BrandCard';
import Text from '../../components/Text';
import { brandColors } from '../../theme';

interface TotalValueCardProps {
  walletList: WalletList;
}

export default function TotalValueCard({
  walletList,
}: TotalValueCardProps): ReactElement {
  const { t } = useTranslation('home');
  const { totalValue, displayCurrency, items } = walletList;

  return (
    <BrandCard style={styles.card}>
      <Text variant="caption" style={styles.caption}>
        {t('total.label')}
      </Text>
      {totalValue === null ? (
        <Text variant="heading" style={styles.total}>
          {t('total.unavailable')}
        </Text>
      ) : (
        <Balance
          amount={totalValue}
          currency={displayCurrency}
          variant="display"
          style={styles.total}
        />
      )}
      <Text variant="caption" style={styles.caption}>
        {totalValue === null
          ? t('total.noRate')
          : t('total.caption', {
              walletCount: items.length,
              currency: displayCurrency,
            })}
      </Text>
    </BrandCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingRight: SUN_WIDTH },
  total: { color: brandColors.white },
  caption: { color: brandColors.cardMuted },
});

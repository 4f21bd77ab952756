import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Badge from '../../components/Badge';
import BrandCard, { SUN_WIDTH } from '../../components/BrandCard';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import { brandColors, spacing } from '../../theme';
import BankDepositDetails from '../deposit/BankDepositDetails';
import ShareDepositButtons from '../deposit/ShareDepositButtons';

interface ActiveIbanProps {
  holderName: string;
  iban: string;
  bic: string;
}

export default function ActiveIban(account: ActiveIbanProps): ReactElement {
  const { t } = useTranslation('iban');
  const instructions = { ...account, kind: 'iban', reference: null } as const;

  return (
    <Screen
      title={t('title')}
      footer={
        <ShareDepositButtons
          instructions={instructions}
          currency="EUR"
          amount={null}
        />
      }
    >
      <BrandCard>
        <View style={styles.summary}>
          <Text role="heading" variant="heading" style={styles.heading}>
            {t('active.title')}
          </Text>
          <Badge tone="success" label={t('summary.active')} />
        </View>
      </BrandCard>
      <BankDepositDetails instructions={instructions} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md, marginRight: SUN_WIDTH },
  heading: { color: brandColors.white },
});

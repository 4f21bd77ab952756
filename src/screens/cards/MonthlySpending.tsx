import { Decimal } from '@orilla/contract/amount';
import { CARD_PROGRAMS } from '@orilla/contract/cardPrograms';
import type { Card as PaymentCard } from '@orilla/contract/cards';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Balance from '../../components/Balance';
import Card from '../../components/Card';
import ProgressBar from '../../components/ProgressBar';
import Text from '../../components/Text';
import { spacing } from '../../theme';

function getUsedFraction(spent: string, limit: string): number {
  return Math.min(1, Number(new Decimal(spent).div(limit).toFixed(2)));
}

interface MonthlySpendingProps {
  card: PaymentCard;
}

export default function MonthlySpending({
  card: { program, monthlySpent, monthlyLimit },
}: MonthlySpendingProps): ReactElement {
  const { t } = useTranslation('cards');

  return (
    <Card style={styles.card}>
      <Text variant="caption" color="muted">
        {t('limits.spent', { name: t(`programs.${program}.name`) })}
      </Text>
      <Balance
        amount={monthlySpent}
        currency={CARD_PROGRAMS[program].currency}
        variant="display"
      />
      {monthlyLimit !== null && (
        <ProgressBar
          progress={getUsedFraction(monthlySpent, monthlyLimit)}
          label={t('limits.used')}
        />
      )}
      <Text variant="caption" color="muted">
        {t('limits.spentHint')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});

import { maskAccount } from '@orilla/contract/accounts/format';
import type { Beneficiary } from '@orilla/contract/beneficiaries';
import type { PayoutMethod } from '@orilla/contract/payouts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import { useAmountFormat } from '../../hooks/useAmountFormat';
import { formatArrival } from './formatArrival';

interface PayoutDestinationProps {
  beneficiary: Beneficiary;
  method: PayoutMethod | undefined;
}

export default function PayoutDestination({
  beneficiary,
  method,
}: PayoutDestinationProps): ReactElement {
  const { t } = useTranslation('send');
  const { formatAmount } = useAmountFormat();
  const isCrypto = beneficiary.kind === 'crypto';

  function describeMethod({
    minimumAmount,
    currency,
    expectedMinutes,
  }: PayoutMethod): string {
    return isCrypto
      ? t('destination.minimum', {
          amount: formatAmount(minimumAmount, currency),
        })
      : t('destination.arrival', { arrival: formatArrival(expectedMinutes) });
  }

  return (
    <Card style={styles.card}>
      <ListRow
        icon={isCrypto ? 'wallet-outline' : 'bank-outline'}
        title={maskAccount(beneficiary)}
        subtitle={method && describeMethod(method)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
});

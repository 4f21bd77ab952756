import { Decimal } from '@orilla/contract/amount';
import type { Transaction } from '@orilla/contract/transactions';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Amount from '../../components/Amount';
import StatusMedallion from '../../components/StatusMedallion';
import Text from '../../components/Text';
import { STATUS_ICONS } from '../../components/transactions/transactionIcons';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../theme';
import {
  isCardSpending,
  isExchange,
  isOutgoing,
} from '../../utils/transactions';

function getStatusLine(
  transaction: Transaction,
  t: TFunction<['receipt', 'activity']>,
): string {
  const { counterparty, status, queued } = transaction;
  const direction = isOutgoing(transaction) ? 'outgoing' : 'incoming';
  if (queued) {
    return t('summary.queued');
  }
  if (counterparty === null) {
    return t(`activity:status.${status}`);
  }
  if (isCardSpending(transaction)) {
    return t(`summary.card.${status}`, { name: counterparty });
  }
  return isExchange(transaction)
    ? t(`summary.${direction}.exchange`, { currency: counterparty })
    : t(`summary.${direction}.${status}`, { name: counterparty });
}

interface ReceiptSummaryProps {
  transaction: Transaction;
}

export default function ReceiptSummary({
  transaction,
}: ReceiptSummaryProps): ReactElement {
  const { t } = useTranslation(['receipt', 'activity']);
  const statusLine = getStatusLine(transaction, t);
  useAnnouncement(statusLine);

  return (
    <View style={styles.summary}>
      <StatusMedallion {...STATUS_ICONS[transaction.status]} />
      <View>
        <Amount
          amount={new Decimal(transaction.amount).abs().toFixed()}
          currency={transaction.currency}
          precision="full"
          variant="display"
          align="center"
        />
        <Text color="muted" align="center">
          {statusLine}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm, paddingTop: spacing.sm },
});

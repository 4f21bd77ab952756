import { isTrackable } from '@orilla/contract/tracking';
import type { Receipt } from '@orilla/contract/transactions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import ListGroup from '../../components/ListGroup';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import StaleDataNotice from '../../components/StaleDataNotice';
import { useCachedTransaction } from '../../hooks/activity/useCachedTransaction';
import { useReceipt } from '../../hooks/activity/useReceipt';
import { useReceiptSharing } from '../../hooks/activity/useReceiptSharing';
import type { ScreenProps } from '../../navigation/types';
import { spacing, useTheme } from '../../theme';
import { isOutgoing, isVoided } from '../../utils/transactions';
import ReceiptActions from '../plans/ReceiptActions';
import GetHelpRow from '../support/GetHelpRow';
import DisputeRow from './DisputeRow';
import ReceiptSections from './ReceiptSections';
import ReceiptSummary from './ReceiptSummary';
import RevokeTrackingRow from './RevokeTrackingRow';
import ShareTrackingButton from './ShareTrackingButton';

function hasDisputeRow(receipt: Receipt): boolean {
  return (
    !!receipt.cardPayment?.disputeTicketId ||
    (isOutgoing(receipt) && !isVoided(receipt))
  );
}

export default function ReceiptScreen({
  route,
  navigation,
}: ScreenProps<'Receipt'>): ReactElement {
  const { transactionId } = route.params;
  const { t } = useTranslation(['receipt', 'common']);
  const { colors } = useTheme();
  const query = useReceipt(transactionId);
  const cachedTransaction = useCachedTransaction(transactionId);
  const { viewRef, isSharing, shareReceipt } = useReceiptSharing();
  const transaction = query.data ?? cachedTransaction;

  return (
    <Screen
      title={t('title')}
      headerRight={
        query.data && (
          <IconButton
            icon="share-variant-outline"
            label={t('share')}
            disabled={isSharing}
            onPress={() => shareReceipt(query.data.reference)}
          />
        )
      }
      onRefresh={query.refetch}
      footer={
        <>
          {transaction && isTrackable(transaction) && (
            <ShareTrackingButton transactionId={transactionId} />
          )}
          <Button label={t('common:done')} onPress={navigation.goBack} />
        </>
      }
    >
      <View
        ref={viewRef}
        collapsable={false}
        style={[styles.capturedView, { backgroundColor: colors.page }]}
      >
        {transaction?.status === 'pending' && <StaleDataNotice query={query} />}
        {transaction && <ReceiptSummary transaction={transaction} />}
        <QueryView query={query}>
          {receipt => <ReceiptSections receipt={receipt} />}
        </QueryView>
      </View>
      {query.data && <ReceiptActions receipt={query.data} />}
      {query.data && <RevokeTrackingRow receipt={query.data} />}
      {transaction && (
        <ListGroup>
          {query.data?.cardPayment && hasDisputeRow(query.data) && (
            <DisputeRow
              transactionId={transactionId}
              payment={query.data.cardPayment}
            />
          )}
          <GetHelpRow transaction={transaction} />
        </ListGroup>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Takes over the Screen's padding, so that the shared image has a margin.
  capturedView: { gap: spacing.md, margin: -spacing.md, padding: spacing.md },
});

import type { PaymentRequest } from '@orilla/contract/paymentRequests';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import { useAmountFormat } from '../../hooks/useAmountFormat';
import { useCopyToClipboard } from '../../hooks/useCopyToClipboard';
import { useShareText } from '../../hooks/useShareText';
import { spacing } from '../../theme';

interface ShareRequestButtonsProps {
  request: PaymentRequest;
  url: string;
}

export default function ShareRequestButtons({
  request,
  url,
}: ShareRequestButtonsProps): ReactElement {
  const { t } = useTranslation('getPaid');
  const { formatAmount } = useAmountFormat();
  const copyToClipboard = useCopyToClipboard();
  const shareText = useShareText();
  const amount = formatAmount(request.amount, request.currency);

  return (
    <View style={styles.row}>
      <Button
        variant="secondary"
        label={t('request.copy')}
        onPress={() => copyToClipboard(url)}
        style={styles.button}
      />
      <Button
        label={t('request.share')}
        onPress={() => shareText(t('request.shareText', { amount, url }))}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});

import type { Currency } from '@orilla/contract/currency';
import type { DepositInstructions } from '@orilla/contract/deposits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import { useAmountFormat } from '../../hooks/useAmountFormat';
import { useCopyToClipboard } from '../../hooks/useCopyToClipboard';
import { useShareText } from '../../hooks/useShareText';
import { spacing } from '../../theme';
import { getDepositFields } from './depositFields';

interface ShareDepositButtonsProps {
  instructions: DepositInstructions;
  currency: Currency;
  amount: string | null;
}

export default function ShareDepositButtons({
  instructions,
  currency,
  amount,
}: ShareDepositButtonsProps): ReactElement {
  const { t } = useTranslation('deposit');
  const shareText = useShareText();
  const { formatAmount } = useAmountFormat();
  const copyToClipboard = useCopyToClipboard();

  const amountField =
    amount === null
      ? { label: t('fields.currency'), value: currency }
      : { label: t('fields.amount'), value: formatAmount(amount, currency) };
  const text = [...getDepositFields(instructions), amountField]
    .map(({ label, value }) => `${label}: ${value}`)
    .join('\n');

  const shareDetails = () => shareText(text);

  if (instructions.kind === 'crypto') {
    return <Button label={t('shareAddress')} onPress={shareDetails} />;
  }
  return (
    <View style={styles.row}>
      <Button
        variant="secondary"
        label={t('copyAll')}
        onPress={() => copyToClipboard(text)}
        style={styles.button}
      />
      <Button label={t('share')} onPress={shareDetails} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});

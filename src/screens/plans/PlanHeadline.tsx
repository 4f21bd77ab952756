import type { PlanCurrency, PlanPreview } from '@orilla/contract/plans';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import FittedText from '../../components/FittedText';
import Text from '../../components/Text';
import { useAmountFormat } from '../../hooks/useAmountFormat';

interface PlanHeadlineProps {
  currency: PlanCurrency;
  /** Undefined until the billers have answered. */
  preview: Pick<PlanPreview, 'lines' | 'totalAmount'> | undefined;
}

export default function PlanHeadline({
  currency,
  preview,
}: PlanHeadlineProps): ReactElement {
  const { t } = useTranslation('plans');
  const { formatAmount } = useAmountFormat();
  const payableLines = preview?.lines.filter(
    line => line.omissionReason === null,
  );

  return (
    <View accessible>
      <FittedText align="center" color={preview ? 'text' : 'muted'}>
        {preview ? formatAmount(preview.totalAmount, currency) : '…'}
      </FittedText>
      <Text align="center" color="muted">
        {payableLines
          ? t('paymentCount', { count: payableLines.length })
          : t('total')}
      </Text>
    </View>
  );
}

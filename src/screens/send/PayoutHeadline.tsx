import type { Beneficiary } from '@orilla/contract/beneficiaries';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import FittedText from '../../components/FittedText';
import Text from '../../components/Text';
import { useAmountFormat } from '../../hooks/useAmountFormat';

interface PayoutHeadlineProps {
  beneficiary: Pick<Beneficiary, 'name' | 'currency'>;
  /** What the beneficiary gets; null until it is quoted. */
  amount: string | null;
}

export default function PayoutHeadline({
  beneficiary: { name, currency },
  amount,
}: PayoutHeadlineProps): ReactElement {
  const { t } = useTranslation('send');
  const { formatAmount } = useAmountFormat();

  return (
    <View accessible>
      <FittedText align="center" color={amount === null ? 'muted' : 'text'}>
        {amount === null
          ? '…'
          : formatAmount(amount, currency, { precision: 'full' })}
      </FittedText>
      <Text align="center" color="muted">
        {t('review.toBeneficiary', { name })}
      </Text>
    </View>
  );
}

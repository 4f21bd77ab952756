import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import DetailList from '../../components/DetailList';
import DetailRow from '../../components/DetailRow';
import Notice from '../../components/Notice';
import type { ServicePaymentReview } from '../../hooks/bills/useServicePayment';
import { useAmountFormat } from '../../hooks/useAmountFormat';
import ShortfallExchange from './ShortfallExchange';

interface FundingDetailsProps {
  review: ServicePaymentReview;
}

/** Says which wallet pays, and how its shortfall can be covered. */
export default function FundingDetails({
  review: { conversion, availableBalance, shortfall, selectSource },
}: FundingDetailsProps): ReactElement {
  const { t } = useTranslation(['bills', 'common']);
  const { navigate } = useNavigation();
  const { formatAmount } = useAmountFormat();
  const { from, to: currency } = conversion;

  if (shortfall === null) {
    return (
      <DetailList>
        <DetailRow
          label={t('funding.wallet')}
          value={t(`common:currencies.${currency}`)}
        />
        {availableBalance !== undefined && (
          <DetailRow
            label={t('funding.available')}
            value={formatAmount(availableBalance, currency)}
          />
        )}
        <DetailRow
          label={t('funding.fee')}
          value={formatAmount('0', currency)}
        />
      </DetailList>
    );
  }

  const title = t('funding.shortfall', {
    amount: formatAmount(shortfall, currency),
  });
  if (from === currency) {
    return (
      <Notice
        title={title}
        message={t('funding.noSource')}
        action={{
          label: t('funding.deposit', { currency }),
          onPress: () => navigate('Deposit', { currency, amount: shortfall }),
        }}
      />
    );
  }
  return (
    <>
      <Notice
        icon="swap-horizontal"
        title={title}
        message={t('funding.exchangeNote', { currency })}
      />
      <ShortfallExchange
        conversion={conversion}
        onSelectSource={selectSource}
      />
    </>
  );
}

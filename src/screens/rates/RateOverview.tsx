import { formatDecimal } from '@orilla/contract/amountFormat';
import type { RateHistory, RatePoint } from '@orilla/contract/rateHistory';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Text from '../../components/Text';
import { useAmountFormat } from '../../hooks/useAmountFormat';
import { useDateFormat } from '../../hooks/useDateFormat';
import RateChart from './RateChart';

interface RateOverviewProps {
  history: RateHistory;
}

function getTrend(changePercent: string): 'up' | 'down' | 'flat' {
  if (changePercent === '0.00') {
    return 'flat';
  }
  return changePercent.startsWith('-') ? 'down' : 'up';
}

export default function RateOverview({
  history,
}: RateOverviewProps): ReactElement {
  const { base, counter, range, changePercent } = history;
  const { t } = useTranslation('rates');
  const { formatRateValue, separators } = useAmountFormat();
  const { formatDateTime } = useDateFormat();
  const [selectedPoint, setSelectedPoint] = useState<RatePoint>();

  return (
    <>
      <View accessible>
        <Text color="muted">1 {base} =</Text>
        <Text variant="display">
          {formatRateValue((selectedPoint ?? history).rate)} {counter}
        </Text>
        <Text variant="label" color="muted">
          {selectedPoint
            ? formatDateTime(selectedPoint.time)
            : t(`trends.${getTrend(changePercent)}`, {
                percent: formatDecimal(
                  changePercent.replace('-', ''),
                  separators,
                ),
                period: t(`periods.${range}`),
              })}
        </Text>
      </View>
      <View>
        <RateChart history={history} onSelectPoint={setSelectedPoint} />
        <Text variant="caption" color="muted" align="center">
          {t('extremes', {
            low: formatRateValue(history.lowestRate),
            high: formatRateValue(history.highestRate),
          })}
        </Text>
      </View>
    </>
  );
}

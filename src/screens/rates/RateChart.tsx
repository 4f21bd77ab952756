import type { RateHistory, RatePoint } from '@orilla/contract/rateHistory';
import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LineChart } from 'react-native-chart-kit/v2';
import ChartFrame from '../../components/charts/ChartFrame';
import { useAmountFormat } from '../../hooks/useAmountFormat';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useTheme } from '../../theme';

interface RateChartProps {
  history: RateHistory;
  /** Called with the point under the finger, and with undefined when it lifts. */
  onSelectPoint(point: RatePoint | undefined): void;
}

function RateChart({
  history: { base, counter, range, points, rate },
  onSelectPoint,
}: RateChartProps): ReactElement {
  const { t } = useTranslation('rates');
  const { colors } = useTheme();
  const { formatRateValue } = useAmountFormat();
  const { formatTime, formatDay, formatShortMonth } = useDateFormat();
  const formatAxisTime = {
    day: formatTime,
    week: formatDay,
    month: formatDay,
    year: formatShortMonth,
  }[range];
  // The floats only position the line.
  const data = useMemo(
    () => points.map(point => ({ ...point, value: Number(point.rate) })),
    [points],
  );

  return (
    <ChartFrame>
      {chartProps => (
        <LineChart
          {...chartProps}
          accessibilityLabel={t('chartLabel', {
            base,
            counter,
            period: t(`periods.${range}`),
            firstRate: formatRateValue(points[0]?.rate ?? rate),
            lastRate: formatRateValue(rate),
          })}
          data={data}
          xKey="time"
          series={[{ yKey: 'value', strokeWidth: 2 }]}
          yDomain={{ includeZero: false, nice: true }}
          area
          areaFill={{
            fromColor: colors.accent,
            toColor: colors.accent,
            fromOpacity: 0.3,
            toOpacity: 0,
          }}
          showDots={data.length === 1}
          showHorizontalGridLines
          labelMinGap={24}
          crosshair
          tooltip={false}
          interaction={{
            mode: 'scrub',
            selectionPersistence: 'whileActive',
            onSelect: ({ index }) => onSelectPoint(points[index]),
            onDeselect: () => onSelectPoint(undefined),
          }}
          formatXLabel={time => formatAxisTime(String(time))}
        />
      )}
    </ChartFrame>
  );
}

// Scrubbing renders the parent on every move, which must not rebuild the chart's model.
export default memo(RateChart);

import {
  FLOW_CATEGORIES,
  type MonthTotals,
} from '@orilla/contract/monthlyTotals';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BarChart } from 'react-native-chart-kit/v2';
import { Rect } from 'react-native-svg';
import ChartFrame from '../../components/charts/ChartFrame';
import { useFlowColors } from '../../hooks/activity/useFlowColors';
import { useDateFormat } from '../../hooks/useDateFormat';
import { usePreferencesStore } from '../../stores/preferencesStore';
import { opacity } from '../../theme';

interface MonthlyChartProps {
  months: MonthTotals[];
  selectedMonth: string;
  onSelectIndex(index: number): void;
}

/** The float only sizes a bar. */
function toBarValue(amount: string): number {
  return Math.max(0, Number(amount));
}

export default function MonthlyChart({
  months,
  selectedMonth,
  onSelectIndex,
}: MonthlyChartProps): ReactElement {
  const { t } = useTranslation('activity');
  const { formatShortMonth } = useDateFormat();
  const flowColors = useFlowColors();
  const hideBalances = usePreferencesStore(state => state.hideBalances);

  return (
    <ChartFrame>
      {chartProps => (
        <BarChart
          {...chartProps}
          accessibilityLabel={t('monthly.chartLabel')}
          data={months.map(({ month, received, spent, sentHome }) => ({
            month,
            received: toBarValue(received),
            spent: toBarValue(spent),
            sentHome: toBarValue(sentHome),
          }))}
          xKey="month"
          series={FLOW_CATEGORIES.map(yKey => ({
            yKey,
            color: flowColors[yKey],
          }))}
          yDomain={{ min: 0, nice: true }}
          legend={false}
          tooltip={false}
          labelStrategy="show"
          showYAxisLabels={!hideBalances}
          selectionAnimation={false}
          interaction={{
            mode: 'tap',
            onSelect: ({ dataIndex }) => onSelectIndex(dataIndex),
          }}
          formatXLabel={month => formatShortMonth(String(month))}
          renderBar={({ bar }) => (
            <Rect
              x={bar.x}
              y={bar.y}
              width={bar.width}
              height={bar.height}
              rx={3}
              fill={bar.color}
              opacity={bar.xValue === selectedMonth ? 1 : opacity.disabled}
            />
          )}
        />
      )}
    </ChartFrame>
  );
}

import { useTheme } from '@mui/material';
import type { Volume, VolumeReport } from '@orilla/contract/staff/overview';
import type { ReactElement } from 'react';
import { Bar, BarChart, CartesianGrid, Tooltip, XAxis, YAxis } from 'recharts';
import { formatCalendarDate } from '../format';

const compactNumberFormat = new Intl.NumberFormat('en', {
  notation: 'compact',
  maximumSignificantDigits: 3,
});
const dayFormat = new Intl.DateTimeFormat('en-GB', {
  day: 'numeric',
  month: 'short',
  timeZone: 'UTC',
});

export interface Series {
  key: keyof Volume;
  label: string;
  color: string;
}

interface DailyBarChartProps {
  days: VolumeReport['days'];
  series: Series[];
  height: number;
  formatValue(value: string): string;
}

export default function DailyBarChart({
  days,
  series,
  height,
  formatValue,
}: DailyBarChartProps): ReactElement {
  const { palette, shape } = useTheme();
  const axisProps = {
    axisLine: false,
    tickLine: false,
    tick: { fill: palette.text.secondary, fontSize: 12 },
  };

  return (
    <BarChart responsive width="100%" height={height} data={days} barGap={1}>
      <CartesianGrid vertical={false} stroke={palette.divider} />
      <XAxis
        {...axisProps}
        dataKey="utcDate"
        minTickGap={32}
        tickFormatter={date => dayFormat.format(new Date(date))}
      />
      <YAxis
        {...axisProps}
        width={48}
        allowDecimals={false}
        niceTicks="snap125"
        tickFormatter={compactNumberFormat.format}
      />
      <Tooltip
        cursor={{ fill: palette.action.hover }}
        contentStyle={{
          background: palette.background.paper,
          borderColor: palette.divider,
          borderRadius: shape.borderRadius,
        }}
        itemStyle={{ color: palette.text.primary }}
        separator=": "
        labelFormatter={date => formatCalendarDate(String(date))}
        formatter={value => formatValue(String(value))}
      />
      {series.map(({ key, label, color }) => (
        <Bar
          key={key}
          dataKey={key}
          name={label}
          fill={color}
          radius={[3, 3, 0, 0]}
          isAnimationActive={false}
        />
      ))}
    </BarChart>
  );
}

import { Box, Typography, useTheme } from '@mui/material';
import type { VolumeReport } from '@orilla/contract/staff/overview';
import type { ReactElement } from 'react';
import ColumnGrid from '../components/ColumnGrid';
import { formatMoney } from '../format';
import DailyBarChart, { type Series } from './DailyBarChart';

interface VolumeChartsProps {
  report: VolumeReport;
}

export default function VolumeCharts({
  report: { currency, total, days },
}: VolumeChartsProps): ReactElement {
  const { palette } = useTheme();
  const moneySeries = [
    { key: 'moneyIn', label: 'Money in', color: palette.success.main },
    { key: 'moneyOut', label: 'Money out', color: palette.text.primary },
    { key: 'exchanged', label: 'Exchanged', color: palette.secondary.main },
  ] satisfies Series[];

  return (
    <>
      <ColumnGrid>
        {moneySeries.map(({ key, label, color }) => (
          <div key={key}>
            <Typography variant="body2" color="textSecondary">
              <Box component="span" color={color} mr={0.75} aria-hidden>
                ●
              </Box>
              {label}
            </Typography>
            <Typography variant="h6" component="p">
              {formatMoney(total[key], currency)}
            </Typography>
          </div>
        ))}
      </ColumnGrid>
      <DailyBarChart
        days={days}
        series={moneySeries}
        height={240}
        formatValue={amount => formatMoney(amount, currency)}
      />
      <Typography variant="body2" color="textSecondary">
        Transactions: {total.transactionCount.toLocaleString()}
      </Typography>
      <DailyBarChart
        days={days}
        series={[
          {
            key: 'transactionCount',
            label: 'Transactions',
            color: palette.text.disabled,
          },
        ]}
        height={130}
        formatValue={count => Number(count).toLocaleString()}
      />
    </>
  );
}

import { formatDecimal } from '@orilla/contract/amountFormat';
import type { StatementTotals } from '@orilla/contract/staff/bankFiles';
import type { ReactElement } from 'react';
import { DataTable } from 'react-admin';
import RecordTable from '../components/RecordTable';
import { SEPARATORS } from '../format';

const MIN_DECIMAL_PLACES = 2;

const Column = DataTable.Col<StatementTotals & { id: number }>;

function formatTotal(amount: string): string {
  const [integer, fraction = ''] = amount.split('.');
  return formatDecimal(
    `${integer}.${fraction.padEnd(MIN_DECIMAL_PLACES, '0')}`,
    SEPARATORS,
  );
}

interface TotalsTableProps {
  totals: StatementTotals[];
}

export default function TotalsTable({
  totals,
}: TotalsTableProps): ReactElement {
  return (
    <RecordTable records={totals.map((row, id) => ({ ...row, id }))}>
      <Column label="Account" render={row => row.account} />
      <Column label="Currency" render={row => row.currency} />
      <Column
        label="Booked entries"
        align="right"
        render={row => row.entryCount.toLocaleString()}
      />
      <Column
        label="Money in"
        align="right"
        render={row => formatTotal(row.creditTotal)}
      />
      <Column
        label="Money out"
        align="right"
        render={row => formatTotal(row.debitTotal)}
      />
      <Column
        label="Closing balance"
        align="right"
        render={({ closingBalance }) =>
          closingBalance ? formatTotal(closingBalance) : '—'
        }
      />
    </RecordTable>
  );
}

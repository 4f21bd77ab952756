import { Stack, Typography } from '@mui/material';
import type { RailLine } from '@orilla/contract/staff/reconciliation';
import type { ReactElement } from 'react';
import { DataTable } from 'react-admin';
import Amount from '../components/Amount';
import RecordTable from '../components/RecordTable';
import StatusBadge from '../components/StatusBadge';
import CorrectRailButton from '../corrections/CorrectRailButton';
import { formatCalendarDate } from '../format';
import { formatRailName } from './formatRailName';

const AMOUNT_COLUMNS = [
  { label: 'Our books', field: 'bookBalance' },
  { label: 'The rail says', field: 'railBalance' },
  { label: 'Difference', field: 'difference' },
] as const;

const STATUS_BADGES = {
  matched: { label: 'Matches', tone: 'success' },
  different: { label: 'Differs', tone: 'error' },
  unavailable: { label: 'No answer', tone: 'warning' },
} as const;

const Column = DataTable.Col<RailLine>;

interface RailTableProps {
  lines: RailLine[];
  canCorrect: boolean;
}

export default function RailTable({
  lines,
  canCorrect,
}: RailTableProps): ReactElement {
  return (
    <RecordTable records={lines.map((line, id) => ({ ...line, id }))}>
      <Column
        label="Rail"
        render={({ rail, statementDate }) => (
          <>
            <div>{formatRailName(rail)}</div>
            {statementDate && (
              <Typography variant="caption" color="textSecondary">
                Statement of {formatCalendarDate(statementDate)}, and later
                reports
              </Typography>
            )}
          </>
        )}
      />
      {AMOUNT_COLUMNS.map(({ label, field }) => (
        <Column
          key={field}
          label={label}
          align="right"
          render={({ [field]: amount, currency }) =>
            amount ? <Amount amount={amount} currency={currency} /> : '—'
          }
        />
      ))}
      <Column
        label="Status"
        align="right"
        render={line => (
          <Stack
            direction="row"
            spacing={1}
            alignItems="center"
            justifyContent="end"
          >
            {canCorrect && line.status === 'different' && (
              <CorrectRailButton line={line} />
            )}
            <StatusBadge status={line.status} {...STATUS_BADGES[line.status]} />
          </Stack>
        )}
      />
    </RecordTable>
  );
}

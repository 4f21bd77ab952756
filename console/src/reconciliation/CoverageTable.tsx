import {
  isShortfall,
  type Coverage,
} from '@orilla/contract/staff/reconciliation';
import type { ReactElement } from 'react';
import { DataTable } from 'react-admin';
import Amount from '../components/Amount';
import RecordTable from '../components/RecordTable';
import StatusBadge from '../components/StatusBadge';

const AMOUNT_COLUMNS = [
  { label: 'Owed to holders', field: 'owedAmount' },
  { label: 'Held on rails', field: 'heldAmount' },
  { label: 'Surplus', field: 'surplus' },
] as const;

const Column = DataTable.Col<Coverage>;

interface CoverageTableProps {
  coverage: Coverage[];
}

export default function CoverageTable({
  coverage,
}: CoverageTableProps): ReactElement {
  return (
    <RecordTable
      records={coverage.map(line => ({ ...line, id: line.currency }))}
    >
      <Column label="Currency" render={line => line.currency} />
      {AMOUNT_COLUMNS.map(({ label, field }) => (
        <Column
          key={field}
          label={label}
          align="right"
          render={line => (
            <Amount amount={line[field]} currency={line.currency} />
          )}
        />
      ))}
      <Column
        label="Status"
        align="right"
        render={line =>
          isShortfall(line) ? (
            <StatusBadge status="shortfall" tone="error" />
          ) : (
            <StatusBadge status="covered" tone="success" />
          )
        }
      />
    </RecordTable>
  );
}

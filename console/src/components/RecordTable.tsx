import { Card } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import { DataTable, type RaRecord } from 'react-admin';

interface RecordTableProps {
  records: RaRecord[];
  /** `DataTable.Col` elements. */
  children: ReactNode;
}

/** A table of records that are already loaded. */
export default function RecordTable({
  records,
  children,
}: RecordTableProps): ReactElement {
  return (
    <Card sx={{ overflowX: 'auto' }}>
      <DataTable
        data={records}
        total={records.length}
        isPending={false}
        bulkActionButtons={false}
        rowClick={false}
        hover={false}
      >
        {children}
      </DataTable>
    </Card>
  );
}

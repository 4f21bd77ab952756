import type { ReconciliationReport } from '@orilla/contract/staff/reconciliation';
import type { Generated, Selectable } from 'kysely';

interface ReconciliationsTable {
  id: string;
  fingerprint: Generated<string>;
  report: ReconciliationReport;
  createdAt: Date;
}

export type ReconciliationRow = Selectable<ReconciliationsTable>;

declare module '../database/tables' {
  interface Tables {
    reconciliations: ReconciliationsTable;
  }
}

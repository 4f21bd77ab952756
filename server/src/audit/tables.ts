export interface AuditEntryRow {
  id: string;
  action: string;
  staffId: string | null;
  profileId: string | null;
  targetId: string | null;
  createdAt: Date;
}

declare module '../database/tables' {
  interface Tables {
    auditEntries: AuditEntryRow;
  }
}

export interface NoticeRow {
  profileId: string;
  id: string;
  kind: string;
  params: Record<string, unknown>;
  isRead: boolean;
  deduplicationKey: string | null;
  createdAt: Date;
}

declare module '../database/tables' {
  interface Tables {
    notices: NoticeRow;
  }
}

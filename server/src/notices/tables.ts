export interface NoticeRow {
  profileId: string;
  id: string;
  kind: string;
  params: Record<string, unknown>;
  isRead: boolean;
  createdAt: Date;
}

declare module '../database/tables' {
  interface Tables {
    notices: NoticeRow;
  }
}

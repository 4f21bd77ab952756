import type { ApprovalDecision } from '@orilla/contract/staff/approvals';

export interface ApprovalRow {
  id: string;
  kind: string;
  payload: object;
  profileId: string | null;
  requesterId: string;
  deciderId: string | null;
  decision: ApprovalDecision | null;
  createdAt: Date;
  expiresAt: Date;
}

declare module '../database/tables' {
  interface Tables {
    approvals: ApprovalRow;
  }
}

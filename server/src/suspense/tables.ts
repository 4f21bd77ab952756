import type { SuspenseItem } from '@orilla/contract/staff/suspense';

export interface SuspenseItemRow extends Omit<
  SuspenseItem,
  | 'reference'
  | 'isAwaitingApproval'
  | 'hasFailedReturn'
  | 'holderName'
  | 'createdAt'
  | 'resolvedAt'
> {
  key: string;
  approvalId: string | null;
  returnPayoutId: string | null;
  createdAt: Date;
  resolvedAt: Date | null;
}

declare module '../database/tables' {
  interface Tables {
    suspenseItems: SuspenseItemRow;
  }
}

import type { Locale } from '@orilla/contract/common';
import type { RecoveryStatus } from '@orilla/contract/staff/recoveries';

export interface RecoveryRow {
  id: string;
  profileId: string | null;
  accountEmail: string;
  email: string;
  phone: string;
  pinHash: string;
  locale: Locale;
  passportImageId: string;
  selfieImageId: string;
  status: RecoveryStatus;
  firstApproverId: string | null;
  effectiveAt: Date | null;
  createdAt: Date;
}

declare module '../database/tables' {
  interface Tables {
    recoveries: RecoveryRow;
  }
}

import type { SecurityEventType } from '@orilla/contract/security';

export interface SecurityEventsTable {
  profileId: string;
  id: string;
  type: SecurityEventType;
  deviceName: string | null;
  createdAt: Date;
}

export interface LockCodesTable {
  profileId: string;
  codeHash: Buffer;
  createdAt: Date;
}

export interface PinResetsTable {
  profileId: string;
  pinHash: string;
  effectiveAt: Date;
}

declare module '../database/tables' {
  interface Tables {
    securityEvents: SecurityEventsTable;
    lockCodes: LockCodesTable;
    pinResets: PinResetsTable;
  }
}

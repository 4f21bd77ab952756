import type { StaffRole } from '@orilla/contract/staff/members';
import type { Generated, Selectable } from 'kysely';

interface StaffMembersTable {
  id: string;
  email: string;
  fullName: string;
  role: StaffRole;
  isDisabled: Generated<boolean>;
  encryptedTotpSecret: Buffer;
  lastTotpStep: number;
  totpFailureCount: number;
  enrolmentTokenHash: Buffer | null;
  enrolmentExpiresAt: Date;
  lastSignInAt: Date | null;
  sponsorIds: Generated<string[]>;
}
export type StaffMemberRow = Selectable<StaffMembersTable>;

export interface StaffSessionRow {
  id: string;
  staffId: string;
  tokenHash: Buffer;
  stage: 'challenge' | 'active';
  expiresAt: Date;
}

declare module '../database/tables' {
  interface Tables {
    staffMembers: StaffMembersTable;
    staffSessions: StaffSessionRow;
  }
}

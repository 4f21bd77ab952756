import type { StaffRole } from '@orilla/contract/staff/members';

export interface StaffSession {
  id: string;
  staffId: string;
  fullName: string;
  role: StaffRole;
}

import type { KycCheck, KycRejectReason } from '@orilla/contract/kyc';

export interface KycChecksTable {
  id: string;
  profileId: string;
  passportImageId: string;
  selfieImageId: string;
  locationCountry: string;
  status: KycCheck['status'];
  rejectReason: KycRejectReason | null;
  claimedBy: string | null;
  claimedUntil: Date | null;
  reviewedBy: string | null;
  reviewedAt: Date | null;
  createdAt: Date;
}

declare module '../database/tables' {
  interface Tables {
    kycChecks: KycChecksTable;
  }
}

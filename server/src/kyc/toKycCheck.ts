import type { KycCheck } from '@orilla/contract/kyc';
import { getImagePath } from '../identityImages/imageStorage';
import type { KycChecksTable } from './tables';

export function toKycCheck(row: KycChecksTable): KycCheck {
  return {
    id: row.id,
    profileId: row.profileId,
    passportImagePath: getImagePath(row.passportImageId),
    selfiePath: getImagePath(row.selfieImageId),
    locationCountry: row.locationCountry,
    status: row.status,
    rejectReason: row.rejectReason,
    createdAt: row.createdAt.toISOString(),
    reviewedAt: row.reviewedAt?.toISOString() ?? null,
  };
}
